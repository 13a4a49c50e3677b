import { ApiError } from '@carrel/common/api/endpoint';
import { getPartnerId } from '@carrel/common/entities/connection';
import type { Profile } from '@carrel/common/entities/profile';
import { findEligibilityError } from '@carrel/common/rules/meetups';
import type { Transaction } from 'firebase-admin/firestore';
import { getOwnConnection } from './connections';
import { findProfile } from './profiles';

/** Throws unless `member` and their partner in `connectionId` may meet at each of `times`. */
export async function getEligiblePair(
  member: Profile,
  connectionId: string,
  times: Date[],
  transaction?: Transaction,
) {
  const connection = await getOwnConnection(member.userId, connectionId, transaction);
  // A profile changes with every XP award, so it is read outside the transaction.
  const partner = await findProfile(getPartnerId(connection, member.userId));
  if (partner?.status !== 'active') throw new ApiError('connection_inactive');
  for (const time of times) {
    const errorCode = findEligibilityError(connection, member, partner, time);
    if (errorCode) throw new ApiError(errorCode);
  }
  return { connection, partner };
}
