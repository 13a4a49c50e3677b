import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { useLanguage } from '../contexts/LanguageContext';
import { useStyles } from '../hooks/useStyles';
import { TYPOGRAPHY, type Palette, type Tone } from '../utils/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  tone?: Tone;
  isCentered?: boolean;
  /** Text that a person wrote takes its direction from its own script, not from the app's language. */
  isUserText?: boolean;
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
  return (
    <Text
      {...props}
      style={[
        styles[variant],
        toneStyles[tone],
        !isUserText && styles[direction],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  // In a mirrored layout, phones swap left and right; browsers do not.
  rtl: { writingDirection: 'rtl', textAlign: Platform.OS === 'web' ? 'right' : 'left' },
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
