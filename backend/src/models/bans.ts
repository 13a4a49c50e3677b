import { ApiError, type Page } from '@carrel/common/api/endpoint';
import type { BanSummary } from '@carrel/common/api/moderation';
import type { Sanction, User } from '@carrel/common/entities/user';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { addAuditEntry } from './auditLog';
import { getBannedAddresses, getBannedAddressReference } from './bannedAddresses';
import { loadPersonaLookup } from './caseParties';
import { getCollection, readDocument, runTransaction } from './database';
import { createSortKey, readPage } from './paging';
import { getProfiles } from './profiles';
import { suspendAccount } from './suspension';
import { findAuthRecord, findUser, getUsers } from './users';

/** `bans/{userId}`: a ban that can be lifted. The purge deletes it and keeps the banned address. */
interface Ban {
  userId: string;
  sanction: Sanction;
  /** Stored because the person can change their sign-in address while banned. */
  addressHash: string | null;
  sortKey: string;
}

export const getBans = () => getCollection<Ban>('bans');

/** The id that the person's sign-in address has, or would have, in `bannedAddresses`. */
export async function findAddressHash({ settings }: BackendContext, userId: string) {
  const email = (await findAuthRecord(userId))?.email;
  return email ? getBannedAddressReference(settings, email).id : null;
}

export function banAddress(transaction: Transaction, addressHash: string | null, now: Date): void {
  if (addressHash) transaction.set(getBannedAddresses().doc(addressHash), { createdAt: now });
}

/** Writes `status` to the user and the profile, unless that would undo a deletion request. */
function writeAccountStatus(
  transaction: Transaction,
  user: User,
  change: Pick<User, 'status' | 'sanction'>,
): void {
  const status = user.status === 'deleting' ? 'deleting' : change.status;
  transaction.update(getUsers().doc(user.id), { ...change, status });
  transaction.update(getProfiles().doc(user.id), { status });
}

/** Must precede the transaction's other writes. Call `enforceBan` after the commit. */
export async function recordBan(
  context: BackendContext,
  transaction: Transaction,
  userId: string,
  { reason, note }: Pick<Sanction, 'reason' | 'note'>,
): Promise<void> {
  const { now } = context;
  const user = await findUser(userId, transaction);
  if (!user) throw new ApiError('not_found');
  const earlierBan = await readDocument(getBans().doc(userId), transaction);
  const addressHash = earlierBan?.addressHash ?? (await findAddressHash(context, userId));
  const sanction: Sanction = { kind: 'ban', reason, note, createdAt: now };
  writeAccountStatus(transaction, user, { status: 'banned', sanction });
  banAddress(transaction, addressHash, now);
  transaction.set(getBans().doc(userId), {
    userId,
    sanction,
    addressHash,
    sortKey: createSortKey(now, userId),
  });
}

/** If a ban is on record, ends the person's connections and emits the events. Idempotent. */
export async function enforceBan(context: BackendContext, userId: string): Promise<void> {
  const ban = await readDocument(getBans().doc(userId));
  if (ban) await suspendAccount(context, userId, { status: 'banned', sanction: ban.sanction });
}

export async function liftBan(context: BackendContext, moderatorId: string, userId: string) {
  await runTransaction(async (transaction) => {
    const ban = await readDocument(getBans().doc(userId), transaction);
    const user = await findUser(userId, transaction);
    if (!ban || !user || userId === moderatorId) throw new ApiError('not_found');
    writeAccountStatus(transaction, user, { status: 'active', sanction: null });
    transaction.delete(getBans().doc(userId));
    if (ban.addressHash) transaction.delete(getBannedAddresses().doc(ban.addressHash));
    addAuditEntry(transaction, { action: 'liftBan', moderatorId, subjectId: userId }, context.now);
  });
  await context.emitEvent('caseUpdated', { userId, kind: 'banLifted', causeId: userId });
}

export async function listBans(cursor: string | null): Promise<Page<BanSummary>> {
  const { items, nextCursor } = await readPage(getBans().orderBy('sortKey', 'desc'), cursor);
  const getPersona = await loadPersonaLookup(items.map((ban) => ban.userId));
  return {
    items: items.map(({ userId, sanction: { reason, note, createdAt } }) => ({
      userId,
      persona: getPersona(userId),
      reason,
      note,
      createdAt: createdAt.getTime(),
    })),
    nextCursor,
  };
}
