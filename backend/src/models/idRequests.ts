import { ApiError } from '@carrel/common/api/endpoint';
import type { Rejection } from '@carrel/common/api/verification';
import { addMilliseconds, DAY_MS } from '@carrel/common/duration';
import type { Profile } from '@carrel/common/entities/profile';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import { encodePhoto } from '../utils/encodePhoto';
import { getCollection, readDocument, readQuery, runTransaction } from './database';
import { getIdentity } from './identities';
import { createSortKey } from './paging';
import { findProfile, getProfiles } from './profiles';

const ID_PHOTO_EDGE_PIXELS = 1280;
// A Firestore document holds at most 1 MiB.
const MAX_PHOTO_URL_LENGTH = 1_000_000;
const REVIEW_PERIOD_MS = 30 * DAY_MS;
const EXPIRY_BATCH_SIZE = 200;

/** `idRequests/{userId}`: the person's latest request for an ID review, until it is approved. */
interface IdRequest {
  userId: string;
  state: 'pending' | 'rejected';
  rejection: Rejection | null;
  createdAt: Date;
  /** When the photo is deleted if nobody has reviewed it; null after a rejection. */
  reviewDeadline: Date | null;
  sortKey: string;
}

export const getIdRequests = () => getCollection<IdRequest>('idRequests');

/** `idPhotos/{userId}` exists only while the request is pending. The queue never reads it. */
export const getIdPhotos = () => getCollection<{ photoUrl: string }>('idPhotos');

export function findIdRequest(userId: string, transaction?: Transaction) {
  return readDocument(getIdRequests().doc(userId), transaction);
}

export function isReviewOverdue({ reviewDeadline }: IdRequest, now: Date): boolean {
  return reviewDeadline !== null && reviewDeadline <= now;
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
      reviewDeadline: addMilliseconds(now, REVIEW_PERIOD_MS),
      sortKey: createSortKey(now, userId),
    });
    setUnverifiedState(transaction, profile, 'pending');
  });
}

async function deleteIdRequest(transaction: Transaction, userId: string): Promise<void> {
  const profile = await findProfile(userId, transaction);
  transaction.delete(getIdPhotos().doc(userId));
  transaction.delete(getIdRequests().doc(userId));
  if (profile) setUnverifiedState(transaction, profile, 'none');
}

export async function discardIdRequest(
  userId: string,
  shouldDiscard: (request: IdRequest) => boolean = () => true,
): Promise<void> {
  await runTransaction(async (transaction) => {
    const request = await findIdRequest(userId, transaction);
    if (request && shouldDiscard(request)) await deleteIdRequest(transaction, userId);
  });
}

export async function discardOverdueIdRequests(context: BackendContext): Promise<void> {
  const overdueRequests = await readQuery(
    getIdRequests().where('reviewDeadline', '<=', context.now).limit(EXPIRY_BATCH_SIZE),
  );
  for (const { userId } of overdueRequests) {
    await runTransactionWithEvents(context, async (transaction, recordEvent) => {
      const request = await findIdRequest(userId, transaction);
      if (!request || !isReviewOverdue(request, context.now)) return;
      await deleteIdRequest(transaction, userId);
      recordEvent('caseUpdated', { userId, kind: 'verificationExpired', causeId: userId });
    });
  }
}
