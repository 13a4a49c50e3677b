import { ApiError } from '@carrel/common/api/endpoint';
import {
  getConnectionId,
  isConnectionOpen,
  toPersona,
  type Connection,
} from '@carrel/common/entities/connection';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getCollection, readDocument, readQuery, runTransaction } from './database';
import { findProfile, getProfiles } from './profiles';

export const getConnections = () => getCollection<Connection>('connections');

export function queryConnectionsOf(userId: string) {
  return getConnections().where('memberIds', 'array-contains', userId);
}

export function findConnection(connectionId: string, transaction?: Transaction) {
  return readDocument(getConnections().doc(connectionId), transaction);
}

export function findConnectionBetween(
  firstUserId: string,
  secondUserId: string,
  transaction?: Transaction,
) {
  return findConnection(getConnectionId(firstUserId, secondUserId), transaction);
}

/** Throws the same error whether the connection is missing or belongs to other people. */
export async function getOwnConnection(
  userId: string,
  connectionId: string,
  transaction?: Transaction,
) {
  const connection = await findConnection(connectionId, transaction);
  if (!connection?.memberIds.includes(userId)) throw new ApiError('not_found');
  return connection;
}

export async function getActiveConnection(
  userId: string,
  connectionId: string,
  transaction?: Transaction,
) {
  const connection = await getOwnConnection(userId, connectionId, transaction);
  if (connection.state !== 'active') throw new ApiError('connection_inactive');
  return connection;
}

/** The only writer of `state`, so that `activeConnectionCount` changes in the same transaction. */
export function writeConnection(
  transaction: Transaction,
  before: Connection | undefined,
  after: Connection,
) {
  transaction.set(getConnections().doc(after.id), after);
  const countChange = Number(after.state === 'active') - Number(before?.state === 'active');
  if (countChange === 0) return;
  for (const [userId, persona] of Object.entries(after.personas)) {
    if (!persona || persona.role === 'student') continue;
    transaction.update(getProfiles().doc(userId), {
      activeConnectionCount: FieldValue.increment(countChange),
    });
  }
}

/** Copies the current avatar into the person's open connections. */
export async function refreshPersonas(userId: string): Promise<void> {
  const connections = await readQuery(queryConnectionsOf(userId));
  await runTransaction(async (transaction) => {
    const profile = await findProfile(userId, transaction);
    if (profile?.status !== 'active') return;
    for (const { id } of connections.filter(isConnectionOpen)) {
      transaction.update(getConnections().doc(id), { [`personas.${userId}`]: toPersona(profile) });
    }
  });
}
