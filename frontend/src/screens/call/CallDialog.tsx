import { startCallEndpoint } from '@carrel/common/api/calls';
import { CALL_MODES, type CallMode } from '@carrel/common/entities/call';
import type { Connection } from '@carrel/common/entities/connection';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/Dialog';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePartner } from '../../hooks/usePartner';
import { callEndpoint } from '../../services/apiClient';
import { AnonymityBanner, JoinError } from './CallBanners';
import { useJoinCall } from './useJoinCall';

const MODE_ICONS = { voice: 'call', video: 'videocam' } as const;

interface CallDialogProps {
  connection: Connection;
  onClose: () => void;
}

/** Offers a voice or a video call. */
export function CallDialog({ connection, onClose }: CallDialogProps) {
  const { t } = useTranslation();
  const { callTransport } = useAdapters();
  const { name } = usePartner(connection);
  const isOnline = useIsOnline();
  const [selectedMode, setSelectedMode] = useState<CallMode>();
  const join = useJoinCall(onClose);
  const pendingMode = join.isPending ? selectedMode : undefined;

  function startCall(mode: CallMode) {
    setSelectedMode(mode);
    join.mutate({
      shouldUseCamera: mode === 'video' && connection.revealedAt !== null,
      async sendRequest(cameraState) {
        const { callId } = await callEndpoint(startCallEndpoint, {
          connectionId: connection.id,
          mode: cameraState === 'denied' ? 'voice' : mode,
        });
        return callId;
      },
    });
  }

  if (!callTransport) return <Dialog title={name} message={t('call.notSetUp')} onClose={onClose} />;
  return (
    <Dialog title={name} onClose={onClose}>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('common.offline')} />}
      <AnonymityBanner connection={connection} />
      <JoinError error={join.error} />
      <ButtonRow>
        {CALL_MODES.map((mode) => (
          <ActionButton
            key={mode}
            icon={MODE_ICONS[mode]}
            label={t(`call.modes.${mode}`)}
            isBusy={mode === pendingMode}
            isDisabled={!isOnline || (join.isPending && mode !== pendingMode)}
            onPress={() => startCall(mode)}
          />
        ))}
      </ButtonRow>
    </Dialog>
  );
}
