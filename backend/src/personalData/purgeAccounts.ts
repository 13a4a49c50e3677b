import { addMilliseconds, DAY_MS } from '@carrel/common/duration';
import { PURGE_DELAY_DAYS } from '@carrel/common/limits';
import { getAuth } from 'firebase-admin/auth';
import type { BackendContext } from '../context';
import { createBatch, readQuery } from '../models/database';
import { getProfiles } from '../models/profiles';
import { suspendAccount } from '../models/suspension';
import { getUsers, ignoreMissingAuthUser } from '../models/users';
import { logError } from '../utils/logError';
import type { PersonalDataSource } from './source';

const ACCOUNT_BATCH_SIZE = 50;

/** The user document goes last: while it exists, the next run finds the account and resumes. */
export async function purgeAccount(
  context: BackendContext,
  userId: string,
  sources: PersonalDataSource[],
) {
  // Completes a deletion request that was interrupted.
  await suspendAccount(context, userId, { status: 'deleting' });
  for (const source of sources) await source.purgeData(userId, context);
  await getAuth().deleteUser(userId).catch(ignoreMissingAuthUser);
  await createBatch().delete(getProfiles().doc(userId)).delete(getUsers().doc(userId)).commit();
}

export async function purgeDueAccounts(context: BackendContext, sources: PersonalDataSource[]) {
  const requestedBefore = addMilliseconds(context.now, -PURGE_DELAY_DAYS * DAY_MS);
  const users = await readQuery(
    getUsers().where('deletionRequestedAt', '<=', requestedBefore).limit(ACCOUNT_BATCH_SIZE),
  );
  for (const user of users) {
    // One failing account must not hold up the others.
    await purgeAccount(context, user.id, sources).catch((error: unknown) =>
      logError('purgeAccount', error),
    );
  }
}
