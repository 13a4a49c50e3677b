import { addMilliseconds, DAY_MS, SECOND_MS } from '@carrel/common/duration';
import type { Message } from '@carrel/common/entities/message';
import { FieldValue } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { findConnection, getConnections } from '../models/connections';
import { createBatch, tryCreate } from '../models/database';
import { findLatestMessage, syncPreview } from '../models/messages';
import { incrementRateCounter } from '../models/rateLimits';
import { getUsers } from '../models/users';

// Longer than the 24 hours during which a trigger can be redelivered.
const MARKER_LIFETIME_MS = 8 * DAY_MS;
const MAX_MESSAGES_PER_MINUTE = 100;
const BASE_PAUSE_MS = 20 * SECOND_MS;

/**
 * Messages bypass the API, so their rate limit is a pause that the rules enforce. It grows by a
 * second per excess message, because a batched write can hold many. Returns whether it paused.
 */
async function pauseFloodingSender(context: BackendContext, { senderId, sentAt }: Message) {
  // The window follows the send time, so a trigger backlog neither hides nor invents a flood.
  const count = await incrementRateCounter({ ...context, now: sentAt }, `messages:${senderId}`, 60);
  const excessCount = count - MAX_MESSAGES_PER_MINUTE;
  if (excessCount <= 0) return false;
  const sendPausedUntil = addMilliseconds(context.now, BASE_PAUSE_MS + excessCount * SECOND_MS);
  await getUsers().doc(senderId).update({ sendPausedUntil });
  return true;
}

/** Triggers repeat and overlap. The marker and the increment share a batch, so each message counts once. */
export async function countMessage(context: BackendContext, message: Message): Promise<void> {
  const { connectionId } = message;
  if (message.kind !== 'text') return syncPreview(connectionId);

  const connectionReference = getConnections().doc(connectionId);
  const lastMessage = await findLatestMessage(connectionId);
  const batch = createBatch()
    .create(connectionReference.collection('countedMessages').doc(message.id), {
      expiresAt: addMilliseconds(context.now, MARKER_LIFETIME_MS),
    })
    .update(connectionReference, {
      messageCount: FieldValue.increment(1),
      [`sentCounts.${message.senderId}`]: FieldValue.increment(1),
      lastMessage,
    });
  const isRepeat = !(await tryCreate(batch.commit()));

  const [connection, isOverRateLimit] = await Promise.all([
    findConnection(connectionId),
    !isRepeat && pauseFloodingSender(context, message),
    syncPreview(connectionId, isRepeat ? undefined : lastMessage),
  ]);
  if (connection)
    await context.emitEvent('messageCounted', { connection, message, isOverRateLimit });
}
