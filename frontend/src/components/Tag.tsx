import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { layout } from '../utils/layout';
import { RADII, SPACING, type Palette } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: 'muted' | 'accent' | 'success' | 'danger';
}

/** A short read-only label. */
export function Tag({ label, icon, tone = 'muted' }: TagProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.tag, tone === 'accent' && styles.accent]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="detail" tone={tone} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tag: {
      maxWidth: '100%',
      alignSelf: 'flex-start',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.sm,
      paddingVertical: 2,
      borderRadius: RADII.sm,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.background,
    },
    accent: { borderColor: palette.accent, backgroundColor: palette.accentSoft },
  });
