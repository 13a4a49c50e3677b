import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { RADII, type Palette } from '../utils/theme';
import { MenuRow, type MenuRowProps } from './MenuRow';

interface SwitchRowProps extends Omit<MenuRowProps, 'onPress'> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the switch, so that it is one large target with one spoken label. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  const styles = useStyles(createStyles);
  return (
    <MenuRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      width: 48,
      padding: 3,
      alignItems: 'flex-start',
      borderRadius: RADII.round,
      backgroundColor: palette.outline,
    },
    trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
    thumb: {
      width: 22,
      height: 22,
      borderRadius: RADII.round,
      backgroundColor: palette.background,
    },
  });
