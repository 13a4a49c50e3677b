import type { Profile } from '@carrel/common/entities/profile';
import type { MemberRole } from '@carrel/common/entities/user';
import { isSuggestible } from '@carrel/common/rules/availability';
import { getAudiences, type AgeGroup } from '@carrel/common/rules/visibility';
import { getGoalKeyTiers } from './goalKeys';

/** `adviser` covers mentors and professors, so that one query finds both. */
export type RoleGroup = MemberRole | 'adviser';

/** A bucket is the people of one role group who have one goal key and suit one age group. */
export function getBucketId(audience: AgeGroup, roleGroup: RoleGroup, goalKey: string): string {
  return `${audience}_${roleGroup}_${goalKey}`;
}

/** Orders a bucket by language, then university, so that similar people are adjacent. */
export function getSortKey({ language, universityId, userId }: Profile): string {
  return `${language} ${universityId ?? ''} ${userId}`;
}

function getBucketIds(profile: Profile, now: Date): string[] {
  if (!isSuggestible(profile, now)) return [];
  const goalKeys = getGoalKeyTiers(profile).flat();
  const roleGroups: RoleGroup[] =
    profile.role === 'student' ? ['student'] : [profile.role, 'adviser'];
  return getAudiences(profile, now).flatMap((audience) =>
    roleGroups.flatMap((roleGroup) =>
      goalKeys.map((goalKey) => getBucketId(audience, roleGroup, goalKey)),
    ),
  );
}

export function getSortKeysByBucketId(profile: Profile, now: Date): Record<string, string> {
  const sortKey = getSortKey(profile);
  return Object.fromEntries(getBucketIds(profile, now).map((bucketId) => [bucketId, sortKey]));
}
