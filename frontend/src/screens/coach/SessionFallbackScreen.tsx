import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { StackScreen } from '../../components/StackScreen';

/** Displayed while a session loads, and when it does not exist. */
export function SessionFallbackScreen({ title, isLoading }: { title: string; isLoading: boolean }) {
  const { t } = useTranslation();
  return (
    <StackScreen title={title} offlineMessage={t('coach.offline')}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState icon="sparkles-outline" title={t('errors.not_found')} />
      )}
    </StackScreen>
  );
}
