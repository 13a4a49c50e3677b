import { getMessagesPath, type Message } from '@carrel/common/entities/message';
import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
} from 'firebase/firestore';
import { getDatabase } from './firestore';
import { createQuerySource, toEntity } from './liveSources';

export const MESSAGE_PAGE_SIZE = 30;

const NEWEST_FIRST = [orderBy('sentAt', 'desc'), orderBy(documentId(), 'desc')];

/** Emits the latest page, newest first. */
export function getRecentMessagesSource(connectionId: string) {
  return createQuerySource<Message>({
    key: `messages/${connectionId}`,
    path: getMessagesPath(connectionId),
    constraints: [...NEWEST_FIRST, limit(MESSAGE_PAGE_SIZE)],
    isPersisted: true,
    convert: (snapshot) => ({
      ...toEntity<Message>(snapshot),
      status: snapshot.metadata.hasPendingWrites ? 'pending' : 'sent',
    }),
  });
}

/** Returns the page that precedes `oldest`, newest first. */
export async function fetchMessagesBefore(oldest: Message): Promise<Message[]> {
  const messages = collection(getDatabase(), getMessagesPath(oldest.connectionId));
  const snapshot = await getDocsFromServer(
    query(
      messages,
      ...NEWEST_FIRST,
      startAfter(oldest.sentAt, oldest.id),
      limit(MESSAGE_PAGE_SIZE),
    ),
  );
  return snapshot.docs.map(toEntity<Message>);
}
