import { ApiError } from '@carrel/common/api/endpoint';
import type { IdDecision, IdReview } from '@carrel/common/api/moderation';
import type { Profile } from '@carrel/common/entities/profile';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import { areSecretsEqual, createKeyedHash } from '../utils/keyedHash';
import { addAuditEntry, getDecisionHistory } from './auditLog';
import { enforceBan, recordBan } from './bans';
import { loadPersonaLookup, toParty } from './caseParties';
import { readDocument, runTransaction } from './database';
import { getIdentity } from './identities';
import {
  findIdRequest,
  getIdPhotos,
  getIdRequests,
  isReviewOverdue,
  setUnverifiedState,
} from './idRequests';
import { readPage } from './paging';
import { findProfile, getProfiles } from './profiles';
import { findUser } from './users';

interface ReviewAccess {
  moderatorId: string;
  userId: string;
}

type ReviewRuling = ReviewAccess & { reviewToken: string; decision: IdDecision };

export async function listPendingIdReviews(moderatorId: string, cursor: string | null) {
  const { items, nextCursor } = await readPage(
    getIdRequests().where('state', '==', 'pending').orderBy('sortKey'),
    cursor,
    (request) => request.userId !== moderatorId,
  );
  const getPersona = await loadPersonaLookup(items.map((request) => request.userId));
  return {
    items: items.map(({ userId, createdAt }) => ({
      userId,
      persona: getPersona(userId),
      createdAt: createdAt.getTime(),
    })),
    nextCursor,
  };
}

/** The photo and the current details, with a token that changes when any of them does. */
async function readReview(
  { settings, now }: BackendContext,
  transaction: Transaction,
  { moderatorId, userId }: ReviewAccess,
) {
  const [request, photo, user, profile, { realName }] = await Promise.all([
    findIdRequest(userId, transaction),
    readDocument(getIdPhotos().doc(userId), transaction),
    findUser(userId, transaction),
    findProfile(userId, transaction),
    getIdentity(userId, transaction),
  ]);
  if (!photo || !user || profile?.status !== 'active' || userId === moderatorId)
    throw new ApiError('not_found');
  if (!request || isReviewOverdue(request, now)) throw new ApiError('not_found');
  const { photoUrl } = photo;
  const details = {
    ...toParty(profile, now),
    realName,
    birthYear: user.birthYear,
    universityName: profile.universityName,
  };
  const content = JSON.stringify({ moderatorId, userId, details, photoUrl });
  const reviewToken = createKeyedHash(settings, 'idReview', content);
  return { profile, review: { details, photoUrl, reviewToken } };
}

export async function openIdReview(
  context: BackendContext,
  access: ReviewAccess,
): Promise<IdReview> {
  const { moderatorId, userId: subjectId } = access;
  const history = await getDecisionHistory(subjectId);
  return runTransaction(async (transaction) => {
    const { review } = await readReview(context, transaction, access);
    addAuditEntry(transaction, { action: 'viewId', moderatorId, subjectId }, context.now);
    return { ...review, history };
  });
}

async function recordDecision(
  context: BackendContext,
  transaction: Transaction,
  profile: Profile,
  { moderatorId, userId, decision }: ReviewRuling,
): Promise<void> {
  const auditEntry = { action: decision.action, moderatorId, subjectId: userId };
  switch (decision.action) {
    case 'approve':
      transaction.delete(getIdRequests().doc(userId));
      transaction.update(getProfiles().doc(userId), {
        verification: 'verified',
        verificationMethod: 'document',
      });
      return addAuditEntry(transaction, auditEntry, context.now);
    case 'reject':
      transaction.update(getIdRequests().doc(userId), {
        state: 'rejected',
        reviewDeadline: null,
        rejection: { reason: decision.reason, note: decision.note },
      });
      setUnverifiedState(transaction, profile, 'rejected');
      return addAuditEntry(transaction, { ...auditEntry, note: decision.note }, context.now);
    case 'ban':
      await recordBan(context, transaction, userId, decision);
      transaction.delete(getIdRequests().doc(userId));
      setUnverifiedState(transaction, profile, 'none');
      return addAuditEntry(transaction, { ...auditEntry, ...decision }, context.now);
  }
}

export async function decideIdReview(context: BackendContext, ruling: ReviewRuling): Promise<void> {
  const { userId, reviewToken, decision } = ruling;
  await runTransactionWithEvents(context, async (transaction, recordEvent) => {
    const { profile, review } = await readReview(context, transaction, ruling);
    if (!areSecretsEqual(reviewToken, review.reviewToken)) throw new ApiError('review_outdated');
    await recordDecision(context, transaction, profile, ruling);
    transaction.delete(getIdPhotos().doc(userId));
    if (decision.action === 'ban') return;
    const kind = decision.action === 'approve' ? 'verificationApproved' : 'verificationRejected';
    recordEvent('caseUpdated', { userId, kind, causeId: userId });
  });
  if (decision.action === 'ban') await enforceBan(context, userId);
}
