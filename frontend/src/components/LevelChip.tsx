import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../contexts/AccountContext';
import { useLanguage } from '../contexts/LanguageContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useStyles } from '../hooks/useStyles';
import { RADII, SPACING, type Palette } from '../utils/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function LevelChip() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatNumber } = useLanguage();
  const { level } = useAccount().profile;
  const styles = useStyles(createStyles);
  return (
    <AppPressable
      label={t('progress.level', { level })}
      accessibilityHint={t('progress.title')}
      onPress={() => navigation.navigate('Progress')}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Icon name="star" size={14} tone="accent" />
        <AppText variant="detailBold" tone="accent" maxFontSizeMultiplier={1.4}>
          {formatNumber(level)}
        </AppText>
      </View>
    </AppPressable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    target: { paddingHorizontal: SPACING.xs },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: 10,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.round,
      backgroundColor: palette.accentSoft,
    },
  });
