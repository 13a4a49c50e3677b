import type { UniversityMembersRequest } from '@carrel/common/api/map';
import { toPersonCard, type Profile } from '@carrel/common/entities/profile';
import { getMapAudience } from '@carrel/common/rules/mapVisibility';
import { canSee } from '@carrel/common/rules/visibility';
import { getBlockedIds } from './blocks';
import { readQuery } from './database';
import { getProfiles } from './profiles';

const PAGE_SIZE = 30;

/** The queries that together cover whom `viewer` may see, before `canSee` is applied. */
function listMemberQueries(viewer: Profile, role: UniversityMembersRequest['role'], now: Date) {
  const members = getProfiles()
    .where('universityId', '==', viewer.universityId)
    .where('status', '==', 'active')
    // The implicit order is by `adultFrom`, which would rank people by birth year.
    .orderBy('userId');
  const membersInRole = role === 'everyone' ? members : members.where('role', '==', role);
  const audience = getMapAudience(viewer, now);
  if (audience === 'adult') return [membersInRole.where('adultFrom', '<=', now)];

  // Age is self-declared, so listing a school's pupils requires an ID that a moderator has seen.
  const minorQueries =
    audience === 'verifiedMinor' ? [membersInRole.where('adultFrom', '>', now)] : [];
  if (role === 'student') return minorQueries;
  const verifiedAdults = members
    .where('role', 'in', role === 'everyone' ? ['mentor', 'professor'] : [role])
    .where('verificationMethod', '==', 'document');
  return [...minorQueries, verifiedAdults];
}

export async function listUniversityMembers(
  viewer: Profile,
  { role, afterUserId = '' }: UniversityMembersRequest,
  now: Date,
) {
  if (viewer.universityId === null) return { cards: [], hasMore: false };
  const blockedIds = await getBlockedIds(viewer.userId);
  // Room for the blocked people, the viewer, and one profile that shows there is another page.
  const limit = PAGE_SIZE + blockedIds.size + 2;
  const results = await Promise.all(
    listMemberQueries(viewer, role, now).map((query) =>
      readQuery(query.startAfter(afterUserId).limit(limit)),
    ),
  );
  const profiles = results
    .flat()
    .filter((profile) =>
      canSee(viewer, profile, { isBlocked: blockedIds.has(profile.userId), now }),
    )
    .sort((first, second) => (first.userId < second.userId ? -1 : 1));
  return {
    cards: profiles.slice(0, PAGE_SIZE).map(toPersonCard),
    hasMore: profiles.length > PAGE_SIZE,
  };
}
