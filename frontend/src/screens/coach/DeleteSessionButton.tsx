import { deleteCoachSessionEndpoint } from '@carrel/common/api/coach';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { useEndpointMutation } from '../../hooks/useEndpoint';

export function DeleteSessionButton({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const deletion = useEndpointMutation(deleteCoachSessionEndpoint, { onSuccess: closeDialog });
  return (
    <>
      <IconButton
        icon="trash-outline"
        tone="muted"
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('coach.confirmDelete')}
          confirmLabel={t('common.delete')}
          mutation={deletion}
          onConfirm={() => deletion.mutate({ sessionId })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
