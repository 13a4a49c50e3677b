import type { z } from 'zod';
import { REVEAL_MESSAGE_COUNT } from '../limits';
import type { Message } from './message';
import type { personaSchema } from './profile';

export type Persona = z.infer<typeof personaSchema>;

/** `connections/{id}`: one per pair, read by its two members, written by the server. */
export interface Connection {
  id: string;
  /** The sender of the latest request. */
  userA: string;
  userB: string;
  memberIds: string[];
  /** By user id; null once that member has requested deletion. */
  personas: Record<string, Persona | null>;
  state: 'pending' | 'active' | 'declined' | 'blocked' | 'ended';
  /** The member who declined, left or blocked. The other member cannot send a new request. */
  closedBy: string | null;
  matchScore: number;
  requestNote: string;
  requestExpiresAt: Date;
  messageCount: number;
  /** Text message count by sender id. */
  sentCounts: Record<string, number>;
  lastMessage: Message | null;
  revealRequestedA: boolean;
  revealRequestedB: boolean;
  revealedAt: Date | null;
  createdAt: Date;
  acceptedAt: Date | null;
}

export function getConnectionId(firstUserId: string, secondUserId: string): string {
  return [firstUserId, secondUserId].sort().join('_');
}

export function getPartnerId(connection: Connection, userId: string): string {
  return connection.userA === userId ? connection.userB : connection.userA;
}

export function toPersona({ pseudonym, avatar, role }: Persona): Persona {
  return { pseudonym, avatar, role };
}

export function getRevealFlagName(connection: Connection, userId: string) {
  return connection.userA === userId ? 'revealRequestedA' : 'revealRequestedB';
}

export function isRevealUnlocked(connection: Connection): boolean {
  return connection.state === 'active' && connection.messageCount >= REVEAL_MESSAGE_COUNT;
}

export function isConnectionOpen(connection: Connection | undefined): boolean {
  return connection?.state === 'pending' || connection?.state === 'active';
}

export function isOpenRequest(connection: Connection, now: Date): boolean {
  return connection.state === 'pending' && connection.requestExpiresAt > now;
}

/** A connection keeps `acceptedAt` from an earlier request between the same pair. */
export function isLatestRequestAccepted({ acceptedAt, createdAt }: Connection): boolean {
  return acceptedAt !== null && acceptedAt >= createdAt;
}

/**
 * A request with a note that closed before its recipient answered. It stays in their list until it
 * would have lapsed, so that its sender cannot prevent a report by withdrawing or blocking.
 */
export function isWithdrawnRequestTo(connection: Connection, userId: string, now: Date): boolean {
  return (
    connection.userB === userId &&
    connection.requestNote !== '' &&
    connection.state !== 'pending' &&
    connection.closedBy !== userId &&
    connection.requestExpiresAt > now &&
    !isLatestRequestAccepted(connection)
  );
}

/** A request that nobody answered in time. The pair may be suggested to each other again. */
export function isLapsedRequest(connection: Connection, now: Date): boolean {
  return !connection.acceptedAt && !connection.closedBy && connection.requestExpiresAt <= now;
}
