import { EMPTY_IDENTITY, type Identity } from '@carrel/common/entities/identity';
import { hasIdCheck } from '@carrel/common/entities/profile';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import { encodePhoto } from '../utils/encodePhoto';
import { getCollection, readDocument } from './database';
import { findProfile, getProfiles, UNVERIFIED } from './profiles';

const PHOTO_EDGE_PIXELS = 400;

export const getIdentities = () => getCollection<Identity>('identities');

export async function getIdentity(userId: string, transaction?: Transaction): Promise<Identity> {
  return (await readDocument(getIdentities().doc(userId), transaction)) ?? EMPTY_IDENTITY;
}

export async function setRealName(context: BackendContext, userId: string, realName: string) {
  await runTransactionWithEvents(context, async (transaction, recordEvent) => {
    const identity = await getIdentity(userId, transaction);
    const profile = await findProfile(userId, transaction);
    if (identity.realName === realName) return;
    transaction.update(getIdentities().doc(userId), { realName });
    if (!profile || !hasIdCheck(profile)) return;
    transaction.update(getProfiles().doc(userId), UNVERIFIED);
    recordEvent('verificationReset', { userId, resetAt: context.now });
  });
}

export async function setPhoto(userId: string, photoBase64: string | null): Promise<void> {
  const photoUrl = photoBase64 === null ? null : await encodePhoto(photoBase64, PHOTO_EDGE_PIXELS);
  await getIdentities().doc(userId).update({ photoUrl });
}
