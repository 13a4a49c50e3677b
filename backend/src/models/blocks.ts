import type { BlockedPerson } from '@carrel/common/api/blocks';
import { ApiError } from '@carrel/common/api/endpoint';
import { toPersona } from '@carrel/common/entities/connection';
import type { Profile } from '@carrel/common/entities/profile';
import { canSee } from '@carrel/common/rules/visibility';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import { applyClosure } from './connectionClosure';
import { findConnectionBetween, writeConnection } from './connections';
import { getCollection, readDocument, readQuery, runTransaction } from './database';
import { findProfile, findProfiles } from './profiles';

/** Lists read all of a person's blocks. Someone who has made contact can be blocked beyond this. */
export const MAX_BLOCK_COUNT = 1000;

interface Block {
  blockerId: string;
  blockedId: string;
  memberIds: string[];
  /** False if the blocker could not see the person, so that blocking an id discloses nothing. */
  isPersonaKnown: boolean;
  createdAt: Date;
}

export const getBlocks = () => getCollection<Block>('blocks');

function getBlockReference(blockerId: string, blockedId: string) {
  return getBlocks().doc(`${blockerId}_${blockedId}`);
}

export function queryBlocksInvolving(userId: string) {
  return getBlocks().where('memberIds', 'array-contains', userId);
}

export function queryBlocksBy(userId: string) {
  return getBlocks().where('blockerId', '==', userId);
}

export async function isPairBlocked(
  firstUserId: string,
  secondUserId: string,
  transaction?: Transaction,
) {
  const blocks = await Promise.all([
    readDocument(getBlockReference(firstUserId, secondUserId), transaction),
    readDocument(getBlockReference(secondUserId, firstUserId), transaction),
  ]);
  return blocks.some(Boolean);
}

/** The ids of everyone who has blocked `userId` or whom `userId` has blocked. */
export async function getBlockedIds(userId: string): Promise<Set<string>> {
  const blocks = await readQuery(queryBlocksInvolving(userId));
  return new Set(
    blocks.map((block) => (block.blockerId === userId ? block.blockedId : block.blockerId)),
  );
}

async function isBlockListFull(blockerId: string): Promise<boolean> {
  const snapshot = await queryBlocksBy(blockerId).limit(MAX_BLOCK_COUNT).count().get();
  return snapshot.data().count >= MAX_BLOCK_COUNT;
}

export async function blockUser(
  context: BackendContext,
  blocker: Profile,
  blockedId: string,
  { isApplicant }: { isApplicant: boolean },
) {
  const blockerId = blocker.userId;
  if (blockerId === blockedId) throw new ApiError('invalid_request');
  const [target, isListFull] = await Promise.all([
    findProfile(blockedId),
    isBlockListFull(blockerId),
  ]);
  const isVisible =
    target !== undefined && canSee(blocker, target, { isBlocked: false, now: context.now });
  await runTransactionWithEvents(context, async (transaction, recordEvent) => {
    const before = await findConnectionBetween(blockerId, blockedId, transaction);
    const hasContact = isApplicant || before !== undefined;
    if (isListFull && !hasContact) throw new ApiError('forbidden');
    transaction.set(getBlockReference(blockerId, blockedId), {
      blockerId,
      blockedId,
      memberIds: [blockerId, blockedId],
      isPersonaKnown: isVisible || hasContact,
      createdAt: context.now,
    });
    if (before) {
      // Keeping `closedBy` stops a declined person from regaining access by blocking and unblocking.
      const after = applyClosure(before, {
        state: 'blocked',
        closedBy: before.closedBy ?? blockerId,
      });
      writeConnection(transaction, before, after);
      recordEvent('connectionClosed', { connection: after });
    }
    recordEvent('userBlocked', { blockerId, blockedId });
  });
}

export async function unblockUser(blockerId: string, blockedId: string): Promise<void> {
  await runTransaction(async (transaction) => {
    const reverseBlock = await readDocument(getBlockReference(blockedId, blockerId), transaction);
    const connection = await findConnectionBetween(blockerId, blockedId, transaction);
    transaction.delete(getBlockReference(blockerId, blockedId));
    if (connection?.state === 'blocked' && !reverseBlock) {
      writeConnection(transaction, connection, { ...connection, state: 'ended' });
    }
  });
}

export async function listBlockedPeople(userId: string): Promise<BlockedPerson[]> {
  const blocks = await readQuery(queryBlocksBy(userId));
  const knownIds = blocks.filter((block) => block.isPersonaKnown).map((block) => block.blockedId);
  const profiles = await findProfiles(knownIds);
  return blocks.map(({ blockedId }) => {
    const profile = profiles.find((candidate) => candidate.userId === blockedId);
    return {
      userId: blockedId,
      persona: profile && profile.status !== 'deleting' ? toPersona(profile) : null,
    };
  });
}
