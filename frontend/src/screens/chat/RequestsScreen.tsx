import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { RequestCard } from './RequestCard';
import { useConversations } from './useConversations';
import { WithdrawnRequestCard } from './WithdrawnRequestCard';

export function RequestsScreen() {
  const { t } = useTranslation();
  const { conversations, receivedRequests, sentRequests, withdrawnRequests, hasRequests } =
    useConversations();
  return (
    <StackScreen title={t('requests.title')}>
      {!conversations && <LoadingState />}
      {conversations && !hasRequests && (
        <EmptyState icon="checkmark-done-outline" title={t('common.allDone')} />
      )}
      {receivedRequests.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {withdrawnRequests.map((request) => (
        <WithdrawnRequestCard key={request.id} request={request} />
      ))}
      {sentRequests.length > 0 && (
        <Section caption={t('common.waiting')}>
          {sentRequests.map((request) => (
            <RequestCard key={request.id} request={request} />
          ))}
        </Section>
      )}
    </StackScreen>
  );
}
