import { SECOND_MS } from '../duration';

export const CALL_MODES = ['voice', 'video'] as const;
export type CallMode = (typeof CALL_MODES)[number];

export const RING_TIMEOUT_MS = 30 * SECOND_MS;
export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
export const HEARTBEAT_TIMEOUT_MS = 90 * SECOND_MS;

/** `calls/{id}`: read by its two members, written by the server. It holds no name. */
export interface Call {
  id: string;
  connectionId: string;
  callerId: string;
  memberIds: string[];
  mode: CallMode;
  state: 'ringing' | 'active' | 'ended' | 'missed' | 'declined';
  roomName: string;
  startedAt: Date;
  answeredAt: Date | null;
  endedAt: Date | null;
  /** By user id. The call times out at the earliest; a heartbeat extends the sender's. */
  deadlines: Record<string, Date>;
  expiresAt: Date;
}

export const OPEN_CALL_STATES: Call['state'][] = ['ringing', 'active'];

export function isCallOpen(call: Call): boolean {
  return OPEN_CALL_STATES.includes(call.state);
}

export function getCallDeadline(call: Call): Date {
  return new Date(Math.min(...Object.values(call.deadlines).map((date) => date.getTime())));
}

export function isCallOverdue(call: Call, now: Date): boolean {
  return isCallOpen(call) && getCallDeadline(call) <= now;
}
