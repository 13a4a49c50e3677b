import { addMilliseconds, DAY_MS } from '@carrel/common/duration';
import { SKIP_DURATION_DAYS } from '@carrel/common/limits';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection, readDocument, runTransaction } from './database';

// Keeps the document far below Firestore's 1 MiB limit; the oldest skips are dropped first.
const MAX_SKIP_COUNT = 2000;

/** `skips/{userId}`: one document, so that any number of skips costs one read. */
interface SkipList {
  expiryByUserId: Record<string, Date>;
  /** The keys of `expiryByUserId`, indexed for the purge. */
  skippedIds: string[];
}

export const getSkipLists = () => getCollection<SkipList>('skips');

function getActiveEntries(skipList: SkipList | undefined, now: Date): [string, Date][] {
  return Object.entries(skipList?.expiryByUserId ?? {}).filter(([, expiresAt]) => expiresAt > now);
}

export async function getSkippedIds(userId: string, now: Date): Promise<string[]> {
  const skipList = await readDocument(getSkipLists().doc(userId));
  return getActiveEntries(skipList, now).map(([skippedId]) => skippedId);
}

export async function skipUser(userId: string, skippedId: string, now: Date): Promise<void> {
  const reference = getSkipLists().doc(userId);
  await runTransaction(async (transaction) => {
    const recentEntries = getActiveEntries(await readDocument(reference, transaction), now)
      .sort(([, first], [, second]) => second.getTime() - first.getTime())
      .slice(0, MAX_SKIP_COUNT - 1);
    const expiryByUserId = {
      ...Object.fromEntries(recentEntries),
      [skippedId]: addMilliseconds(now, SKIP_DURATION_DAYS * DAY_MS),
    };
    transaction.set(reference, { expiryByUserId, skippedIds: Object.keys(expiryByUserId) });
  });
}

export async function removeFromSkipLists(skippedId: string): Promise<void> {
  const { docs } = await getSkipLists()
    .where('skippedIds', 'array-contains', skippedId)
    .select()
    .get();
  const removal = {
    skippedIds: FieldValue.arrayRemove(skippedId),
    [`expiryByUserId.${skippedId}`]: FieldValue.delete(),
  };
  await Promise.all(docs.map((document) => document.ref.update(removal)));
}
