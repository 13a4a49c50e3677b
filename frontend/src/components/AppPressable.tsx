import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { getSpaceKeyProps } from '../utils/spaceKey';
import { MIN_TARGET_SIZE } from '../utils/theme';

export interface AppPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPress'
> {
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The app's only pressable: it always has a role, a label, a 44-point target and press feedback. */
export function AppPressable({
  label,
  role = 'button',
  isDisabled,
  onPress,
  style,
  ...props
}: AppPressableProps) {
  return (
    <Pressable
      {...props}
      {...(!isDisabled && getSpaceKeyProps(role, onPress))}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
