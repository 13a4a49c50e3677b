import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { RADII, type Palette } from '../utils/theme';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps) {
  const styles = useStyles(createStyles);
  const clampedValue = Math.min(value, max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={clampedValue}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * clampedValue) / max}%` }]} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      height: 6,
      borderRadius: RADII.round,
      overflow: 'hidden',
      backgroundColor: palette.border,
    },
    fill: { height: '100%', borderRadius: RADII.round, backgroundColor: palette.accent },
  });
