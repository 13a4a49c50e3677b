import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../../contexts/AdaptersContext';
import type { CallRoom, RoomStatus } from '../../types/callTransport';

const INITIAL_STATUS: RoomStatus = { connectionState: 'connecting', hasRemoteVideo: false };

interface RoomOptions {
  /** Null until the call is answered. */
  roomName: string | null;
  isMuted: boolean;
  isCameraOn: boolean;
}

/** Keeps this device in the room while the component is mounted. */
export function useCallRoom({ roomName, isMuted, isCameraOn }: RoomOptions): RoomStatus {
  const { callTransport } = useAdapters();
  const roomRef = useRef<CallRoom>(null);
  const [status, setStatus] = useState(INITIAL_STATUS);

  useEffect(() => {
    if (!callTransport || !roomName) return undefined;
    const room = callTransport.joinRoom(roomName, setStatus);
    roomRef.current = room;
    return () => {
      roomRef.current = null;
      room.leave();
    };
  }, [callTransport, roomName]);
  useEffect(() => roomRef.current?.setMuted(isMuted), [roomName, isMuted]);
  useEffect(() => roomRef.current?.setCameraOn(isCameraOn), [roomName, isCameraOn]);

  return status;
}
