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
import { findCall, getCalls, getOwnCall, queryOpenCalls } from './calls';
import { findConnection } from './connections';
import { readQuery, runTransaction } from './database';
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

function getTimeoutOutcome(call: Call): CallOutcome {
  const deadline = getCallDeadline(call);
  if (call.state === 'ringing') return { state: 'missed', endedAt: deadline };
  // An abandoned call lasted until the absent member's last heartbeat.
  return { state: 'ended', endedAt: addMilliseconds(deadline, -HEARTBEAT_TIMEOUT_MS) };
}

function getOutcome(call: Call, now: Date, actorId: string): CallOutcome {
  if (isCallOverdue(call, now)) return getTimeoutOutcome(call);
  if (call.state === 'active') return { state: 'ended', endedAt: now };
  return { state: actorId === call.callerId ? 'missed' : 'declined', endedAt: now };
}

function getElapsedSeconds(start: Date, end: Date): number {
  return Math.max(0, Math.round((end.getTime() - start.getTime()) / SECOND_MS));
}

function writeOutcome(transaction: Transaction, call: Call, outcome: CallOutcome, actorId: string) {
  transaction.update(getCalls().doc(call.id), { ...outcome });
  addSystemMessage(transaction, {
    connectionId: call.connectionId,
    senderId: actorId,
    kind: 'call',
    code: MESSAGE_CODES[outcome.state],
    causeId: call.id,
    ...(call.answeredAt && {
      durationSeconds: getElapsedSeconds(call.answeredAt, outcome.endedAt),
    }),
  });
}

/**
 * The only writer of a final state, so each call has one message and one event. Without `userId`,
 * the closure is attributed to the caller.
 */
async function closeCall(context: BackendContext, callId: string, userId?: string): Promise<void> {
  const call = await runTransaction(async (transaction) => {
    const before = await findCall(callId, transaction);
    if (!before || !isCallOpen(before)) return null;
    const actorId = userId ?? before.callerId;
    const outcome = getOutcome(before, context.now, actorId);
    writeOutcome(transaction, before, outcome, actorId);
    return { ...before, ...outcome };
  });
  if (call?.state === 'ended') {
    await context.emitEvent('callCompleted', { callId, memberIds: call.memberIds });
  } else if (call?.state === 'missed') {
    await announceMissedCall(context, call);
  }
}

async function announceMissedCall(context: BackendContext, { connectionId, callerId }: Call) {
  const connection = await findConnection(connectionId);
  if (!connection) return;
  await context.emitEvent('partnerActed', { connection, actorId: callerId, kind: 'callMissed' });
}

export async function endCall(context: BackendContext, userId: string, callId: string) {
  await getOwnCall(userId, callId);
  await closeCall(context, callId, userId);
}

/** Returns whether `call` was overdue. */
export async function closeCallIfOverdue(context: BackendContext, call: Call): Promise<boolean> {
  const isOverdue = isCallOverdue(call, context.now);
  if (isOverdue) await closeCall(context, call.id);
  return isOverdue;
}

export async function closeCallsOfConnection(context: BackendContext, connectionId: string) {
  const calls = await readQuery(queryOpenCalls().where('connectionId', '==', connectionId));
  for (const { id } of calls) await closeCall(context, id);
}
