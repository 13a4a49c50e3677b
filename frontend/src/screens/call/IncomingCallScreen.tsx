import { acceptCallEndpoint } from '@carrel/common/api/calls';
import { RING_TIMEOUT_MS, type Call } from '@carrel/common/entities/call';
import type { Connection } from '@carrel/common/entities/connection';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration } from 'react-native';
import { useIsForeground } from '../../hooks/useIsInView';
import { usePartner } from '../../hooks/usePartner';
import { callEndpoint } from '../../services/apiClient';
import { announceToScreenReader } from '../../utils/announce';
import { AnonymityBanner, JoinError } from './CallBanners';
import { CallControl, CallControlRow } from './CallControl';
import { CallOverlay } from './CallOverlay';
import { CallStage } from './CallStage';
import { useJoinCall } from './useJoinCall';

const RING_VIBRATION_PATTERN_MS = [0, 800, 1200];

function useRinger(isRinging: boolean, announcement: string): void {
  // Android pauses timers in the background, so nothing would stop a vibration there.
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isRinging || !isForeground) return undefined;
    announceToScreenReader(announcement);
    Vibration.vibrate(RING_VIBRATION_PATTERN_MS, true);
    // Offline, the missed state never arrives to stop the vibration.
    const timer = setTimeout(() => Vibration.cancel(), RING_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      Vibration.cancel();
    };
  }, [isRinging, isForeground, announcement]);
}

interface IncomingCallScreenProps {
  call: Call;
  connection: Connection;
  isMinimised: boolean;
  onMinimise: () => void;
  onHangUp: () => void;
}

/** A call that this device has not joined: ringing, or active since before the app restarted. */
export function IncomingCallScreen({
  call,
  connection,
  isMinimised,
  onMinimise,
  onHangUp,
}: IncomingCallScreenProps) {
  const { t } = useTranslation();
  const { name } = usePartner(connection);
  const join = useJoinCall();
  const isRinging = call.state === 'ringing';
  useRinger(isRinging && !isMinimised, t('notices.callIncoming', { name }));

  function answerCall() {
    // A reveal never turns a camera on, so it counts only if it preceded the call.
    const wasRevealed = connection.revealedAt !== null && connection.revealedAt <= call.startedAt;
    join.mutate({
      shouldUseCamera: call.mode === 'video' && isRinging && wasRevealed,
      async sendRequest() {
        await callEndpoint(acceptCallEndpoint, { callId: call.id });
        return call.id;
      },
    });
  }

  if (isMinimised) return null;
  return (
    <CallOverlay
      call={call}
      onMinimise={onMinimise}
      controls={
        <>
          <JoinError error={join.error} />
          <CallControlRow>
            <CallControl
              variant="end"
              icon="call"
              label={t(isRinging ? 'common.decline' : 'call.hangUp')}
              onPress={onHangUp}
            />
            <CallControl
              variant="answer"
              icon={call.mode === 'video' ? 'videocam' : 'call'}
              label={t(isRinging ? 'call.answer' : 'call.join')}
              isBusy={join.isPending}
              onPress={answerCall}
            />
          </CallControlRow>
        </>
      }
    >
      <CallStage
        connection={connection}
        status={t(isRinging ? 'call.status.incoming' : 'call.status.notJoined')}
        isRinging={isRinging}
      />
      <AnonymityBanner connection={connection} />
    </CallOverlay>
  );
}
