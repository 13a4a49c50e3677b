import { ApiError } from '@carrel/common/api/endpoint';
import { addMilliseconds, DAY_MS } from '@carrel/common/duration';
import {
  getConnectionId,
  isLatestRequestAccepted,
  isOpenRequest,
  toPersona,
  type Connection,
} from '@carrel/common/entities/connection';
import type { Profile } from '@carrel/common/entities/profile';
import { REQUEST_LIFETIME_DAYS } from '@carrel/common/limits';
import { isAdult } from '@carrel/common/rules/age';
import { hasFreeCapacity, isAcceptingRequests } from '@carrel/common/rules/availability';
import { canSee } from '@carrel/common/rules/visibility';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { isPairBlocked } from './blocks';
import { findConnectionBetween, getOwnConnection, writeConnection } from './connections';
import { runTransaction } from './database';
import { getStoredMatchScore } from './goalVectors';
import { addSystemMessage } from './messages';
import { findProfile } from './profiles';

export interface ContactPair {
  requester: Profile;
  recipient: Profile;
  connection: Connection | undefined;
}

/** Reads both people, and throws one uninformative error for every reason to refuse contact. */
export async function readContactPair(
  transaction: Transaction,
  { requesterId, recipientId, now }: { requesterId: string; recipientId: string; now: Date },
): Promise<ContactPair> {
  const [requester, recipient, connection, isBlocked] = await Promise.all([
    findProfile(requesterId, transaction),
    findProfile(recipientId, transaction),
    findConnectionBetween(requesterId, recipientId, transaction),
    isPairBlocked(requesterId, recipientId, transaction),
  ]);
  const isVisible = requester && recipient && canSee(requester, recipient, { isBlocked, now });
  if (!isVisible || connection?.closedBy === recipientId) throw new ApiError('person_unavailable');
  return { requester, recipient, connection };
}

/** Without this check, requesting and withdrawing in turn would deliver unlimited notes. */
function hasRecentlyWithdrawn({ requester, connection }: ContactPair, now: Date): boolean {
  if (connection?.userA !== requester.userId) return false;
  return !isLatestRequestAccepted(connection) && connection.requestExpiresAt > now;
}

/** A minor can become an adult on 1 January with no write, so no request to one outlasts the year. */
function getRequestExpiry(recipient: Profile, now: Date): Date {
  const expiresAt = addMilliseconds(now, REQUEST_LIFETIME_DAYS * DAY_MS);
  const nextYearStart = new Date(Date.UTC(now.getUTCFullYear() + 1, 0, 1));
  return !isAdult(recipient, now) && nextYearStart < expiresAt ? nextYearStart : expiresAt;
}

/** A new request keeps the history of an earlier connection between the same pair. */
export function buildRequest(
  { requester, recipient, connection }: ContactPair,
  { matchScore, note, now }: { matchScore: number; note: string; now: Date },
): Connection {
  return {
    id: getConnectionId(requester.userId, recipient.userId),
    messageCount: 0,
    sentCounts: {},
    lastMessage: null,
    revealedAt: null,
    acceptedAt: null,
    ...connection,
    userA: requester.userId,
    userB: recipient.userId,
    memberIds: [requester.userId, recipient.userId],
    personas: {
      [requester.userId]: toPersona(requester),
      [recipient.userId]: toPersona(recipient),
    },
    state: 'pending',
    closedBy: null,
    matchScore,
    requestNote: note,
    requestExpiresAt: getRequestExpiry(recipient, now),
    revealRequestedA: false,
    revealRequestedB: false,
    createdAt: now,
  };
}

/** Writes `request` as an active connection, on behalf of its recipient. */
export function activateRequest(
  transaction: Transaction,
  pair: ContactPair,
  request: Connection,
  now: Date,
) {
  if (!hasFreeCapacity(pair.recipient)) throw new ApiError('capacity_reached');
  if (!hasFreeCapacity(pair.requester)) throw new ApiError('person_unavailable');
  const connection: Connection = { ...request, state: 'active', acceptedAt: now };
  writeConnection(transaction, pair.connection, connection);
  addSystemMessage(transaction, {
    connectionId: connection.id,
    senderId: pair.recipient.userId,
    code: 'connected',
    causeId: String(now.getTime()),
  });
  return connection;
}

export async function acceptRequest(context: BackendContext, userId: string, connectionId: string) {
  const { now } = context;
  const connection = await runTransaction(async (transaction) => {
    const request = await getOwnConnection(userId, connectionId, transaction);
    if (request.state === 'active') return null;
    if (request.userB !== userId || !isOpenRequest(request, now))
      throw new ApiError('request_closed');
    const pair = await readContactPair(transaction, {
      requesterId: request.userA,
      recipientId: userId,
      now,
    });
    return activateRequest(transaction, pair, request, now);
  });
  if (connection) await context.emitEvent('connectionAccepted', { connection });
}

export async function requestConnection(
  context: BackendContext,
  caller: Profile,
  { userId: recipientId, note }: { userId: string; note: string },
): Promise<{ connectionId: string; isActive: boolean }> {
  const { now } = context;
  const { connection, isNew } = await runTransaction(async (transaction) => {
    const pair = await readContactPair(transaction, {
      requesterId: caller.userId,
      recipientId,
      now,
    });
    if (
      pair.connection &&
      (pair.connection.state === 'active' || isOpenRequest(pair.connection, now))
    ) {
      return { connection: pair.connection, isNew: false };
    }
    if (!isAcceptingRequests(pair.recipient) || hasRecentlyWithdrawn(pair, now))
      throw new ApiError('person_unavailable');
    if (!hasFreeCapacity(pair.requester)) throw new ApiError('capacity_reached');
    const matchScore = await getStoredMatchScore(pair.requester, pair.recipient);
    const request = buildRequest(pair, { matchScore, note, now });
    writeConnection(transaction, pair.connection, request);
    return { connection: request, isNew: true };
  });
  if (isNew) await context.emitEvent('connectionRequested', { connection });
  const isCrossedRequest = connection.state === 'pending' && connection.userB === caller.userId;
  if (isCrossedRequest) await acceptRequest(context, caller.userId, connection.id);
  return {
    connectionId: connection.id,
    isActive: isCrossedRequest || connection.state === 'active',
  };
}
