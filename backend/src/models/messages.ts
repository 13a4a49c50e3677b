import {
  getMessagesPath,
  type Message,
  type SystemMessageCode,
} from '@carrel/common/entities/message';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { getConnections } from './connections';
import { getCollection, readQuery } from './database';

export const getMessages = (connectionId: string) =>
  getCollection<Message>(getMessagesPath(connectionId));

interface SystemMessageOptions {
  connectionId: string;
  /** The member whose action caused the message. */
  senderId: string;
  code: SystemMessageCode;
  /** With `code`, forms the document id, so that one cause yields one message. */
  causeId: string;
  kind?: 'system' | 'call';
  durationSeconds?: number;
}

export function addSystemMessage(
  transaction: Transaction,
  { code, causeId, kind = 'system', ...fields }: SystemMessageOptions,
): void {
  // The rules require a UUID of clients, so they cannot occupy this id.
  const id = `${code}_${causeId}`;
  transaction.set(getMessages(fields.connectionId).doc(id), {
    ...fields,
    id,
    clientId: id,
    kind,
    body: code,
    language: 'en',
    translations: {},
    sentAt: FieldValue.serverTimestamp(),
    status: 'sent',
  });
}

export async function findLatestMessage(connectionId: string): Promise<Message | null> {
  const [message] = await readQuery(getMessages(connectionId).orderBy('sentAt', 'desc').limit(1));
  return message ?? null;
}

/**
 * Makes `lastMessage` equal the latest message. Every writer checks again after its write, so
 * overlapping calls converge without a transaction on the frequently written connection.
 */
export async function syncPreview(
  connectionId: string,
  writtenPreview?: Message | null,
): Promise<void> {
  const lastMessage = await findLatestMessage(connectionId);
  if (isDeepStrictEqual(lastMessage, writtenPreview)) return;
  await getConnections().doc(connectionId).update({ lastMessage });
  await syncPreview(connectionId, lastMessage);
}
