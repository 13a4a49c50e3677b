import { ApiError, type Page } from '@carrel/common/api/endpoint';
import type { BanSummary } from '@carrel/common/api/moderation';
import type { Sanction, User } from '@carrel/common/entities/user';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import { addAuditEntry } from './auditLog';
import { getBannedAddresses, hashSignInAddress } from './bannedAddresses';
import { loadPersonaLookup } from './caseParties';
import { getCollection, readDocument } from './database';
import { createSortKey, readPage } from './paging';
import { getProfiles } from './profiles';
import { suspendAccount } from './suspension';
import { findAuthRecord, findUser, getUsers, type StoredUser } from './users';

/** `bans/{userId}`: a ban that can be lifted. The purge deletes it and keeps the banned address. */
interface Ban {
  userId: string;
  sanction: Sanction;
  /** Stored because the person can change their sign-in address while banned. */
  addressHashes: string[];
  sortKey: string;
}

export const getBans = () => getCollection<Ban>('bans');

/** The hashes of the person's address at sign-up and of their current one, if they have one. */
export async function listAddressHashes({ settings }: BackendContext, user: StoredUser) {
  const email = (await findAuthRecord(user.id))?.email;
  return [...new Set([user.addressHash, ...(email ? [hashSignInAddress(settings, email)] : [])])];
}

export function banAddresses(transaction: Transaction, addressHashes: string[], now: Date): void {
  for (const addressHash of addressHashes)
    transaction.set(getBannedAddresses().doc(addressHash), { createdAt: now });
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
  const addressHashes = earlierBan?.addressHashes ?? (await listAddressHashes(context, user));
  const sanction: Sanction = { kind: 'ban', reason, note, createdAt: now };
  writeAccountStatus(transaction, user, { status: 'banned', sanction });
  banAddresses(transaction, addressHashes, now);
  transaction.set(getBans().doc(userId), {
    userId,
    sanction,
    addressHashes,
    sortKey: createSortKey(now, userId),
  });
}

/** If a ban is on record, ends the person's connections and emits the events. Idempotent. */
export async function enforceBan(context: BackendContext, userId: string): Promise<void> {
  const ban = await readDocument(getBans().doc(userId));
  if (ban) await suspendAccount(context, userId, { status: 'banned', sanction: ban.sanction });
}

export async function liftBan(context: BackendContext, moderatorId: string, userId: string) {
  await runTransactionWithEvents(context, async (transaction, recordEvent) => {
    const ban = await readDocument(getBans().doc(userId), transaction);
    const user = await findUser(userId, transaction);
    if (!ban || !user || userId === moderatorId) throw new ApiError('not_found');
    writeAccountStatus(transaction, user, { status: 'active', sanction: null });
    transaction.delete(getBans().doc(userId));
    for (const addressHash of ban.addressHashes)
      transaction.delete(getBannedAddresses().doc(addressHash));
    addAuditEntry(transaction, { action: 'liftBan', moderatorId, subjectId: userId }, context.now);
    recordEvent('caseUpdated', { userId, kind: 'banLifted', causeId: userId });
  });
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
