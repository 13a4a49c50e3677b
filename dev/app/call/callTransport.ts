import type { CallTransport, RoomStatus } from '@carrel/frontend/src/types/callTransport';
import { SimulatedVideo } from './SimulatedVideo';

const CONNECT_DELAY_MS = 600;

/** Carries no media. It connects after a delay, and the remote camera follows the local one. */
export const callTransport: CallTransport = {
  RemoteVideo: SimulatedVideo,

  joinRoom(_roomName, onStatusChange) {
    let status: RoomStatus = { connectionState: 'connecting', hasRemoteVideo: false };
    function updateStatus(changes: Partial<RoomStatus>) {
      status = { ...status, ...changes };
      onStatusChange(status);
    }
    const timer = setTimeout(
      () => updateStatus({ connectionState: 'connected' }),
      CONNECT_DELAY_MS,
    );
    return {
      setMuted: () => undefined,
      setCameraOn: (isCameraOn) => updateStatus({ hasRemoteVideo: isCameraOn }),
      leave: () => clearTimeout(timer),
    };
  },
};
