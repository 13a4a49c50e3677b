import { listAuditLogEndpoint } from '@carrel/common/api/moderation';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { AuditEntryRow } from './AuditEntryRow';
import { ModeratorScreen } from './ModeratorScreen';
import { PagedList } from './PagedList';

export function AuditLogScreen() {
  const { t } = useTranslation();
  return (
    <ModeratorScreen title={t('moderation.screens.AuditLog')} isScrollable={false}>
      <PagedList
        endpoint={listAuditLogEndpoint}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <Card>
            <AuditEntryRow entry={entry} />
          </Card>
        )}
        emptyState={<EmptyState icon="receipt-outline" title={t('common.nothingYet')} />}
      />
    </ModeratorScreen>
  );
}
