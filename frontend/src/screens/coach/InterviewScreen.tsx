import { answerInterviewEndpoint } from '@carrel/common/api/coach';
import {
  INTERVIEW_QUESTION_COUNT,
  MAX_ANSWER_SCORE,
  MAX_SESSION_SCORE,
  type InterviewSession,
  type InterviewTurn,
} from '@carrel/common/entities/coachSession';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { LoadingState } from '../../components/LoadingState';
import { MessageInput } from '../../components/MessageInput';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { useLanguage } from '../../contexts/LanguageContext';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { callEndpoint } from '../../services/apiClient';
import { announceToScreenReader } from '../../utils/announce';
import { joinDetails } from '../../utils/formatters';
import { layout } from '../../utils/layout';
import { SPACING } from '../../utils/theme';
import { ModelNote } from './ModelNote';
import { ScoreCard } from './ScoreCard';
import { SessionFallbackScreen } from './SessionFallbackScreen';
import { OwnEntry, Transcript } from './Transcript';
import { useCoachComposer } from './useCoachComposer';
import { useCoachSession } from './useCoachSession';

interface QuestionBlockProps {
  index: number;
  question: string;
  /** Undefined until the question is answered. */
  turn: InterviewTurn | undefined;
}

function QuestionBlock({ index, question, turn }: QuestionBlockProps) {
  const { t } = useTranslation();
  const position = useLanguage().formatFraction(index + 1, INTERVIEW_QUESTION_COUNT);
  return (
    <Section caption={t('coach.question', { position })}>
      <AppText variant="name" isUserText>
        {question}
      </AppText>
      {turn && <OwnEntry text={turn.answer} />}
      {turn && <ScoreCard score={turn.score} max={MAX_ANSWER_SCORE} feedback={turn.advice} />}
    </Section>
  );
}

function Interview({ session }: { session: InterviewSession }) {
  const { t } = useTranslation();
  const { level, questions, turns, summary } = session.output;
  const questionIndex = turns.length;
  const { inputProps, pendingText, error } = useCoachComposer({
    draftName: `coach/${session.id}`,
    turnCount: turns.length,
    requestReply: (answer) =>
      callEndpoint(answerInterviewEndpoint, { sessionId: session.id, questionIndex, answer }),
  });
  const announcement = joinDetails([turns.at(-1)?.advice, questions[questionIndex], summary]);
  useEffect(() => announceToScreenReader(announcement), [announcement]);

  return (
    <StackScreen
      title={t('coach.kinds.interview')}
      isScrollable={false}
      offlineMessage={t('coach.offline')}
    >
      <View style={[layout.tightStack, styles.progress]}>
        <View style={[layout.wrap, styles.setup]}>
          <AppText variant="detail" tone="muted" numberOfLines={1} style={layout.shrink}>
            {joinDetails([session.input, t(`coach.levels.${level}`)])}
          </AppText>
          <ModelNote modelLabel={session.modelLabel} />
        </View>
        <ProgressBar
          label={t('coach.kinds.interview')}
          value={turns.length}
          max={questions.length}
        />
      </View>
      <Transcript>
        {questions.slice(0, questionIndex + 1).map((question, index) => (
          <QuestionBlock key={index} index={index} question={question} turn={turns[index]} />
        ))}
        {pendingText !== null && <OwnEntry text={pendingText} />}
        {pendingText !== null && <LoadingState />}
        <ErrorText error={error} />
        {summary !== null && (
          <Section caption={t('coach.summary')}>
            <ScoreCard score={session.score ?? 0} max={MAX_SESSION_SCORE} feedback={summary} />
          </Section>
        )}
      </Transcript>
      {summary === null && <MessageInput {...inputProps} />}
    </StackScreen>
  );
}

export function InterviewScreen() {
  const { t } = useTranslation();
  const session = useCoachSession(useRouteParams<'Interview'>().sessionId);
  if (session?.kind === 'interview') return <Interview key={session.id} session={session} />;
  return (
    <SessionFallbackScreen title={t('coach.kinds.interview')} isLoading={session === undefined} />
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  setup: { justifyContent: 'space-between' },
});
