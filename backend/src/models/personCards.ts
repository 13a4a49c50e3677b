import { ApiError } from '@carrel/common/api/endpoint';
import { isOpenRequest } from '@carrel/common/entities/connection';
import { toPersonCard, type PersonCard, type Profile } from '@carrel/common/entities/profile';
import { canSee } from '@carrel/common/rules/visibility';
import { findUndecidedApplicantIds } from './applicantAnonymity';
import { isPairBlocked } from './blocks';
import { findConnectionBetween } from './connections';
import { findProfile } from './profiles';

export async function getPersonCard(
  viewer: Profile,
  userId: string,
  now: Date,
): Promise<PersonCard> {
  const [target, connection, isBlocked] = await Promise.all([
    findProfile(userId),
    findConnectionBetween(viewer.userId, userId),
    isPairBlocked(viewer.userId, userId),
  ]);
  if (target?.status !== 'active') throw new ApiError('person_unavailable');
  // A verified mentor cannot find a minor, but may read the card of one who made contact.
  const hasSentRequest =
    connection?.userA === userId &&
    isOpenRequest(connection, now) &&
    canSee(target, viewer, { isBlocked, now });
  if (connection?.state === 'active' || hasSentRequest) return toPersonCard(target);
  const applicantIds = await findUndecidedApplicantIds(viewer, [target]);
  if (!canSee(viewer, target, { isBlocked, now }) || applicantIds.has(userId))
    throw new ApiError('person_unavailable');
  return toPersonCard(target);
}
