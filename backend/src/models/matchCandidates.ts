import type { MatchFilter } from '@carrel/common/api/matches';
import type { Profile } from '@carrel/common/entities/profile';
import type { MemberRole } from '@carrel/common/entities/user';
import { getAllGoals } from '@carrel/common/goals';
import type { Language } from '@carrel/common/languages';
import { getGoalKeyTiers } from './goalKeys';
import type { GoalVector } from './goalVectors';

// Firestore allows 30 disjunctions per query, and a query can list two roles.
const MAX_KEYS_PER_QUERY = 15;
const PREFERRED_QUOTA = 40;
const SECONDARY_QUOTA = 10;
const UNIVERSITY_QUOTA = 15;

export const CANDIDATE_FIELDS = [
  'userId',
  'role',
  'universityId',
  'language',
  'embedding',
] as const;

export type Candidate = Pick<GoalVector, (typeof CANDIDATE_FIELDS)[number]>;

export interface CandidateQuery {
  roles: MemberRole[];
  goalKeys: string[];
  language?: Language;
  universityId?: string;
  limit: number;
}

type RunQuery = (query: CandidateQuery) => Promise<Candidate[]>;

function removeDuplicates(candidates: Candidate[]): Candidate[] {
  return [...new Map(candidates.map((candidate) => [candidate.userId, candidate])).values()];
}

/** Queries ever looser goal overlaps until `query.limit` candidates are found. */
async function collectByOverlap(
  viewer: Profile,
  query: Omit<CandidateQuery, 'goalKeys'>,
  runQuery: RunQuery,
) {
  let candidates: Candidate[] = [];
  for (const keys of getGoalKeyTiers(viewer)) {
    if (keys.length === 0) continue;
    const tierCandidates = await runQuery({
      ...query,
      goalKeys: keys.slice(0, MAX_KEYS_PER_QUERY),
    });
    candidates = removeDuplicates([...candidates, ...tierCandidates]);
    // Half a quota of closer matches already outranks what the next tier would add.
    if (candidates.length >= Math.max(query.limit / 2, SECONDARY_QUOTA)) break;
  }
  return candidates;
}

async function collectForRoles(
  viewer: Profile,
  roles: MemberRole[],
  quota: number,
  runQuery: RunQuery,
) {
  const { language, universityId } = viewer;
  const groups = await Promise.all([
    collectByOverlap(viewer, { roles, language, limit: quota }, runQuery),
    collectByOverlap(viewer, { roles, limit: Math.max(quota / 2, SECONDARY_QUOTA) }, runQuery),
    universityId
      ? runQuery({ roles, universityId, goalKeys: getAllGoals(viewer), limit: UNIVERSITY_QUOTA })
      : [],
  ]);
  return groups.flat();
}

/** A bounded sample that follows each term of the score: goals, role, university and language. */
export async function collectCandidates(viewer: Profile, filter: MatchFilter, runQuery: RunQuery) {
  if (filter !== 'everyone') {
    return removeDuplicates(await collectForRoles(viewer, [filter], PREFERRED_QUOTA, runQuery));
  }
  const isStudent = viewer.role === 'student';
  const groups = await Promise.all([
    collectForRoles(viewer, ['student'], isStudent ? SECONDARY_QUOTA : PREFERRED_QUOTA, runQuery),
    collectForRoles(
      viewer,
      ['mentor', 'professor'],
      isStudent ? PREFERRED_QUOTA : SECONDARY_QUOTA,
      runQuery,
    ),
  ]);
  return removeDuplicates(groups.flat());
}
