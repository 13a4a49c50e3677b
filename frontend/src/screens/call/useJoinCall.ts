import { ApiError } from '@carrel/common/api/endpoint';
import { useMutation } from '@tanstack/react-query';
import { createContext } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { requestCameraAccess, requestMicrophoneAccess } from '../../services/mediaPermissions';

export type CameraState = 'on' | 'off' | 'denied';

/** The call that the person started or answered on this device. No other opens the microphone. */
export interface JoinedCall {
  callId: string;
  cameraState: CameraState;
  isMuted: boolean;
}

export const JoinCallContext = createContext<((joinedCall: JoinedCall) => void) | null>(null);

interface JoinRequest {
  shouldUseCamera: boolean;
  /** Starts or answers the call, and resolves to its id. */
  sendRequest: (cameraState: CameraState) => Promise<string>;
}

export async function requestCameraState(): Promise<CameraState> {
  return (await requestCameraAccess()) ? 'on' : 'denied';
}

/** Asks for permissions before it contacts the server, so that no call rings without a microphone. */
export function useJoinCall(onJoined?: () => void) {
  const setJoinedCall = useRequiredContext(JoinCallContext);
  return useMutation({
    async mutationFn({ shouldUseCamera, sendRequest }: JoinRequest): Promise<JoinedCall> {
      if (!(await requestMicrophoneAccess())) throw new ApiError('microphone_denied');
      const cameraState = shouldUseCamera ? await requestCameraState() : 'off';
      return { callId: await sendRequest(cameraState), cameraState, isMuted: false };
    },
    onSuccess(joinedCall) {
      onJoined?.();
      setJoinedCall(joinedCall);
    },
  });
}
