import { MAX_SESSION_SCORE, type ResumeReview } from '@carrel/common/entities/coachSession';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FoldingSection } from '../../components/FoldingSection';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { Tag } from '../../components/Tag';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { layout } from '../../utils/layout';
import { CoachMarkdown } from './CoachMarkdown';
import { ModelNote } from './ModelNote';
import { ScoreCard } from './ScoreCard';
import { SessionFallbackScreen } from './SessionFallbackScreen';
import { useCoachSession } from './useCoachSession';

function RewriteCard({ original, improved }: ResumeReview['rewrites'][number]) {
  const { t } = useTranslation();
  return (
    <Card style={layout.tightStack}>
      <Tag label={t('coach.before')} />
      <AppText isUserText tone="muted">
        {original}
      </AppText>
      <Tag label={t('coach.after')} tone="accent" icon="sparkles" />
      <AppText isUserText selectable>
        {improved}
      </AppText>
    </Card>
  );
}

export function ResumeReviewScreen() {
  const { t } = useTranslation();
  const session = useCoachSession(useRouteParams<'ResumeReview'>().sessionId);
  const title = t('coach.kinds.resume');
  if (session?.kind !== 'resume')
    return <SessionFallbackScreen title={title} isLoading={session === undefined} />;

  const { summary, sections, rewrites } = session.output;
  return (
    <StackScreen title={title} offlineMessage={t('coach.offline')}>
      <ScoreCard score={session.score ?? 0} max={MAX_SESSION_SCORE} feedback={summary} />
      <ModelNote modelLabel={session.modelLabel} />
      {sections.map((section, index) => (
        <View key={index}>
          <AppText role="heading" variant="name" isUserText>
            {section.title}
          </AppText>
          <CoachMarkdown text={section.feedback} />
        </View>
      ))}
      {rewrites.length > 0 && (
        <Section caption={t('coach.rewrites')}>
          {rewrites.map((rewrite, index) => (
            <RewriteCard key={index} {...rewrite} />
          ))}
        </Section>
      )}
      <FoldingSection title={t('coach.sentText')} isInitiallyOpen={false}>
        <AppText variant="detail" isUserText selectable>
          {session.input}
        </AppText>
      </FoldingSection>
    </StackScreen>
  );
}
