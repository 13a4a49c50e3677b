import { hasErrorCode } from '@carrel/common/api/endpoint';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../utils/errorMessage';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const icon = hasErrorCode(error, 'offline') ? 'cloud-offline-outline' : 'alert-circle-outline';
  return (
    <EmptyState icon={icon} title={getErrorMessage(t, error)}>
      <ActionButton variant="outlined" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
