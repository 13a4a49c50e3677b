import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppearance } from '../contexts/AppearanceContext';
import { SPACING } from '../utils/theme';

export function LoadingState() {
  const { t } = useTranslation();
  const { palette } = useAppearance();
  return (
    <ActivityIndicator
      testID="loading"
      aria-label={t('common.loading')}
      size="large"
      color={palette.accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: SPACING.lg } });
