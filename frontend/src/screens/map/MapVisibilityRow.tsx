import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ErrorText } from '../../components/ErrorText';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../contexts/AccountContext';
import { usePosition } from '../../hooks/usePosition';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { LocationPermissionButton } from './LocationPermissionButton';

export function MapVisibilityRow() {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const { permission, requestPermission } = usePosition({ isEnabled: false });
  const saveProfile = useSaveProfile();
  const isPermissionMissing = permission === 'denied' || permission === 'undetermined';

  async function changeVisibility(mapVisible: boolean) {
    saveProfile.mutate({ mapVisible });
    if (mapVisible && permission === 'undetermined') await requestPermission();
  }

  return (
    <>
      <SwitchRow
        icon="location-outline"
        label={t('map.visibility')}
        detail={t('map.visibilityExplanation')}
        isOn={profile.mapVisible}
        onChange={changeVisibility}
      />
      <ErrorText error={saveProfile.error} />
      {profile.mapVisible && isPermissionMissing && (
        <Banner icon="navigate-outline" message={t('map.permissionTitle')}>
          <LocationPermissionButton />
        </Banner>
      )}
    </>
  );
}
