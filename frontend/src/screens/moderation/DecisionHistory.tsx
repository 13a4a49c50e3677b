import type { AuditEntryView } from '@carrel/common/entities/moderation';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { FoldingSection } from '../../components/FoldingSection';
import { AuditEntryRow } from './AuditEntryRow';

export function DecisionHistory({ entries }: { entries: AuditEntryView[] }) {
  const { t } = useTranslation();
  return (
    <FoldingSection title={t('moderation.history')}>
      {entries.length === 0 && <AppText tone="muted">{t('common.nothingYet')}</AppText>}
      {entries.map((entry) => (
        <AuditEntryRow key={entry.id} entry={entry} />
      ))}
    </FoldingSection>
  );
}
