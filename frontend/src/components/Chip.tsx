import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { layout } from '../utils/layout';
import { SPACING, type Palette } from '../utils/theme';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps extends AppPressableProps {
  /** Set together with the role `radio` or `checkbox`. */
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ isSelected, icon, ...props }: ChipProps) {
  const styles = useStyles(createStyles);
  const tone = isSelected ? 'onAccent' : 'text';
  return (
    <AppPressable {...props} aria-checked={isSelected} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant="detail" tone={tone} style={layout.shrink}>
          {props.label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    target: { maxWidth: '100%', paddingVertical: SPACING.xs },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      paddingHorizontal: 14,
      paddingVertical: 7,
      borderRadius: 18,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    selected: { borderColor: palette.accent, backgroundColor: palette.accent },
  });
