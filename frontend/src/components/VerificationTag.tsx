import type { PersonCard } from '@carrel/common/entities/profile';
import { useTranslation } from 'react-i18next';
import { Tag } from './Tag';

export function VerificationTag({ method }: { method: PersonCard['verificationMethod'] }) {
  const { t } = useTranslation();
  if (!method) return null;
  return (
    <Tag
      tone="success"
      icon={method === 'document' ? 'shield-checkmark' : 'school'}
      label={t(`person.verifiedBy.${method}`)}
    />
  );
}
