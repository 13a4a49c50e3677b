import type { Profile } from '@carrel/common/entities/profile';
import type { MemberRole } from '@carrel/common/entities/user';
import { isSuggestible } from '@carrel/common/rules/availability';
import { getAudiences, type AgeGroup } from '@carrel/common/rules/visibility';
import { getCollection, readQuery } from './database';
import { getGoalKeyTiers } from './goalKeys';

/** `adviser` covers mentors and professors, so that one query finds both. */
export type RoleGroup = MemberRole | 'adviser';

/**
 * `goalIndex/buckets/{bucketId}/{userId}`. A bucket lists the people of one role group who have
 * one goal key and may be suggested to one age group.
 */
export interface IndexEntry extends Pick<
  Profile,
  'userId' | 'role' | 'universityId' | 'language' | 'goals' | 'expertise'
> {
  /** Orders a bucket by language, then university, so that similar people are adjacent. */
  sortKey: string;
}

export interface BucketQuery {
  bucketId: string;
  direction: 'asc' | 'desc';
  afterSortKey: string;
  limit: number;
}

export const getBucket = (bucketId: string) =>
  getCollection<IndexEntry>(`goalIndex/buckets/${bucketId}`);

export function getBucketId(audience: AgeGroup, roleGroup: RoleGroup, goalKey: string): string {
  return `${audience}_${roleGroup}_${goalKey}`;
}

export function getBucketIds(profile: Profile, now: Date): string[] {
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

export function toIndexEntry({
  userId,
  role,
  universityId,
  language,
  goals,
  expertise,
}: Profile): IndexEntry {
  return {
    userId,
    role,
    universityId,
    language,
    goals,
    expertise,
    sortKey: `${language} ${universityId ?? ''} ${userId}`,
  };
}

export function readBucket({ bucketId, direction, afterSortKey, limit }: BucketQuery) {
  return readQuery(
    getBucket(bucketId).orderBy('sortKey', direction).startAfter(afterSortKey).limit(limit),
  );
}
