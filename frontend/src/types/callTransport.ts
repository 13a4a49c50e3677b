import type { ComponentType } from 'react';

export interface RoomStatus {
  /** `connecting` also covers reconnecting, and waiting for the other member. `failed` is final. */
  connectionState: 'connecting' | 'connected' | 'failed';
  hasRemoteVideo: boolean;
}

/** One device's presence in a room. Failures are reported as a status, never thrown. */
export interface CallRoom {
  setMuted(isMuted: boolean): void;
  setCameraOn(isCameraOn: boolean): void;
  /** Releases the microphone and the camera, also while the room is still connecting. */
  leave(): void;
}

/** Carries a call's audio and video. Ringing, answering and timeouts belong to the server. */
export interface CallTransport {
  /** Joins muted, and must not open the camera before `setCameraOn(true)`. */
  joinRoom(roomName: string, onStatusChange: (status: RoomStatus) => void): CallRoom;
  /** The other member's picture. It fills its parent. */
  RemoteVideo: ComponentType;
  /** Replaces the expo-camera preview, for a transport that needs the camera to itself. */
  LocalVideo?: ComponentType;
}
