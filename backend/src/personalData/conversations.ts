import { getPartnerId, type Connection } from '@carrel/common/entities/connection';
import { getFirestore } from 'firebase-admin/firestore';
import { getConnections, queryConnectionsOf } from '../models/connections';
import { readQuery } from '../models/database';
import { getMessages, syncPreview } from '../models/messages';
import { findUser } from '../models/users';
import type { PersonalDataSource } from './source';

function queryTextsBy(userId: string, connectionId: string) {
  return getMessages(connectionId).where('senderId', '==', userId).where('kind', '==', 'text');
}

/** The partner's messages are theirs, so the export holds only the person's own. */
async function exportConversation(userId: string, connection: Connection) {
  const { state, matchScore, messageCount, createdAt, revealedAt } = connection;
  const messages = await readQuery(queryTextsBy(userId, connection.id));
  return {
    partnerPseudonym: connection.personas[getPartnerId(connection, userId)]?.pseudonym ?? null,
    state,
    matchScore,
    messageCount,
    createdAt,
    revealedAt,
    requestNote: connection.userA === userId ? connection.requestNote : '',
    sentMessages: messages
      .sort((first, second) => first.sentAt.getTime() - second.sentAt.getTime())
      .map(({ body, language, sentAt }) => ({ body, language, sentAt })),
  };
}

async function purgeConversation(userId: string, connection: Connection): Promise<void> {
  const reference = getConnections().doc(connection.id);
  const hasReader =
    connection.acceptedAt !== null && (await findUser(getPartnerId(connection, userId)));
  if (!hasReader) return getFirestore().recursiveDelete(reference);

  const { docs } = await queryTextsBy(userId, connection.id).select().get();
  const writer = getFirestore().bulkWriter();
  const writes = docs.map((document) =>
    writer.update(document.ref, { body: '', translations: {} }),
  );
  await Promise.all([...writes, writer.close()]);
  if (connection.userA === userId) await reference.update({ requestNote: '' });
  await syncPreview(connection.id);
}

export const conversationsSource: PersonalDataSource = {
  name: 'conversations',
  async exportData(userId) {
    const connections = await readQuery(queryConnectionsOf(userId));
    return Promise.all(connections.map((connection) => exportConversation(userId, connection)));
  },
  async purgeData(userId) {
    for (const connection of await readQuery(queryConnectionsOf(userId))) {
      await purgeConversation(userId, connection);
    }
  },
};
