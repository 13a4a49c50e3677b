import { SECOND_MS } from '@carrel/common/duration';
import type { Call } from '@carrel/common/entities/call';
import type { Connection } from '@carrel/common/entities/connection';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { announceToScreenReader } from '../../utils/announce';
import { formatDuration } from '../../utils/formatters';
import { AnonymityBanner, CameraDeniedBanner } from './CallBanners';
import { CallControl, CallControlRow } from './CallControl';
import { CallStage } from './CallStage';
import { OwnVideoTile } from './OwnVideoTile';
import { useCallHeartbeat } from './useCallHeartbeat';
import { useCallRoom } from './useCallRoom';
import { requestCameraState, type CameraState } from './useJoinCall';

function CallTimer({ answeredAt }: { answeredAt: Date }) {
  const elapsedMs = useNow(SECOND_MS).getTime() - answeredAt.getTime();
  return formatDuration(Math.max(0, elapsedMs / SECOND_MS));
}

interface JoinedCallScreenProps {
  call: Call;
  connection: Connection;
  initialCameraState: CameraState;
  onHangUp: () => void;
}

/** A call that the person started or answered on this device. */
export function JoinedCallScreen({
  call,
  connection,
  initialCameraState,
  onHangUp,
}: JoinedCallScreenProps) {
  const { t } = useTranslation();
  const [isMuted, setIsMuted] = useState(false);
  const [cameraState, setCameraState] = useState(initialCameraState);
  const { answeredAt } = call;
  const isVideo = call.mode === 'video';
  const canUseCameras = isVideo && connection.revealedAt !== null;
  const isCameraOn = canUseCameras && cameraState === 'on';
  const roomName = answeredAt && call.roomName;
  const { connectionState, hasRemoteVideo } = useCallRoom({ roomName, isMuted, isCameraOn });
  useCallHeartbeat(call.id);

  const statusText = t(`call.status.${answeredAt ? connectionState : 'outgoing'}`);
  useEffect(() => announceToScreenReader(statusText), [statusText]);

  async function toggleCamera() {
    setCameraState(isCameraOn ? 'off' : await requestCameraState());
  }

  return (
    <Screen
      title={t(`call.modes.${call.mode}`)}
      footer={
        <CallControlRow>
          <CallControl
            icon={isMuted ? 'mic-off' : 'mic'}
            label={t('call.mute')}
            isOn={isMuted}
            onPress={() => setIsMuted(!isMuted)}
          />
          {isVideo && (
            <CallControl
              icon={isCameraOn ? 'videocam' : 'videocam-off'}
              label={t('call.camera')}
              isOn={isCameraOn}
              isDisabled={!canUseCameras}
              onPress={toggleCamera}
            />
          )}
          <CallControl
            variant="end"
            icon="call"
            label={t(answeredAt ? 'call.hangUp' : 'common.cancel')}
            onPress={onHangUp}
          />
        </CallControlRow>
      }
    >
      {cameraState === 'denied' && <CameraDeniedBanner />}
      <CallStage
        connection={connection}
        status={
          answeredAt && connectionState === 'connected' ? (
            <CallTimer answeredAt={answeredAt} />
          ) : (
            statusText
          )
        }
        isRinging={!answeredAt}
        hasRemoteVideo={canUseCameras && hasRemoteVideo}
      >
        {isVideo && <OwnVideoTile isCameraOn={isCameraOn} />}
      </CallStage>
      <AnonymityBanner connection={connection} />
    </Screen>
  );
}
