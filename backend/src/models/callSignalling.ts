import { ApiError } from '@carrel/common/api/endpoint';
import { addMilliseconds, DAY_MS } from '@carrel/common/duration';
import {
  HEARTBEAT_TIMEOUT_MS,
  isCallOpen,
  isCallOverdue,
  RING_TIMEOUT_MS,
  type Call,
  type CallMode,
} from '@carrel/common/entities/call';
import type { Connection } from '@carrel/common/entities/connection';
import type { Transaction } from 'firebase-admin/firestore';
import { randomBytes } from 'node:crypto';
import type { BackendContext } from '../context';
import { closeCallIfOverdue } from './callClosure';
import { getCalls, getOwnCall, queryOpenCalls } from './calls';
import { getActiveConnection } from './connections';
import { readQuery, runTransaction } from './database';

const ROOM_NAME_BYTES = 24;
const CALL_RETENTION_MS = 30 * DAY_MS;

function buildDeadlines(memberIds: string[], deadline: Date): Call['deadlines'] {
  return Object.fromEntries(memberIds.map((userId) => [userId, deadline]));
}

function buildCall(connection: Connection, callerId: string, mode: CallMode, now: Date): Call {
  return {
    id: getCalls().doc().id,
    connectionId: connection.id,
    callerId,
    memberIds: connection.memberIds,
    mode,
    state: 'ringing',
    roomName: randomBytes(ROOM_NAME_BYTES).toString('hex'),
    startedAt: now,
    answeredAt: null,
    endedAt: null,
    deadlines: buildDeadlines(connection.memberIds, addMilliseconds(now, RING_TIMEOUT_MS)),
    expiresAt: addMilliseconds(now, CALL_RETENTION_MS),
  };
}

function buildHeartbeatUpdate(userId: string, now: Date) {
  return { [`deadlines.${userId}`]: addMilliseconds(now, HEARTBEAT_TIMEOUT_MS) };
}

/** Answers an incoming call or rejoins an active one. A caller's own ringing call is unchanged. */
function joinCall(transaction: Transaction, call: Call, userId: string, now: Date): void {
  const reference = getCalls().doc(call.id);
  if (call.state === 'active') {
    transaction.update(reference, buildHeartbeatUpdate(userId, now));
  } else if (call.callerId !== userId) {
    const deadlines = buildDeadlines(call.memberIds, addMilliseconds(now, HEARTBEAT_TIMEOUT_MS));
    transaction.update(reference, { state: 'active', answeredAt: now, deadlines });
  }
}

function listOpenCalls({ memberIds }: Connection, transaction?: Transaction): Promise<Call[]> {
  return readQuery(
    queryOpenCalls().where('memberIds', 'array-contains-any', memberIds),
    transaction,
  );
}

export async function startCall(
  context: BackendContext,
  userId: string,
  { connectionId, mode }: { connectionId: string; mode: CallMode },
): Promise<Call> {
  const connection = await getActiveConnection(userId, connectionId);
  for (const call of await listOpenCalls(connection)) await closeCallIfOverdue(context, call);

  const result = await runTransaction(async (transaction) => {
    // Locks the connection, so that a simultaneous block either refuses this call or finds it.
    await getActiveConnection(userId, connectionId, transaction);
    const openCalls = await listOpenCalls(connection, transaction);
    const sharedCall = openCalls.find((call) => call.connectionId === connectionId);
    if (sharedCall) {
      joinCall(transaction, sharedCall, userId, context.now);
      return { call: sharedCall, isNew: false };
    }
    if (openCalls.some(({ memberIds }) => memberIds.includes(userId)))
      throw new ApiError('already_in_call');
    if (openCalls.length > 0) throw new ApiError('partner_busy');

    const call = buildCall(connection, userId, mode, context.now);
    transaction.create(getCalls().doc(call.id), call);
    return { call, isNew: true };
  });
  if (result.isNew)
    await context.emitEvent('partnerActed', { connection, actorId: userId, kind: 'callIncoming' });
  return result.call;
}

export async function acceptCall(context: BackendContext, userId: string, callId: string) {
  const call = await runTransaction(async (transaction) => {
    const before = await getOwnCall(userId, callId, transaction);
    if (!isCallOpen(before)) throw new ApiError('call_closed');
    await getActiveConnection(userId, before.connectionId, transaction);
    if (!isCallOverdue(before, context.now)) joinCall(transaction, before, userId, context.now);
    return before;
  });
  await closeCallIfOverdue(context, call);
  if (isCallOverdue(call, context.now)) throw new ApiError('call_closed');
}

/** Needs no transaction: each member writes their own deadline, which a closed call ignores. */
export async function recordHeartbeat(context: BackendContext, userId: string, callId: string) {
  const call = await getOwnCall(userId, callId);
  await closeCallIfOverdue(context, call);
  if (call.state !== 'active' || isCallOverdue(call, context.now)) return;
  await getCalls().doc(callId).update(buildHeartbeatUpdate(userId, context.now));
}
