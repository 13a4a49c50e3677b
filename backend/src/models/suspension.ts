import type { User } from '@carrel/common/entities/user';
import type { BackendContext } from '../context';
import { closeConnection } from './connectionClosure';
import { queryConnectionsOf } from './connections';
import { createBatch, readQuery } from './database';
import { getProfiles } from './profiles';
import { getUsers } from './users';

type Suspension = { status: 'banned' | 'deleting' } & Partial<
  Pick<User, 'sanction' | 'deletionRequestedAt'>
>;

/** Applies a ban or a deletion request: hides the person and ends their connections. Idempotent. */
export async function suspendAccount(
  context: BackendContext,
  userId: string,
  suspension: Suspension,
) {
  await createBatch()
    .update(getUsers().doc(userId), suspension)
    .update(getProfiles().doc(userId), { status: suspension.status })
    .commit();
  const removedPersona = suspension.status === 'deleting' ? { [userId]: null } : {};
  const connections = await readQuery(queryConnectionsOf(userId));
  await Promise.all(
    connections.map(({ id }) =>
      closeConnection(context, id, ({ state, personas }) => ({
        state: state === 'pending' || state === 'active' ? 'ended' : state,
        personas: { ...personas, ...removedPersona },
      })),
    ),
  );
  await context.emitEvent('accountSuspended', { userId });
}
