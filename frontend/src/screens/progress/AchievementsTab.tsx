import { ACHIEVEMENTS, isUnlocked, type Achievement } from '@carrel/common/achievements';
import type { AwardCounts, Progress } from '@carrel/common/entities/progress';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { useLanguage } from '../../contexts/LanguageContext';
import { useLiveData } from '../../hooks/useLiveData';
import { getUserAchievementsSource } from '../../services/progress';
import { joinDetails } from '../../utils/formatters';
import { layout } from '../../utils/layout';
import { SPACING } from '../../utils/theme';
import { Medal } from './Medal';

const MIN_TILE_WIDTH = 136;

interface AchievementTileProps {
  achievement: Achievement;
  awardCounts: AwardCounts;
  unlockedAt: Date | undefined;
}

function AchievementTile({ achievement, awardCounts, unlockedAt }: AchievementTileProps) {
  const { t } = useTranslation();
  const { formatDate, formatFraction } = useLanguage();
  const { fontScale } = useWindowDimensions();
  const { id, reason, threshold } = achievement;
  const title = t(`achievements.${id}`);
  const isLocked = !isUnlocked(achievement, awardCounts);
  const count = Math.min(awardCounts[reason], threshold);
  return (
    <Card
      accessible
      testID="achievement"
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <View style={styles.summary}>
        <Medal achievement={achievement} isLocked={isLocked} size={56} />
        <AppText variant="bodyBold" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" tone="muted" isCentered>
          {t(`xpReasons.${reason}`)}
        </AppText>
      </View>
      {isLocked && <ProgressBar label={title} value={count} max={threshold} />}
      <View style={styles.status}>
        {!isLocked && <Icon name="checkmark-circle" size={16} tone="success" />}
        <AppText variant="caption" tone={isLocked ? 'muted' : 'success'} style={layout.shrink}>
          {joinDetails([
            formatFraction(count, threshold),
            unlockedAt && formatDate(unlockedAt, 'shortDate'),
          ])}
        </AppText>
      </View>
    </Card>
  );
}

export function AchievementsTab({ progress: { userId, awardCounts } }: { progress: Progress }) {
  const { t } = useTranslation();
  const { formatFraction } = useLanguage();
  const unlocks = useLiveData(getUserAchievementsSource(userId));
  const unlockedCount = ACHIEVEMENTS.filter((item) => isUnlocked(item, awardCounts)).length;
  const caption = joinDetails([
    t('progress.tabs.achievements'),
    formatFraction(unlockedCount, ACHIEVEMENTS.length),
  ]);
  return (
    // Focusable, because it holds no control through which a keyboard could scroll it.
    <ScrollView tabIndex={0} contentContainerStyle={layout.padded}>
      <Section caption={caption}>
        <View style={styles.grid}>
          {ACHIEVEMENTS.map((achievement) => (
            <AchievementTile
              key={achievement.id}
              achievement={achievement}
              awardCounts={awardCounts}
              unlockedAt={
                unlocks?.find((unlock) => unlock.achievementId === achievement.id)?.unlockedAt
              }
            />
          ))}
        </View>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, flexShrink: 1, gap: SPACING.sm, padding: 12 },
  summary: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
