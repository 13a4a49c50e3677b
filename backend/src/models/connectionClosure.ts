import { ApiError } from '@carrel/common/api/endpoint';
import {
  getPartnerId,
  isWithdrawnRequestTo,
  type Connection,
} from '@carrel/common/entities/connection';
import { isAdult } from '@carrel/common/rules/age';
import type { BackendContext } from '../context';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import {
  findConnection,
  getConnections,
  getOwnConnection,
  queryConnectionsOf,
  writeConnection,
} from './connections';
import { readQuery, readQueryInBatches } from './database';
import { findProfile } from './profiles';

const BATCH_SIZE = 200;

type Closure = Pick<Connection, 'state'> &
  Partial<Pick<Connection, 'closedBy' | 'personas' | 'requestNote'>>;

export function applyClosure(connection: Connection, closure: Closure): Connection {
  return { ...connection, ...closure, revealRequestedA: false, revealRequestedB: false };
}

/** `getClosure` runs inside the transaction; it returns null to leave the connection unchanged. */
export async function closeConnection(
  context: BackendContext,
  connectionId: string,
  getClosure: (connection: Connection) => Closure | null,
): Promise<void> {
  await runTransactionWithEvents(context, async (transaction, recordEvent) => {
    const before = await findConnection(connectionId, transaction);
    const closure = before && getClosure(before);
    if (!closure) return;
    const after = applyClosure(before, closure);
    writeConnection(transaction, before, after);
    recordEvent('connectionClosed', { connection: after });
  });
}

export async function dismissRequest(
  context: BackendContext,
  userId: string,
  connectionId: string,
) {
  await getOwnConnection(userId, connectionId);
  await closeConnection(context, connectionId, (connection) => {
    const { state, userB, closedBy } = connection;
    if (isWithdrawnRequestTo(connection, userId, context.now))
      return { state, closedBy: closedBy ?? userId, requestNote: '' };
    if (state !== 'pending') throw new ApiError('request_closed');
    return userB === userId ? { state: 'declined', closedBy: userId } : { state: 'ended' };
  });
}

export async function leaveConnection(
  context: BackendContext,
  userId: string,
  connectionId: string,
) {
  await getOwnConnection(userId, connectionId);
  await closeConnection(context, connectionId, ({ state }) =>
    state === 'active' ? { state: 'ended', closedBy: userId } : null,
  );
}

export async function closeConnectionsWithMinors(
  context: BackendContext,
  userId: string,
  states: Connection['state'][],
) {
  const query = queryConnectionsOf(userId).where('state', 'in', states);
  for await (const connections of readQueryInBatches(query, BATCH_SIZE)) {
    for (const connection of connections) {
      const partner = await findProfile(getPartnerId(connection, userId));
      if (partner && isAdult(partner, context.now)) continue;
      await closeConnection(context, connection.id, ({ state }) =>
        states.includes(state) ? { state: 'ended' } : null,
      );
    }
  }
}

export async function closeExpiredRequests(context: BackendContext): Promise<void> {
  const requests = await readQuery(
    getConnections()
      .where('state', '==', 'pending')
      .where('requestExpiresAt', '<=', context.now)
      .limit(BATCH_SIZE),
  );
  for (const { id } of requests) {
    await closeConnection(context, id, ({ state, requestExpiresAt }) =>
      state === 'pending' && requestExpiresAt <= context.now ? { state: 'ended' } : null,
    );
  }
}
