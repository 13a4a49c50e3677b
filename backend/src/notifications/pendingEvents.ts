import { addMilliseconds, DAY_MS, MINUTE_MS } from '@carrel/common/duration';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { getCollection, runTransaction } from '../models/database';
import { logError } from '../utils/logError';
import type { DomainEvents } from './events';

export const REDELIVERY_JOB_NAME = 'redeliverEvent';
export const RETRY_DELAY_MS = 5 * MINUTE_MS;
// Shorter than the purge delay, because a payload can hold personal data.
const EVENT_LIFETIME_MS = 7 * DAY_MS;

/** `pendingEvents/{id}`: a committed event whose receivers have not all succeeded yet. */
export interface PendingEvent {
  id: string;
  name: keyof DomainEvents;
  payload: DomainEvents[keyof DomainEvents];
  retryAt: Date;
  expiresAt: Date;
}

type RecordEvent = <Name extends keyof DomainEvents>(
  name: Name,
  payload: DomainEvents[Name],
) => void;

export const getPendingEvents = () => getCollection<PendingEvent>('pendingEvents');

export async function deliverEvent(context: BackendContext, event: PendingEvent): Promise<void> {
  await context.emitEvent(event.name, event.payload);
  await getPendingEvents().doc(event.id).delete();
}

async function deliverOrEnqueue(context: BackendContext, event: PendingEvent): Promise<void> {
  try {
    await deliverEvent(context, event);
  } catch (deliveryError) {
    logError(`deliverEvent:${event.name}`, deliveryError);
    await context.jobQueue
      .enqueue({ name: REDELIVERY_JOB_NAME, payload: { eventId: event.id } })
      .catch((error: unknown) => logError('enqueueRedelivery', error));
  }
}

/**
 * A transactional outbox. Each event passed to `recordEvent` commits with the transaction and is
 * then emitted at least once. Recording is a write, so it must follow the transaction's reads.
 * A failing receiver does not fail the caller, whose action has committed.
 */
export async function runTransactionWithEvents<Result>(
  context: BackendContext,
  run: (transaction: Transaction, recordEvent: RecordEvent) => Promise<Result> | Result,
): Promise<Result> {
  const committed = await runTransaction(async (transaction) => {
    const events: PendingEvent[] = [];
    const result = await run(transaction, (name, payload) => {
      const reference = getPendingEvents().doc();
      const event = {
        id: reference.id,
        name,
        payload,
        retryAt: addMilliseconds(context.now, RETRY_DELAY_MS),
        expiresAt: addMilliseconds(context.now, EVENT_LIFETIME_MS),
      };
      transaction.create(reference, event);
      events.push(event);
    });
    return { result, events };
  });
  for (const event of committed.events) await deliverOrEnqueue(context, event);
  return committed.result;
}
