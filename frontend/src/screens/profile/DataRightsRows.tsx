import { exportDataEndpoint, requestDeletionEndpoint } from '@carrel/common/api/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MenuRow } from '../../components/MenuRow';
import { useToast } from '../../contexts/ToastContext';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { signOutAndClearDevice } from '../../services/auth';
import { exportTextFile } from '../../services/fileExport';

export function DataRightsRows() {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useEndpointMutation(requestDeletionEndpoint, {
    onSuccess: signOutAndClearDevice,
  });
  const download = useEndpointMutation(exportDataEndpoint, {
    onSuccess: (data) =>
      exportTextFile({
        name: 'carrel-data.json',
        mimeType: 'application/json',
        text: JSON.stringify(data, null, 2),
      }),
    onError: showError,
  });

  return (
    <>
      <MenuRow
        icon="download-outline"
        label={t('settings.downloadData')}
        isDisabled={download.isPending}
        onPress={() => download.mutate({})}
      />
      <MenuRow
        icon="trash-outline"
        tone="danger"
        label={t('settings.deleteAccount')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.deleteAccount')}
          message={t('policy.privacyText.deletion')}
          confirmLabel={t('common.delete')}
          mutation={deletion}
          onConfirm={() => deletion.mutate({ isConfirmed: true })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
