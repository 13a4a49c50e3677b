import { getAuth } from 'firebase-admin/auth';
import type { BackendContext } from '../context';
import { suspendAccount } from './suspension';
import { findUser, ignoreMissingAuthUser } from './users';

export async function disableSignIn(userId: string): Promise<void> {
  await getAuth().updateUser(userId, { disabled: true }).catch(ignoreMissingAuthUser);
  await getAuth().revokeRefreshTokens(userId).catch(ignoreMissingAuthUser);
}

export async function requestDeletion(context: BackendContext, userId: string): Promise<void> {
  const user = await findUser(userId);
  // Before onboarding, the Auth record is all that exists.
  if (!user) return getAuth().deleteUser(userId);
  const deletionRequestedAt = user.deletionRequestedAt ?? context.now;
  await suspendAccount(context, userId, { status: 'deleting', deletionRequestedAt });
  await disableSignIn(userId);
}

/** A client can delete its own Auth record directly; its data must still be hidden and purged. */
export async function handleDeletedAuthUser(context: BackendContext, userId: string) {
  const user = await findUser(userId);
  if (!user || user.status === 'deleting') return;
  await suspendAccount(context, userId, { status: 'deleting', deletionRequestedAt: context.now });
}
