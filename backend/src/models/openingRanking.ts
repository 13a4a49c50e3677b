import type { Page, PageCursor, RankingCursor } from '@carrel/common/api/openings';
import type { GoalId } from '@carrel/common/goals';
import { FieldPath } from 'firebase-admin/firestore';
import { readQuery } from './database';
import { getFitKeyTiers, getOpenings, type Opening } from './openings';

export const OPENING_PAGE_SIZE = 10;

/** No further query starts after this many reads, so a page reads at most 34 openings. */
const SCAN_READ_LIMIT = 25;

/** The goal keys that admit an opening to a tier; null admits every opening. */
type Tier = string[] | null;

function getTiers(goals: GoalId[]): Tier[] {
  return [...getFitKeyTiers(goals).filter((goalKeys) => goalKeys.length > 0), null];
}

function getBestTierIndex({ goalKeys }: Opening, tiers: Tier[]): number {
  return tiers.findIndex((tier) => tier === null || tier.some((key) => goalKeys.includes(key)));
}

function readTierBatch(tier: Tier | undefined, after: PageCursor | null, now: Date) {
  let query = getOpenings().where('state', '==', 'open');
  if (tier) query = query.where('goalKeys', 'array-contains-any', tier);
  const startKey = after && after.time > now.getTime() ? [new Date(after.time), after.id] : [now];
  return readQuery(
    query
      .orderBy('deadline')
      .orderBy(FieldPath.documentId())
      .startAfter(...startKey)
      .limit(OPENING_PAGE_SIZE),
  );
}

/**
 * Orders open openings by the number of goals shared with `goals`, then by a shared field, then by
 * deadline. A tier's query also returns the openings of better tiers, which are skipped.
 */
export async function readRankedPage(
  goals: GoalId[],
  cursor: RankingCursor | null,
  now: Date,
): Promise<Page<Opening, RankingCursor>> {
  const tiers = getTiers(goals);
  const items: Opening[] = [];
  let { tierIndex, after } = cursor ?? { tierIndex: 0, after: null };
  let readCount = 0;
  while (tierIndex < tiers.length && readCount < SCAN_READ_LIMIT) {
    const batch = await readTierBatch(tiers[tierIndex], after, now);
    readCount += Math.max(1, batch.length);
    for (const opening of batch) {
      after = { time: opening.deadline.getTime(), id: opening.id };
      if (getBestTierIndex(opening, tiers) === tierIndex) items.push(opening);
      if (items.length === OPENING_PAGE_SIZE) return { items, nextCursor: { tierIndex, after } };
    }
    if (batch.length < OPENING_PAGE_SIZE) {
      tierIndex++;
      after = null;
    }
  }
  return { items, nextCursor: tierIndex < tiers.length ? { tierIndex, after } : null };
}
