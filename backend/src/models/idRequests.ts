import { ApiError } from '@carrel/common/api/endpoint';
import type { Rejection } from '@carrel/common/api/verification';
import type { Profile } from '@carrel/common/entities/profile';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { encodePhoto } from '../utils/encodePhoto';
import { getCollection, readDocument, runTransaction } from './database';
import { getIdentity } from './identities';
import { createSortKey } from './paging';
import { findProfile, getProfiles } from './profiles';

const ID_PHOTO_EDGE_PIXELS = 1280;
// A Firestore document holds at most 1 MiB.
const MAX_PHOTO_URL_LENGTH = 1_000_000;

/** `idRequests/{userId}`: the person's latest request for an ID review, until it is approved. */
interface IdRequest {
  userId: string;
  state: 'pending' | 'rejected';
  rejection: Rejection | null;
  createdAt: Date;
  sortKey: string;
}

export const getIdRequests = () => getCollection<IdRequest>('idRequests');

/** `idPhotos/{userId}` exists only while the request is pending. The queue never reads it. */
export const getIdPhotos = () => getCollection<{ photoUrl: string }>('idPhotos');

export function findIdRequest(userId: string) {
  return readDocument(getIdRequests().doc(userId));
}

/** A verified person stays verified, whatever becomes of a later request. */
export function setUnverifiedState(
  transaction: Transaction,
  profile: Profile,
  verification: 'none' | 'pending' | 'rejected',
): void {
  if (profile.verification === 'verified') return;
  transaction.update(getProfiles().doc(profile.userId), { verification });
}

export async function submitIdPhoto({ now }: BackendContext, userId: string, photoBase64: string) {
  if ((await getIdentity(userId)).realName === '') throw new ApiError('real_name_required');
  const photoUrl = await encodePhoto(photoBase64, ID_PHOTO_EDGE_PIXELS);
  if (photoUrl.length > MAX_PHOTO_URL_LENGTH) throw new ApiError('image_invalid');
  await runTransaction(async (transaction) => {
    const profile = await findProfile(userId, transaction);
    if (profile?.status !== 'active') throw new ApiError('forbidden');
    transaction.set(getIdPhotos().doc(userId), { photoUrl });
    transaction.set(getIdRequests().doc(userId), {
      userId,
      state: 'pending',
      rejection: null,
      createdAt: now,
      sortKey: createSortKey(now, userId),
    });
    setUnverifiedState(transaction, profile, 'pending');
  });
}

export async function discardIdRequest(userId: string): Promise<void> {
  await runTransaction(async (transaction) => {
    if (!(await readDocument(getIdRequests().doc(userId), transaction))) return;
    const profile = await findProfile(userId, transaction);
    transaction.delete(getIdPhotos().doc(userId));
    transaction.delete(getIdRequests().doc(userId));
    if (profile) setUnverifiedState(transaction, profile, 'none');
  });
}
