import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../contexts/LanguageContext';
import { useStyles } from '../hooks/useStyles';
import { RADII, type Palette } from '../utils/theme';
import { AppText } from './AppText';

export function CountBadge({ count }: { count: number }) {
  const { formatNumber } = useLanguage();
  const styles = useStyles(createStyles);
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <AppText variant="caption" tone="onAccent" isCentered>
        {formatNumber(count)}
      </AppText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    badge: {
      minWidth: 20,
      paddingHorizontal: 6,
      paddingVertical: 2,
      borderRadius: RADII.round,
      backgroundColor: palette.accent,
    },
  });
