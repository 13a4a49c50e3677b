import { addMilliseconds, DAY_MS } from '@carrel/common/duration';
import type { Message } from '@carrel/common/entities/message';
import { FieldValue } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { findConnection, getConnections } from '../models/connections';
import { createBatch, tryCreate } from '../models/database';
import { pauseFloodingSender } from '../models/floodPauses';
import { findLatestMessage, syncPreview } from '../models/messages';

// Longer than the 24 hours during which a trigger can be redelivered.
const MARKER_LIFETIME_MS = 8 * DAY_MS;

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
