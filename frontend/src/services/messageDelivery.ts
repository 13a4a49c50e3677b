import { buildTextMessage, getMessagesPath, type Message } from '@carrel/common/entities/message';
import {
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  type Firestore,
  type FirestoreError,
} from 'firebase/firestore';
import type { DeliveryResult } from './outbox';

/** The rules give one error for a repeated create, a closed chat and a rate-limit pause. */
async function explainDenial(
  database: Firestore,
  { id, connectionId, senderId }: Message,
): Promise<DeliveryResult> {
  const readFromServer = (path: string) => getDocFromServer(doc(database, path));
  const [storedMessage, connection, user] = await Promise.all([
    readFromServer(`${getMessagesPath(connectionId)}/${id}`),
    readFromServer(`connections/${connectionId}`),
    readFromServer(`users/${senderId}`),
  ]);
  if (storedMessage.exists()) return 'sent';
  const wasPaused = connection.get('state') === 'active' && user.get('sendPausedUntil') !== null;
  return wasPaused ? 'retry' : 'refused';
}

/** Offline, this stays pending and the SDK sends the write when it reconnects. */
export async function deliverMessage(
  database: Firestore,
  message: Message,
): Promise<DeliveryResult> {
  const reference = doc(database, getMessagesPath(message.connectionId), message.id);
  try {
    await setDoc(reference, buildTextMessage(message, serverTimestamp()));
    return 'sent';
  } catch (error) {
    const isDenied = (error as FirestoreError).code === 'permission-denied';
    return isDenied ? explainDenial(database, message) : 'retry';
  }
}
