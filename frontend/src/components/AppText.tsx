import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { useLanguage } from '../contexts/LanguageContext';
import { useStyles } from '../hooks/useStyles';
import { findTextDirection, type Direction } from '../utils/textDirection';
import { TYPOGRAPHY, type Palette, type Tone } from '../utils/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  tone?: Tone;
  isCentered?: boolean;
  /** Text that a person wrote takes its direction from its own script, not from the app's language. */
  isUserText?: boolean;
}

function getAlignmentStyle(layoutDirection: Direction, textDirection: Direction) {
  // In a mirrored layout, phones swap left and right; browsers do not.
  const leftAlignedDirection = Platform.OS === 'web' ? 'ltr' : layoutDirection;
  return [
    styles[textDirection],
    textDirection === leftAlignedDirection ? styles.left : styles.right,
  ];
}

export function AppText({
  variant = 'body',
  tone = 'text',
  isCentered,
  isUserText,
  style,
  ...props
}: AppTextProps) {
  const { direction } = useLanguage();
  const toneStyles = useStyles(createToneStyles);
  const textDirection =
    (isUserText && typeof props.children === 'string' && findTextDirection(props.children)) ||
    direction;
  return (
    <Text
      {...props}
      style={[
        styles[variant],
        toneStyles[tone],
        getAlignmentStyle(direction, textDirection),
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
  centered: { textAlign: 'center', maxWidth: '100%' },
});

const createToneStyles = (palette: Palette) =>
  StyleSheet.create({
    text: { color: palette.text },
    muted: { color: palette.muted },
    accent: { color: palette.accent },
    onAccent: { color: palette.onAccent },
    danger: { color: palette.danger },
    success: { color: palette.success },
    background: { color: palette.background },
  });
