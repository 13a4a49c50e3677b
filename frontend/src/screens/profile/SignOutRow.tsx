import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MenuRow } from '../../components/MenuRow';
import { useOutbox } from '../../contexts/OutboxContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { signOutAndClearDevice } from '../../services/auth';

export function SignOutRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const [isConfirming, setIsConfirming] = useState(false);

  function signOut() {
    // On the web this resets the address, so that the next account starts on Matches.
    navigation.popTo('Tabs', { screen: 'Matches' });
    return signOutAndClearDevice();
  }

  return (
    <>
      <MenuRow
        icon="log-out-outline"
        label={t('settings.signOut')}
        onPress={() => (outbox.getMessages().length > 0 ? setIsConfirming(true) : signOut())}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.signOut')}
          message={t('settings.unsentWarning')}
          confirmLabel={t('settings.signOut')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
