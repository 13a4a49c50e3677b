import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppPressable, type AppPressableProps } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useStyles } from '../../hooks/useStyles';
import { RADII, SPACING, type Palette } from '../../utils/theme';

// The icon set has no hang-up symbol; this turns the handset face down.
export const HANG_UP_TRANSFORM = [{ rotate: '135deg' }];

interface CallControlProps extends AppPressableProps {
  icon: IconName;
  variant?: 'toggle' | 'answer' | 'end';
  /** The state of a toggle. */
  isOn?: boolean;
  isBusy?: boolean;
}

/** A round call button with its label below. */
export function CallControl({
  icon,
  variant = 'toggle',
  isOn,
  isBusy,
  onPress,
  ...props
}: CallControlProps) {
  const { palette } = useAppearance();
  const styles = useStyles(createStyles);
  const tone = variant === 'toggle' && !isOn ? 'text' : 'background';
  return (
    <AppPressable
      {...props}
      role={variant === 'toggle' ? 'switch' : 'button'}
      aria-checked={isOn}
      aria-busy={isBusy}
      onPress={() => isBusy || onPress()}
      style={styles.control}
    >
      <View style={[styles.circle, styles[variant], isOn && styles.toggleOn]}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={palette[tone]} />
        ) : (
          <Icon name={icon} size={28} tone={tone} />
        )}
      </View>
      <AppText variant="detail" isCentered>
        {props.label}
      </AppText>
    </AppPressable>
  );
}

export function CallControlRow({ children }: PropsWithChildren) {
  return <View style={useStyles(createStyles).row}>{children}</View>;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
    control: { flex: 1, alignItems: 'center', gap: SPACING.xs },
    circle: {
      width: 64,
      height: 64,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.round,
    },
    toggle: { backgroundColor: palette.border },
    toggleOn: { backgroundColor: palette.text },
    answer: { backgroundColor: palette.success },
    end: { backgroundColor: palette.danger, transform: HANG_UP_TRANSFORM },
  });
