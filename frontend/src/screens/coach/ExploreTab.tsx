import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Chip } from '../../components/Chip';
import { ErrorText } from '../../components/ErrorText';
import { LoadingState } from '../../components/LoadingState';
import { MessageInput } from '../../components/MessageInput';
import { useAccount } from '../../contexts/AccountContext';
import { layout } from '../../utils/layout';
import { SPACING } from '../../utils/theme';
import { CoachMarkdown } from './CoachMarkdown';
import { ModelNote } from './ModelNote';
import { StartPage } from './StartPage';
import { OwnEntry, Transcript } from './Transcript';
import type { ExploreChat } from './useExploreChat';

const MAX_GOAL_STARTER_COUNT = 3;

function Starters({ onSelect }: { onSelect: (question: string) => void }) {
  const { t } = useTranslation();
  const goals = useAccount().profile.goals.slice(0, MAX_GOAL_STARTER_COUNT);
  const questions = [
    t('coach.generalStarter'),
    ...goals.map((goal) => t('coach.starter', { goal: t(`goals.${goal}`) })),
  ];
  return (
    <View style={styles.starters}>
      {questions.map((question) => (
        <Chip
          key={question}
          icon="sparkles-outline"
          label={question}
          onPress={() => onSelect(question)}
        />
      ))}
    </View>
  );
}

function Conversation({ chat }: { chat: ExploreChat }) {
  const { t } = useTranslation();
  const { composer, session, turns } = chat;
  return (
    <>
      <View style={[layout.wrap, styles.toolbar]}>
        <View style={layout.shrink}>
          {session && <ModelNote modelLabel={session.modelLabel} />}
        </View>
        <ActionButton
          variant="link"
          icon="add"
          label={t('coach.newChat')}
          isDisabled={composer.isPending}
          onPress={() => chat.openSession(null)}
        />
      </View>
      <Transcript>
        {session === undefined && turns.length === 0 && !composer.error && <LoadingState />}
        {turns.map(({ question, answer }, index) => (
          <Fragment key={index}>
            <OwnEntry text={question} />
            {answer === '' ? <LoadingState /> : <CoachMarkdown text={answer} />}
          </Fragment>
        ))}
        <ErrorText error={composer.error} />
      </Transcript>
    </>
  );
}

export function ExploreTab({ chat }: { chat: ExploreChat }) {
  const { inputProps } = chat.composer;
  return (
    <>
      {chat.isOpen ? (
        <Conversation chat={chat} />
      ) : (
        <StartPage kind="explore" onOpenSession={chat.openSession}>
          {inputProps.value === '' && <Starters onSelect={inputProps.onChangeText} />}
        </StartPage>
      )}
      <MessageInput {...inputProps} />
    </>
  );
}

const styles = StyleSheet.create({
  starters: { alignItems: 'flex-start' },
  toolbar: { justifyContent: 'space-between', paddingStart: SPACING.md, paddingEnd: SPACING.sm },
});
