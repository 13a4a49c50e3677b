import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';

export function OpenSettingsButton() {
  const { t } = useTranslation();
  return (
    <ActionButton
      variant="outlined"
      icon="settings-outline"
      label={t('common.openSettings')}
      onPress={() => void openSettings()}
    />
  );
}
