import { ApiError } from '@carrel/common/api/endpoint';
import type { ApplicationState } from '@carrel/common/api/openings';
import { getConnectionId } from '@carrel/common/entities/connection';
import type { Profile } from '@carrel/common/entities/profile';
import { isAcceptingRequests } from '@carrel/common/rules/availability';
import { isVerifiedProfessor } from '@carrel/common/rules/openings';
import type { Transaction } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import type { BackendContext } from '../context';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import {
  activateRequest,
  buildRequest,
  readContactPair,
  type ContactPair,
} from './connectionRequests';
import { getCollection, readDocument } from './database';
import { getStoredMatchScore } from './goalVectors';
import {
  buildOpeningClosure,
  findOpening,
  getOpenings,
  getOwnOpening,
  isOpeningOpen,
  type Opening,
} from './openings';

export interface ApplicationKey {
  openingId: string;
  studentId: string;
}

/** `applications/{applicationId}`: server-only. */
export interface Application extends ApplicationKey {
  professorId: string;
  /** One per question of the opening, in the same order. */
  answers: string[];
  state: ApplicationState;
  createdAt: Date;
  expiresAt: Date;
}

export const getApplications = () => getCollection<Application>('applications');

/** The professor receives this id, also in page cursors, so it must not contain `studentId`. */
export function getApplicationId({ openingId, studentId }: ApplicationKey): string {
  return createHash('sha256').update(`${openingId}_${studentId}`).digest('hex');
}

export function getApplicationReference(key: ApplicationKey) {
  return getApplications().doc(getApplicationId(key));
}

/** Throws the same error whether the application is missing or went to someone else. */
export async function getReceivedApplication(professorId: string, applicationId: string) {
  const application = await readDocument(getApplications().doc(applicationId));
  if (application?.professorId !== professorId) throw new ApiError('not_found');
  return application;
}

export function findApplication(key: ApplicationKey, transaction?: Transaction) {
  return readDocument(getApplicationReference(key), transaction);
}

export function queryApplicationsBy(studentId: string) {
  return getApplications().where('studentId', '==', studentId);
}

export function queryApplicationsTo(openingId: string, state: ApplicationState) {
  return getApplications().where('openingId', '==', openingId).where('state', '==', state);
}

export function buildApplication(
  { id: openingId, professorId, expiresAt }: Opening,
  fields: Pick<Application, 'studentId' | 'answers' | 'createdAt'>,
): Application {
  return { ...fields, openingId, professorId, state: 'pending', expiresAt };
}

export function buildApplicantNotice(
  { openingId, studentId: userId }: ApplicationKey,
  kind: 'applicationAccepted' | 'applicationClosed',
) {
  return { userId, kind, causeId: openingId, openingId };
}

/** Reads the opening without writing it, so that simultaneous applicants do not contend. */
export async function submitApplication(
  context: BackendContext,
  { userId: studentId, role }: Profile,
  { openingId, answers }: Pick<Application, 'openingId' | 'answers'>,
): Promise<void> {
  if (role !== 'student') throw new ApiError('forbidden');
  const { now } = context;
  await runTransactionWithEvents(context, async (transaction, recordEvent) => {
    const opening = await findOpening(openingId, transaction);
    if (!opening) throw new ApiError('not_found');
    const { recipient: professor } = await readContactPair(transaction, {
      requesterId: studentId,
      recipientId: opening.professorId,
      now,
    });
    if (!isOpeningOpen(opening, now)) throw new ApiError('opening_closed');
    if (answers.length !== opening.questions.length) throw new ApiError('invalid_request');
    const previous = await findApplication({ openingId, studentId }, transaction);
    if (previous?.state === 'pending' || previous?.state === 'accepted') return;
    // A second application would overwrite answers that a report needs as evidence.
    if (previous) throw new ApiError('request_closed');
    if (!isVerifiedProfessor(professor) || !isAcceptingRequests(professor))
      throw new ApiError('person_unavailable');
    const application = buildApplication(opening, { studentId, answers, createdAt: now });
    transaction.create(getApplicationReference(application), application);
    recordEvent('caseUpdated', {
      userId: opening.professorId,
      kind: 'applicationReceived',
      causeId: openingId,
      openingId,
    });
  });
}

/** Returns the new connection, or null if the pair is connected already. */
async function connectPair(transaction: Transaction, pair: ContactPair, now: Date) {
  if (pair.connection?.state === 'active') return null;
  const matchScore = await getStoredMatchScore(pair.requester, pair.recipient);
  return activateRequest(transaction, pair, buildRequest(pair, { matchScore, note: '', now }), now);
}

/** Takes a seat and opens the connection in one transaction. The last seat closes the opening. */
export async function acceptApplication(
  context: BackendContext,
  professorId: string,
  key: ApplicationKey,
): Promise<{ connectionId: string; isLastSeat: boolean }> {
  const { now } = context;
  const connectionId = getConnectionId(professorId, key.studentId);
  return runTransactionWithEvents(context, async (transaction, recordEvent) => {
    const opening = await getOwnOpening(professorId, key.openingId, transaction);
    const application = await findApplication(key, transaction);
    if (application?.state === 'accepted') return { connectionId, isLastSeat: false };
    if (!isOpeningOpen(opening, now)) throw new ApiError('opening_closed');
    if (application?.state !== 'pending') throw new ApiError('request_closed');
    const pair = await readContactPair(transaction, {
      requesterId: key.studentId,
      recipientId: professorId,
      now,
    });
    if (!isVerifiedProfessor(pair.recipient)) throw new ApiError('forbidden');

    const connection = await connectPair(transaction, pair, now);
    const isLastSeat = opening.freeSeatCount === 1;
    transaction.update(getApplicationReference(key), { state: 'accepted' });
    transaction.update(getOpenings().doc(opening.id), {
      freeSeatCount: opening.freeSeatCount - 1,
      ...(isLastSeat ? buildOpeningClosure(now) : {}),
    });
    recordEvent('caseUpdated', buildApplicantNotice(key, 'applicationAccepted'));
    if (connection) recordEvent('connectionAccepted', { connection });
    return { connectionId, isLastSeat };
  });
}
