import { addMilliseconds, SECOND_MS } from '@carrel/common/duration';
import {
  getCallDeadline,
  HEARTBEAT_TIMEOUT_MS,
  isCallOpen,
  isCallOverdue,
  type Call,
} from '@carrel/common/entities/call';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import { findCall, getCalls, getOwnCall, queryOpenCalls } from './calls';
import { findConnection } from './connections';
import { readQuery } from './database';
import { addSystemMessage } from './messages';

const MESSAGE_CODES = {
  ended: 'callEnded',
  missed: 'callMissed',
  declined: 'callDeclined',
} as const;

interface CallOutcome {
  state: keyof typeof MESSAGE_CODES;
  endedAt: Date;
}

function findTimeoutOutcome(call: Call, now: Date): CallOutcome | null {
  if (!isCallOverdue(call, now)) return null;
  const deadline = getCallDeadline(call);
  if (call.state === 'ringing') return { state: 'missed', endedAt: deadline };
  // An abandoned call lasted until the absent member's last heartbeat.
  return { state: 'ended', endedAt: addMilliseconds(deadline, -HEARTBEAT_TIMEOUT_MS) };
}

function getHangUpOutcome(call: Call, now: Date, userId: string): CallOutcome {
  const unansweredState = userId === call.callerId ? 'missed' : 'declined';
  const state = call.state === 'active' ? 'ended' : unansweredState;
  return findTimeoutOutcome(call, now) ?? { state, endedAt: now };
}

function getElapsedSeconds(start: Date, end: Date): number {
  return Math.max(0, Math.round((end.getTime() - start.getTime()) / SECOND_MS));
}

function writeOutcome(transaction: Transaction, call: Call, { state, endedAt }: CallOutcome) {
  transaction.update(getCalls().doc(call.id), { state, endedAt });
  addSystemMessage(transaction, {
    connectionId: call.connectionId,
    senderId: call.callerId,
    kind: 'call',
    code: MESSAGE_CODES[state],
    causeId: call.id,
    ...(call.answeredAt && { durationSeconds: getElapsedSeconds(call.answeredAt, endedAt) }),
  });
}

async function emitMissedCall(context: BackendContext, { connectionId, callerId }: Call) {
  const connection = await findConnection(connectionId);
  if (!connection) return;
  await context.emitEvent('partnerActed', { connection, actorId: callerId, kind: 'callMissed' });
}

/**
 * The only writer of a final state, so each call yields one message and at most one event.
 * `getOutcome` runs inside the transaction; it returns null to leave the call open.
 */
async function closeCall(
  context: BackendContext,
  callId: string,
  getOutcome: (call: Call) => CallOutcome | null,
): Promise<void> {
  const call = await runTransactionWithEvents(context, async (transaction, recordEvent) => {
    const before = await findCall(callId, transaction);
    const outcome = before && isCallOpen(before) && getOutcome(before);
    if (!outcome) return null;
    writeOutcome(transaction, before, outcome);
    if (outcome.state === 'ended')
      recordEvent('callCompleted', { callId, memberIds: before.memberIds });
    return { ...before, ...outcome };
  });
  if (call?.state === 'missed') await emitMissedCall(context, call);
}

export async function endCall(context: BackendContext, userId: string, callId: string) {
  await getOwnCall(userId, callId);
  await closeCall(context, callId, (call) => getHangUpOutcome(call, context.now, userId));
}

/** `call` can be stale, so the transaction checks the stored deadline again. */
export async function closeCallIfOverdue(context: BackendContext, call: Call): Promise<void> {
  if (!isCallOverdue(call, context.now)) return;
  await closeCall(context, call.id, (storedCall) => findTimeoutOutcome(storedCall, context.now));
}

export async function closeCallsOfConnection(context: BackendContext, connectionId: string) {
  const calls = await readQuery(queryOpenCalls().where('connectionId', '==', connectionId));
  for (const { id } of calls) {
    await closeCall(context, id, (call) => getHangUpOutcome(call, context.now, call.callerId));
  }
}
