import { endCallEndpoint } from '@carrel/common/api/calls';
import { createContext, use, useState, type PropsWithChildren } from 'react';
import { CallBarContext } from '../../contexts/CallBarContext';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { CallBar } from './CallBar';
import { IncomingCallScreen } from './IncomingCallScreen';
import { JoinedCallScreen } from './JoinedCallScreen';
import { JoinCallContext, type JoinedCall } from './useJoinCall';
import { useOpenCall } from './useOpenCall';

const IsCallExpandedContext = createContext(false);

/** Shows the member's ringing or active call: over the open screen, or minimised to a bar in it. */
export function CallHost({ children }: PropsWithChildren) {
  const [lastJoinedCall, setLastJoinedCall] = useState<JoinedCall | null>(null);
  const [leftCallId, setLeftCallId] = useState<string>();
  const [minimisedCallId, setMinimisedCallId] = useState<string>();
  const endCall = useEndpointMutation(endCallEndpoint);
  const openCall = useOpenCall(lastJoinedCall?.callId, leftCallId);
  const callId = openCall?.call.id;
  const joinedCall = lastJoinedCall?.callId === callId ? lastJoinedCall : null;

  /** Leaves without waiting for the server, which times the call out if the request is lost. */
  function hangUp(endedCallId: string) {
    setLeftCallId(endedCallId);
    setLastJoinedCall(null);
    endCall.mutate({ callId: endedCallId });
  }

  const callProps = openCall && {
    ...openCall,
    isMinimised: callId === minimisedCallId,
    onMinimise: () => setMinimisedCallId(callId),
    onExpand: () => setMinimisedCallId(undefined),
    onHangUp: () => hangUp(openCall.call.id),
  };
  const callBar = callProps?.isMinimised && <CallBar {...callProps} joinedCall={joinedCall} />;

  return (
    <JoinCallContext value={setLastJoinedCall}>
      <IsCallExpandedContext value={callProps !== null && !callProps.isMinimised}>
        <CallBarContext value={callBar}>{children}</CallBarContext>
      </IsCallExpandedContext>
      {callProps && !joinedCall && <IncomingCallScreen key={callId} {...callProps} />}
      {callProps && joinedCall && (
        <JoinedCallScreen
          key={callId}
          {...callProps}
          initialCameraState={joinedCall.cameraState}
          isMuted={joinedCall.isMuted}
          onToggleMute={() => setLastJoinedCall({ ...joinedCall, isMuted: !joinedCall.isMuted })}
        />
      )}
    </JoinCallContext>
  );
}

/** True while a call fills the screen. */
export const useIsCallExpanded = () => use(IsCallExpandedContext);
