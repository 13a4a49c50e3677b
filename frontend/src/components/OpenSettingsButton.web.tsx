import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { Dialog } from './Dialog';

/** A page cannot open the browser's settings, so this says where they are. */
export function OpenSettingsButton() {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ActionButton
        variant="outlined"
        icon="settings-outline"
        label={t('common.openSettings')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={t('settings.title')}
          message={t('map.browserSettings')}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
