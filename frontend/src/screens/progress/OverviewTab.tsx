import { XP_REASONS, type Progress, type XpReason } from '@carrel/common/entities/progress';
import { DAILY_XP_CAP, getDayEnd, getDayXp, POINTS_BY_REASON } from '@carrel/common/rules/xp';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import { useLanguage } from '../../contexts/LanguageContext';
import { useLiveData } from '../../hooks/useLiveData';
import { useNow } from '../../hooks/useNow';
import { getXpEventsSource } from '../../services/progress';
import { layout } from '../../utils/layout';
import { LevelCard } from './LevelCard';
import { ART_BY_REASON } from './reasonArt';

function TodayCard({ progress }: { progress: Progress }) {
  const { t } = useTranslation();
  const { formatDate, formatFraction } = useLanguage();
  const now = useNow();
  const dayXp = getDayXp(progress, now);
  return (
    <Card style={layout.tightStack}>
      <View style={layout.row}>
        <AppText variant="name" style={layout.fill}>
          {t('progress.today')}
        </AppText>
        <AppText variant="bodyBold">{formatFraction(dayXp, DAILY_XP_CAP)}</AppText>
      </View>
      <ProgressBar label={t('progress.today')} value={dayXp} max={DAILY_XP_CAP} />
      <AppText variant="detail" tone="muted">
        {t('progress.capResets', { time: formatDate(getDayEnd(now), 'time') })}
      </AppText>
    </Card>
  );
}

function AwardRow({ reason, points, date }: { reason: XpReason; points: number; date?: Date }) {
  const { t } = useTranslation();
  const { formatRecentDate } = useLanguage();
  return (
    <View accessible style={styles.awardRow}>
      <Icon name={ART_BY_REASON[reason].icon} size={20} tone="muted" />
      <View style={layout.fill}>
        <AppText>{t(`xpReasons.${reason}`)}</AppText>
        {date && (
          <AppText variant="caption" tone="muted">
            {formatRecentDate(date)}
          </AppText>
        )}
      </View>
      <AppText variant="detailBold" tone={date && points > 0 ? 'accent' : 'muted'}>
        {t('progress.gain', { total: points })}
      </AppText>
    </View>
  );
}

export function OverviewTab({ progress }: { progress: Progress }) {
  const { t } = useTranslation();
  const events = useLiveData(getXpEventsSource(progress.userId)) ?? [];
  return (
    // Focusable, because it holds no control through which a keyboard could scroll it.
    <ScrollView tabIndex={0} contentContainerStyle={[layout.padded, layout.stack]}>
      <LevelCard xp={progress.xp} />
      <TodayCard progress={progress} />
      {events.length > 0 && (
        <RowGroup caption={t('progress.recent')}>
          {events.map(({ id, reason, points, createdAt }) => (
            <AwardRow key={id} reason={reason} points={points} date={createdAt} />
          ))}
        </RowGroup>
      )}
      <RowGroup caption={t('progress.sources')}>
        {XP_REASONS.map((reason) => (
          <AwardRow key={reason} reason={reason} points={POINTS_BY_REASON[reason]} />
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  awardRow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
});
