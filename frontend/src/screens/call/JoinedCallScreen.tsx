import type { Call } from '@carrel/common/entities/call';
import type { Connection } from '@carrel/common/entities/connection';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announceToScreenReader } from '../../utils/announce';
import { AnonymityBanner, CameraDeniedBanner } from './CallBanners';
import { CallControl, CallControlRow } from './CallControl';
import { CallOverlay } from './CallOverlay';
import { CallStage } from './CallStage';
import { CallTimer } from './CallTimer';
import { OwnVideoTile } from './OwnVideoTile';
import { useCallHeartbeat } from './useCallHeartbeat';
import { useCallRoom } from './useCallRoom';
import { requestCameraState, type CameraState } from './useJoinCall';

interface JoinedCallScreenProps {
  call: Call;
  connection: Connection;
  initialCameraState: CameraState;
  isMuted: boolean;
  isMinimised: boolean;
  onToggleMute: () => void;
  onMinimise: () => void;
  onExpand: () => void;
  onHangUp: () => void;
}

/** A call that the person started or answered on this device. */
export function JoinedCallScreen({
  call,
  connection,
  initialCameraState,
  isMuted,
  isMinimised,
  onToggleMute,
  onMinimise,
  onExpand,
  onHangUp,
}: JoinedCallScreenProps) {
  const { t } = useTranslation();
  const [cameraState, setCameraState] = useState(initialCameraState);
  const { answeredAt } = call;
  const isVideo = call.mode === 'video';
  const canUseCameras = isVideo && connection.revealedAt !== null;
  // Nobody sends a picture without seeing their own preview.
  const isCameraOn = canUseCameras && cameraState === 'on' && !isMinimised;
  const roomName = answeredAt && call.roomName;
  const { connectionState, hasRemoteVideo } = useCallRoom({ roomName, isMuted, isCameraOn });
  useCallHeartbeat(call.id);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // Only the full screen explains a lost connection.
  const expandCall = useEffectEvent(onExpand);
  useEffect(() => {
    if (connectionState === 'failed') expandCall();
  }, [connectionState]);

  const statusText = t(`call.status.${answeredAt ? connectionState : 'outgoing'}`);
  useEffect(() => announceToScreenReader(statusText), [statusText]);

  async function toggleCamera() {
    setCameraState(isCameraOn ? 'off' : await requestCameraState());
  }

  if (isMinimised) return null;
  return (
    <CallOverlay
      call={call}
      onMinimise={onMinimise}
      controls={
        <CallControlRow>
          <CallControl
            icon={isMuted ? 'mic-off' : 'mic'}
            label={t('call.mute')}
            isOn={isMuted}
            onPress={onToggleMute}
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
    </CallOverlay>
  );
}
