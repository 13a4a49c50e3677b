import { blockUserEndpoint, type PersonReference } from '@carrel/common/api/blocks';
import { leaveConnectionEndpoint } from '@carrel/common/api/connections';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectionWith } from '../contexts/ConnectionsContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useEndpointMutation } from '../hooks/useEndpoint';
import { ConfirmDialog } from './ConfirmDialog';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { MenuRow } from './MenuRow';
import { RowGroup } from './RowGroup';

interface SafetyMenuProps extends PersonReference {
  name: string;
  /** A research opening that a report should include. */
  openingId?: string;
  onBlocked?: () => void;
}

/** The button that offers Leave, Block and Report, wherever a person is shown. */
export function SafetyMenu({ userId, applicationId, name, openingId, onBlocked }: SafetyMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const connection = useConnectionWith(userId);
  const [openDialog, setOpenDialog] = useState<'menu' | 'block' | 'leave' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const leave = useEndpointMutation(leaveConnectionEndpoint, { onSuccess: closeDialog });
  const block = useEndpointMutation(blockUserEndpoint, {
    onSuccess() {
      closeDialog();
      onBlocked?.();
      // Any cached list may contain the blocked person.
      void queryClient.invalidateQueries();
    },
  });

  function openReport() {
    closeDialog();
    navigation.navigate('Report', { userId, applicationId, openingId });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('safety.menu')}
        onPress={() => setOpenDialog('menu')}
      />
      {openDialog === 'menu' && (
        <Dialog title={name} onClose={closeDialog}>
          <RowGroup>
            {connection?.state === 'active' && (
              <MenuRow
                icon="exit-outline"
                label={t('safety.leave')}
                onPress={() => setOpenDialog('leave')}
              />
            )}
            <MenuRow
              icon="ban-outline"
              tone="danger"
              label={t('safety.block')}
              onPress={() => setOpenDialog('block')}
            />
            <MenuRow
              icon="flag-outline"
              tone="danger"
              label={t('safety.report')}
              onPress={openReport}
            />
          </RowGroup>
        </Dialog>
      )}
      {openDialog === 'block' && (
        <ConfirmDialog
          title={name}
          message={t('safety.blockExplanation')}
          confirmLabel={t('safety.block')}
          mutation={block}
          onConfirm={() => block.mutate({ userId, applicationId })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'leave' && connection && (
        <ConfirmDialog
          title={name}
          message={t('safety.leaveExplanation')}
          confirmLabel={t('safety.leave')}
          mutation={leave}
          onConfirm={() => leave.mutate({ connectionId: connection.id })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
