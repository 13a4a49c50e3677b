import { ApiError } from '@carrel/common/api/endpoint';
import type { NewOpening } from '@carrel/common/api/openings';
import { addMilliseconds, DAY_MS } from '@carrel/common/duration';
import type { Profile } from '@carrel/common/entities/profile';
import type { GoalId } from '@carrel/common/goals';
import {
  isValidDeadline,
  isVerifiedProfessor,
  MAX_OPEN_OPENING_COUNT,
} from '@carrel/common/rules/openings';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { getCollection, readDocument, readQuery, runTransaction } from './database';
import { getGoalKeyTiers } from './goalKeys';

const RETENTION_AFTER_DEADLINE_MS = 90 * DAY_MS;

/** `openings/{id}`: server-only. */
export interface Opening {
  /** Starts with the deadline, so that ids sort by deadline with no composite index per goal key. */
  id: string;
  professorId: string;
  title: string;
  description: string;
  goals: GoalId[];
  /** Empty once the opening is closed, which removes it from the ranking's indexes. */
  goalKeys: Record<string, true>;
  questions: string[];
  seatCount: number;
  freeSeatCount: number;
  /** Stays `open` for a few minutes past `deadline`; `isOpeningOpen` checks both. */
  state: 'open' | 'closed';
  deadline: Date;
  /** When the undecided applicants are due a notice; null once all of them have one. */
  noticesDueAt: Date | null;
  createdAt: Date;
  expiresAt: Date;
}

export const getOpenings = () => getCollection<Opening>('openings');

export function findOpening(openingId: string, transaction?: Transaction) {
  return readDocument(getOpenings().doc(openingId), transaction);
}

/** Throws the same error whether the opening is missing or belongs to someone else. */
export async function getOwnOpening(userId: string, openingId: string, transaction?: Transaction) {
  const opening = await findOpening(openingId, transaction);
  if (opening?.professorId !== userId) throw new ApiError('not_found');
  return opening;
}

export function queryOpeningsOf(professorId: string) {
  return getOpenings().where('professorId', '==', professorId);
}

export function isOpeningOpen(opening: Opening, now: Date): boolean {
  return opening.state === 'open' && opening.deadline > now;
}

/** Index keys from five shared goals down to one, then a shared field. */
export function getFitKeyTiers(goals: GoalId[]): string[][] {
  return getGoalKeyTiers({ goals, expertise: [] }, [5, 4, 3, 2, 1]);
}

export function buildOpening(professorId: string, fields: NewOpening, now: Date): Opening {
  const deadline = new Date(fields.deadline);
  const goalKeys = getFitKeyTiers(fields.goals).flat();
  return {
    ...fields,
    id: `${fields.deadline}_${randomUUID()}`,
    professorId,
    goalKeys: Object.fromEntries(goalKeys.map((goalKey) => [goalKey, true])),
    freeSeatCount: fields.seatCount,
    state: 'open',
    deadline,
    noticesDueAt: deadline,
    createdAt: now,
    expiresAt: addMilliseconds(deadline, RETENTION_AFTER_DEADLINE_MS),
  };
}

export async function postOpening(professor: Profile, fields: NewOpening, now: Date) {
  if (!isVerifiedProfessor(professor)) throw new ApiError('forbidden');
  const opening = buildOpening(professor.userId, fields, now);
  if (!isValidDeadline(opening.deadline, now)) throw new ApiError('invalid_request');
  const openQuery = queryOpeningsOf(professor.userId).where('state', '==', 'open');
  await runTransaction(async (transaction) => {
    const others = await readQuery(openQuery, transaction);
    if (others.filter((other) => isOpeningOpen(other, now)).length >= MAX_OPEN_OPENING_COUNT)
      throw new ApiError('too_many_openings');
    transaction.create(getOpenings().doc(opening.id), opening);
  });
  return { openingId: opening.id };
}

export function buildOpeningClosure(now: Date) {
  return { state: 'closed', goalKeys: {}, noticesDueAt: now } satisfies Partial<Opening>;
}
