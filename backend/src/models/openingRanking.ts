import type { Page } from '@carrel/common/api/endpoint';
import type { RankingCursor } from '@carrel/common/api/openings';
import type { GoalId } from '@carrel/common/goals';
import { FieldPath, Filter } from 'firebase-admin/firestore';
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
  return tiers.findIndex((tier) => tier === null || tier.some((key) => goalKeys[key]));
}

function queryTier(tier: Tier | undefined) {
  if (!tier) return getOpenings().where('state', '==', 'open');
  const filters = tier.map((key) => Filter.where(new FieldPath('goalKeys', key), '==', true));
  return getOpenings().where(Filter.or(...filters));
}

function readTierBatch(tier: Tier | undefined, afterId: string | null, now: Date) {
  const minUnexpiredId = String(now.getTime() + 1);
  return readQuery(
    queryTier(tier)
      .orderBy(FieldPath.documentId())
      .startAfter(afterId && afterId > minUnexpiredId ? afterId : minUnexpiredId)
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
  let { tierIndex, afterId } = cursor ?? { tierIndex: 0, afterId: null };
  let readCount = 0;
  while (tierIndex < tiers.length && readCount < SCAN_READ_LIMIT) {
    const batch = await readTierBatch(tiers[tierIndex], afterId, now);
    readCount += Math.max(1, batch.length);
    for (const opening of batch) {
      afterId = opening.id;
      if (getBestTierIndex(opening, tiers) === tierIndex) items.push(opening);
      if (items.length === OPENING_PAGE_SIZE) return { items, nextCursor: { tierIndex, afterId } };
    }
    if (batch.length < OPENING_PAGE_SIZE) {
      tierIndex++;
      afterId = null;
    }
  }
  return { items, nextCursor: tierIndex < tiers.length ? { tierIndex, afterId } : null };
}
