import type { MatchFilter } from '@carrel/common/api/matches';
import type { Profile } from '@carrel/common/entities/profile';
import { getAllGoals, getSharedGoals } from '@carrel/common/goals';
import { MAX_MATCH_COUNT } from '@carrel/common/limits';
import { getScoreBreakdown, getTotalScore } from '@carrel/common/rules/matchScore';
import { getAgeGroup } from '@carrel/common/rules/visibility';
import {
  getBucketId,
  toIndexEntry,
  type BucketQuery,
  type IndexEntry,
  type RoleGroup,
} from './goalIndex';
import { getGoalKeyTiers } from './goalKeys';

// Index entries to read per tier. Complementary roles score 20 more, so they get the larger share.
const PRIMARY_QUOTA = 80;
const SECONDARY_QUOTA = 20;
const DIRECTIONS = ['asc', 'desc'] as const;

interface CandidateSearch {
  viewer: Profile;
  filter: MatchFilter;
  excludedIds: Set<string>;
  now: Date;
  readBucket: (query: BucketQuery) => Promise<IndexEntry[]>;
}

/** Keeps paging past excluded people, so that exclusions never exhaust the sample. */
async function readEligibleEntries(
  { excludedIds, readBucket }: CandidateSearch,
  query: BucketQuery,
) {
  const eligibleEntries: IndexEntry[] = [];
  let pageQuery = query;
  while (eligibleEntries.length < query.limit) {
    const page = await readBucket(pageQuery);
    eligibleEntries.push(...page.filter(({ userId }) => !excludedIds.has(userId)));
    const lastEntry = page[pageQuery.limit - 1];
    if (!lastEntry) break;
    pageQuery = { ...query, afterSortKey: lastEntry.sortKey, limit: 2 * pageQuery.limit };
  }
  return eligibleEntries;
}

/** Reads outwards from the viewer's own sort key, so different viewers sample different people. */
async function sampleBuckets(
  search: CandidateSearch,
  goalKeys: string[],
  roleGroup: RoleGroup,
  quota: number,
) {
  const { viewer, now } = search;
  const queries = goalKeys.flatMap((goalKey) =>
    DIRECTIONS.map((direction) => ({
      bucketId: getBucketId(getAgeGroup(viewer, now), roleGroup, goalKey),
      direction,
      afterSortKey: toIndexEntry(viewer).sortKey,
      limit: Math.max(1, Math.floor(quota / (goalKeys.length * DIRECTIONS.length))),
    })),
  );
  return (await Promise.all(queries.map((query) => readEligibleEntries(search, query)))).flat();
}

function getRoleQuotas({ viewer, filter }: CandidateSearch): [RoleGroup, number][] {
  if (filter !== 'everyone') return [[filter, PRIMARY_QUOTA]];
  return [
    [viewer.role === 'student' ? 'adviser' : 'student', PRIMARY_QUOTA],
    [viewer.role === 'student' ? 'student' : 'adviser', SECONDARY_QUOTA],
  ];
}

/** The score formula, with the overlap of goals in place of the embeddings' similarity. */
function estimateScore(viewer: Profile, entry: IndexEntry): number {
  const overlap =
    getSharedGoals(viewer, entry).length /
    Math.sqrt(getAllGoals(viewer).length * getAllGoals(entry).length);
  return getTotalScore(getScoreBreakdown(viewer, entry, overlap));
}

/** Returns a bounded sample of user ids, the most promising first. */
export async function findCandidateIds(search: CandidateSearch): Promise<string[]> {
  const estimatesByUserId = new Map<string, number>();
  for (const goalKeys of getGoalKeyTiers(search.viewer)) {
    const samples = await Promise.all(
      getRoleQuotas(search).map(([roleGroup, quota]) =>
        sampleBuckets(search, goalKeys, roleGroup, quota),
      ),
    );
    for (const entry of samples.flat())
      estimatesByUserId.set(entry.userId, estimateScore(search.viewer, entry));
    if (estimatesByUserId.size >= 2 * MAX_MATCH_COUNT) break;
  }
  return [...estimatesByUserId]
    .sort(([, first], [, second]) => second - first)
    .map(([userId]) => userId);
}
