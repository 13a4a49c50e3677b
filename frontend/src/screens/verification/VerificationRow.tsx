import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { useAccount } from '../../contexts/AccountContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function VerificationRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { profile } = useAccount();
  return (
    <MenuRow
      icon="shield-checkmark-outline"
      label={t('verification.title')}
      detail={t(`verification.state.${profile.verification}`)}
      onPress={() => navigation.navigate('Verification')}
    />
  );
}
