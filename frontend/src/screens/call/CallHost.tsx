import { endCallEndpoint } from '@carrel/common/api/calls';
import { useState, type PropsWithChildren } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useConnections } from '../../contexts/ConnectionsContext';
import { useSession } from '../../contexts/SessionContext';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { useLiveData } from '../../hooks/useLiveData';
import { getOpenCallsSource } from '../../services/calls';
import { CallOverlay } from './CallOverlay';
import { IncomingCallScreen } from './IncomingCallScreen';
import { JoinedCallScreen } from './JoinedCallScreen';
import { JoinCallContext, type JoinedCall } from './useJoinCall';

function useOpenCall() {
  const { userId } = useSession();
  const { callTransport } = useAdapters();
  const call = useLiveData(callTransport ? getOpenCallsSource(userId) : null)?.[0];
  const connection = useConnections()?.find(({ id }) => id === call?.connectionId);
  if (!call || connection?.state !== 'active') return null;
  return { call, connection, isOutgoing: call.state === 'ringing' && call.callerId === userId };
}

interface OpenCallProps {
  joinedCall: JoinedCall | null;
  onLeave: () => void;
}

function OpenCall({ joinedCall, onLeave }: OpenCallProps) {
  const openCall = useOpenCall();
  const [dismissedCallId, setDismissedCallId] = useState<string>();
  const endCall = useEndpointMutation(endCallEndpoint);
  if (!openCall) return null;

  const { call, connection, isOutgoing } = openCall;
  const isJoined = joinedCall?.callId === call.id;
  if (!isJoined && (isOutgoing || dismissedCallId === call.id)) return null;

  const dismissCall = () => setDismissedCallId(call.id);
  /** Leaves without waiting for the server, which times the call out if the request is lost. */
  function hangUp() {
    dismissCall();
    onLeave();
    endCall.mutate({ callId: call.id });
  }

  return (
    <CallOverlay key={call.id} mode={call.mode} onClose={dismissCall}>
      {isJoined ? (
        <JoinedCallScreen
          call={call}
          connection={connection}
          initialCameraState={joinedCall.cameraState}
          onHangUp={hangUp}
        />
      ) : (
        <IncomingCallScreen
          call={call}
          connection={connection}
          onDismiss={dismissCall}
          onHangUp={hangUp}
        />
      )}
    </CallOverlay>
  );
}

/** Shows the member's ringing or active call over whatever screen is open. */
export function CallHost({ children }: PropsWithChildren) {
  const [joinedCall, setJoinedCall] = useState<JoinedCall | null>(null);
  return (
    <JoinCallContext value={setJoinedCall}>
      {children}
      <OpenCall joinedCall={joinedCall} onLeave={() => setJoinedCall(null)} />
    </JoinCallContext>
  );
}
