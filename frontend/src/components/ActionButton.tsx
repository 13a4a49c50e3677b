import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppearance } from '../contexts/AppearanceContext';
import { useStyles } from '../hooks/useStyles';
import { layout } from '../utils/layout';
import { RADII, SPACING, type Palette } from '../utils/theme';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  filled: 'onAccent',
  quiet: 'text',
  outlined: 'accent',
  danger: 'danger',
  link: 'accent',
} as const;

interface ActionButtonProps extends AppPressableProps {
  variant?: keyof typeof TONES;
  icon?: IconName;
  isBusy?: boolean;
}

export function ActionButton({
  label,
  variant = 'filled',
  icon,
  isBusy,
  onPress,
  style,
  ...props
}: ActionButtonProps) {
  const { palette } = useAppearance();
  const styles = useStyles(createStyles);
  const tone = TONES[variant];
  return (
    <AppPressable
      {...props}
      label={label}
      aria-busy={isBusy}
      // A busy button stays enabled, so that it keeps the keyboard focus.
      onPress={() => isBusy || onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {!isBusy && icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText variant="bodyBold" tone={tone} isCentered style={layout.shrink}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: {
      minHeight: 48,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.md,
    },
    filled: { backgroundColor: palette.accent },
    quiet: { backgroundColor: palette.border },
    outlined: { borderWidth: 1, borderColor: palette.accent },
    danger: { borderWidth: 1, borderColor: palette.danger },
    link: { paddingHorizontal: SPACING.sm },
  });
