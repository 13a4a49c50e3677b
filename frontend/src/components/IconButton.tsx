import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { RADII, type Palette, type Tone } from '../utils/theme';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps extends AppPressableProps {
  icon: IconName;
  tone?: Tone;
  hasDot?: boolean;
  isFilled?: boolean;
}

export function IconButton({ icon, tone, hasDot, isFilled, style, ...props }: IconButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <AppPressable {...props} style={[styles.button, isFilled && styles.filled, style]}>
      <Icon name={icon} tone={isFilled ? 'onAccent' : tone} />
      {hasDot && <View style={styles.dot} />}
    </AppPressable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: { alignItems: 'center', borderRadius: RADII.round },
    filled: { backgroundColor: palette.accent },
    dot: {
      position: 'absolute',
      top: 8,
      end: 9,
      width: 12,
      height: 12,
      borderRadius: RADII.round,
      borderWidth: 2,
      borderColor: palette.background,
      backgroundColor: palette.accent,
    },
  });
