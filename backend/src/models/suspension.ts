import { isConnectionOpen } from '@carrel/common/entities/connection';
import type { User } from '@carrel/common/entities/user';
import type { BackendContext } from '../context';
import { closeConnection } from './connectionClosure';
import { queryConnectionsOf } from './connections';
import { readQueryInBatches, runTransaction } from './database';
import { getProfiles } from './profiles';
import { findUser, getUsers } from './users';

const CLOSURE_BATCH_SIZE = 20;

type Suspension = { status: 'banned' | 'deleting' } & Partial<
  Pick<User, 'sanction' | 'deletionRequestedAt'>
>;

/** Applies a ban or a deletion request: hides the person and ends their connections. Idempotent. */
export async function suspendAccount(
  context: BackendContext,
  userId: string,
  suspension: Suspension,
) {
  const status = await runTransaction(async (transaction) => {
    // A ban must not undo a deletion request.
    const user = await findUser(userId, transaction);
    const newStatus = user?.status === 'deleting' ? 'deleting' : suspension.status;
    transaction.update(getUsers().doc(userId), { ...suspension, status: newStatus });
    transaction.update(getProfiles().doc(userId), { status: newStatus });
    return newStatus;
  });
  await closeSuspendedAccount(context, userId, status);
}

/** The profile trigger repeats this with retries, in case the request that began it fails. */
export async function closeSuspendedAccount(
  context: BackendContext,
  userId: string,
  status: Suspension['status'],
) {
  const removedPersona = status === 'deleting' ? { [userId]: null } : {};
  for await (const connections of readQueryInBatches(
    queryConnectionsOf(userId),
    CLOSURE_BATCH_SIZE,
  )) {
    await Promise.all(
      connections.map(({ id }) =>
        closeConnection(context, id, (connection) => ({
          state: isConnectionOpen(connection) ? 'ended' : connection.state,
          personas: { ...connection.personas, ...removedPersona },
        })),
      ),
    );
  }
  await context.emitEvent('accountSuspended', { userId });
}
