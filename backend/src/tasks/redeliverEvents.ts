import { addMilliseconds } from '@carrel/common/duration';
import { isConnectionOpen } from '@carrel/common/entities/connection';
import type { BackendContext } from '../context';
import { findConnection } from '../models/connections';
import { readDocument, readQuery } from '../models/database';
import {
  deliverEvent,
  getPendingEvents,
  REDELIVERY_JOB_NAME,
  RETRY_DELAY_MS,
  type PendingEvent,
} from '../notifications/pendingEvents';
import { logError } from '../utils/logError';
import type { Job } from './jobs';

const RETRY_BATCH_SIZE = 200;

/** A pair can reconnect before a retry, which must not close their new calls and meetups. */
async function isObsolete({ name, payload, expiresAt }: PendingEvent, now: Date): Promise<boolean> {
  if (expiresAt <= now) return true;
  if (name !== 'connectionClosed' || !('connection' in payload)) return false;
  return isConnectionOpen(await findConnection(payload.connection.id));
}

async function redeliverEvent(context: BackendContext, event: PendingEvent): Promise<void> {
  if (await isObsolete(event, context.now)) await getPendingEvents().doc(event.id).delete();
  else await deliverEvent(context, event);
}

export const redeliverEventJob: Job<{ eventId: string }> = {
  name: REDELIVERY_JOB_NAME,
  async run(context, { eventId }) {
    const event = await readDocument(getPendingEvents().doc(eventId));
    if (event) await redeliverEvent(context, event);
  },
};

/** Covers an instance that stopped after a commit, and a queue that was down. */
export async function redeliverDueEvents(context: BackendContext): Promise<void> {
  const events = await readQuery(
    getPendingEvents().where('retryAt', '<=', context.now).limit(RETRY_BATCH_SIZE),
  );
  const retryAt = addMilliseconds(context.now, RETRY_DELAY_MS);
  for (const event of events) {
    try {
      // Postponed first, so that events that keep failing cannot fill every batch.
      await getPendingEvents().doc(event.id).update({ retryAt });
      await redeliverEvent(context, event);
    } catch (error) {
      logError(`deliverEvent:${event.name}`, error);
    }
  }
}
