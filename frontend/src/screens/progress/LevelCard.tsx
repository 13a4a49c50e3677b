import { getLevel, getLevelStartXp } from '@carrel/common/rules/xp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { useStyles } from '../../hooks/useStyles';
import { layout } from '../../utils/layout';
import { RADII, SPACING, type Palette } from '../../utils/theme';

export function LevelCard({ xp, accessory }: { xp: number; accessory?: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const level = getLevel(xp);
  const startXp = getLevelStartXp(level);
  const nextLevelXp = getLevelStartXp(level + 1);
  const remainingText = t('progress.toNextLevel', { total: nextLevelXp - xp });
  return (
    <Card style={styles.card}>
      <View style={styles.badge}>
        <Icon name="star" size={26} tone="onAccent" />
      </View>
      <View style={[layout.fill, layout.tightStack]}>
        <View style={styles.heading}>
          <AppText variant="title">{t('progress.level', { level })}</AppText>
          <AppText variant="bodyBold" tone="accent">
            {t('progress.xp', { total: xp })}
          </AppText>
        </View>
        <ProgressBar label={remainingText} value={xp - startXp} max={nextLevelXp - startXp} />
        <AppText variant="detail" tone="muted">
          {remainingText}
        </AppText>
      </View>
      {accessory}
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      backgroundColor: palette.accentSoft,
    },
    badge: {
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.round,
      backgroundColor: palette.accent,
    },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: SPACING.sm,
    },
  });
