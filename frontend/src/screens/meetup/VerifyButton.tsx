import { hasErrorCode } from '@carrel/common/api/endpoint';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { useAccount } from '../../contexts/AccountContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Leads to Verification, if one's own verification is the cause of `error`. */
export function VerifyButton({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasIdCheck = useAccount().profile.verificationMethod === 'document';
  const needsVerification =
    hasErrorCode(error, 'meetup_verification_required') ||
    (hasErrorCode(error, 'minor_id_check_required') && !hasIdCheck);
  if (!needsVerification) return null;
  return (
    <ActionButton label={t('meetup.verify')} onPress={() => navigation.navigate('Verification')} />
  );
}
