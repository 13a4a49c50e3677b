import type { MemberRole } from '@carrel/common/entities/user';
import { isAdult } from '@carrel/common/rules/age';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../contexts/AccountContext';
import { useNow } from '../hooks/useNow';
import { Banner } from './Banner';

/** Advises a minor who deals with a mentor or a professor. Those roles are always adults. */
export function AdultNotice({ partnerRole }: { partnerRole: MemberRole | undefined }) {
  const { t } = useTranslation();
  const isMinor = !isAdult(useAccount().profile, useNow());
  if (!isMinor || !partnerRole || partnerRole === 'student') return null;
  return <Banner icon="shield-outline" message={t('safety.adultNotice')} />;
}
