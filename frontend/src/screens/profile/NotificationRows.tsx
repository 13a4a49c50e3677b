import type { Preferences } from '@carrel/common/entities/preferences';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/LoadingState';
import { SwitchRow } from '../../components/SwitchRow';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useSession } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { useLiveData } from '../../hooks/useLiveData';
import { getPreferencesSource, savePreferences } from '../../services/account';
import { ConfirmAddressRow } from './ConfirmAddressRow';

export function NotificationRows() {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { pushChannel } = useAdapters();
  const { showError } = useToast();
  const preferences = useLiveData(getPreferencesSource(userId));
  const saveChanges = (changes: Partial<Preferences>) =>
    savePreferences(userId, changes).catch(showError);
  if (!preferences) return <LoadingState />;

  return (
    <>
      {pushChannel && (
        <SwitchRow
          icon="notifications-outline"
          label={t('settings.push')}
          isOn={preferences.pushEnabled}
          onChange={(pushEnabled) => saveChanges({ pushEnabled })}
        />
      )}
      <SwitchRow
        icon="mail-outline"
        label={t('settings.digest')}
        isOn={preferences.digestEnabled}
        onChange={(digestEnabled) => saveChanges({ digestEnabled })}
      />
      {preferences.digestEnabled && <ConfirmAddressRow />}
    </>
  );
}
