import {
  INTERVIEW_QUESTION_COUNT,
  MAX_SESSION_SCORE,
  type CoachKind,
  type CoachSession,
} from '@carrel/common/entities/coachSession';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { LoadingState } from '../../components/LoadingState';
import { RowGroup } from '../../components/RowGroup';
import { useLanguage } from '../../contexts/LanguageContext';
import { useSession } from '../../contexts/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLiveData } from '../../hooks/useLiveData';
import { getCoachHistorySource } from '../../services/coachSessions';
import { joinDetails } from '../../utils/formatters';
import { layout } from '../../utils/layout';
import { SPACING } from '../../utils/theme';
import { DeleteSessionButton } from './DeleteSessionButton';

const PAGE_SIZE = 10;

export interface SessionHistoryProps {
  kind: CoachKind;
  onOpenSession: (sessionId: string) => void;
}

function SessionRow({ session, onPress }: { session: CoachSession; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatFraction, formatRecentDate } = useLanguage();
  const title =
    session.kind === 'resume' ? session.output.job || t('coach.kinds.resume') : session.input;
  const isUnfinishedInterview = session.kind === 'interview' && session.score === null;
  const details = joinDetails([
    formatRecentDate(session.createdAt),
    session.score !== null &&
      t('coach.score', { score: formatFraction(session.score, MAX_SESSION_SCORE) }),
    isUnfinishedInterview &&
      t('coach.question', {
        position: formatFraction(session.output.turns.length + 1, INTERVIEW_QUESTION_COUNT),
      }),
  ]);
  return (
    <View style={layout.row}>
      <AppPressable label={joinDetails([title, details])} onPress={onPress} style={styles.summary}>
        <AppText numberOfLines={1}>{title}</AppText>
        <AppText variant="detail" tone={isUnfinishedInterview ? 'accent' : 'muted'}>
          {details}
        </AppText>
      </AppPressable>
      <DeleteSessionButton sessionId={session.id} />
    </View>
  );
}

export function SessionHistory({ kind, onOpenSession }: SessionHistoryProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // The rows from before "Show more" stay on screen while the longer list loads.
  const [previousSessions, setPreviousSessions] = useState<CoachSession[]>();
  const maxCount = (previousSessions?.length ?? 0) + PAGE_SIZE;
  const sessions =
    useLiveData(getCoachHistorySource(useSession().userId, kind, maxCount)) ?? previousSessions;

  if (!sessions) return isOnline && <LoadingState />;
  if (sessions.length === 0) return null;
  return (
    <RowGroup caption={t('coach.history')}>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} onPress={() => onOpenSession(session.id)} />
      ))}
      {sessions.length === maxCount && (
        <ActionButton
          variant="link"
          label={t('common.showMore')}
          onPress={() => setPreviousSessions(sessions)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, paddingVertical: SPACING.sm } });
