import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { OpenSettingsButton } from '../../components/OpenSettingsButton';
import { usePosition } from '../../hooks/usePosition';

/** Asks for the permission or, after a refusal, leads to Settings. */
export function LocationPermissionButton() {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePosition({ isEnabled: false });
  if (permission === 'denied') return <OpenSettingsButton />;
  return (
    <ActionButton icon="navigate" label={t('map.allowLocation')} onPress={requestPermission} />
  );
}
