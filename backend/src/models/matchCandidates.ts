import type { MatchFilter } from '@carrel/common/api/matches';
import type { Profile } from '@carrel/common/entities/profile';
import { MAX_MATCH_COUNT } from '@carrel/common/limits';
import { getAgeGroup } from '@carrel/common/rules/visibility';
import { getBucketId, getSortKey, type RoleGroup } from './goalIndex';
import { getGoalKeyTiers } from './goalKeys';
import type { BucketQuery, GoalVector } from './goalVectors';

// Vectors to read per tier. Complementary roles score 20 more, so they get the larger share.
const PRIMARY_QUOTA = 80;
const SECONDARY_QUOTA = 20;
const DIRECTIONS = ['asc', 'desc'] as const;

interface CandidateSearch {
  viewer: Profile;
  filter: MatchFilter;
  excludedIds: Set<string>;
  now: Date;
  readBucket: (query: BucketQuery) => Promise<GoalVector[]>;
}

/** Keeps paging past excluded people, so that exclusions never exhaust the sample. */
async function readEligibleVectors(
  { excludedIds, readBucket }: CandidateSearch,
  query: BucketQuery,
) {
  const eligibleVectors: GoalVector[] = [];
  let pageQuery = query;
  while (eligibleVectors.length < query.limit) {
    const page = await readBucket(pageQuery);
    eligibleVectors.push(...page.filter(({ traits }) => !excludedIds.has(traits.userId)));
    const lastSortKey = page[pageQuery.limit - 1]?.sortKeysByBucketId[query.bucketId];
    if (!lastSortKey) break;
    pageQuery = { ...query, afterSortKey: lastSortKey, limit: 2 * pageQuery.limit };
  }
  return eligibleVectors;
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
      afterSortKey: getSortKey(viewer),
      limit: Math.max(1, Math.floor(quota / (goalKeys.length * DIRECTIONS.length))),
    })),
  );
  return (await Promise.all(queries.map((query) => readEligibleVectors(search, query)))).flat();
}

function getRoleQuotas({ viewer, filter }: CandidateSearch): [RoleGroup, number][] {
  if (filter !== 'everyone') return [[filter, PRIMARY_QUOTA]];
  return [
    [viewer.role === 'student' ? 'adviser' : 'student', PRIMARY_QUOTA],
    [viewer.role === 'student' ? 'student' : 'adviser', SECONDARY_QUOTA],
  ];
}

/** Returns a bounded sample of the people whose goals overlap most with the viewer's. */
export async function findCandidates(search: CandidateSearch): Promise<GoalVector[]> {
  const vectorsByUserId = new Map<string, GoalVector>();
  for (const goalKeys of getGoalKeyTiers(search.viewer)) {
    const samples = await Promise.all(
      getRoleQuotas(search).map(([roleGroup, quota]) =>
        sampleBuckets(search, goalKeys, roleGroup, quota),
      ),
    );
    for (const vector of samples.flat()) vectorsByUserId.set(vector.traits.userId, vector);
    if (vectorsByUserId.size >= 2 * MAX_MATCH_COUNT) break;
  }
  return [...vectorsByUserId.values()];
}
