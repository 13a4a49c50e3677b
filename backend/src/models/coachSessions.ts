import { ApiError } from '@carrel/common/api/endpoint';
import type { CoachSession } from '@carrel/common/entities/coachSession';
import type { Profile } from '@carrel/common/entities/profile';
import { getAllGoals } from '@carrel/common/goals';
import { isAdult } from '@carrel/common/rules/age';
import type { Transaction } from 'firebase-admin/firestore';
import type { CoachProfile } from '../ai/model';
import type { BackendContext } from '../context';
import { getCollection, readDocument } from './database';

export const getCoachSessions = () => getCollection<CoachSession>('coachSessions');

export function toCoachProfile(profile: Profile, now: Date): CoachProfile {
  const { language, role } = profile;
  return { language, role, isMinor: !isAdult(profile, now), goals: getAllGoals(profile) };
}

/** The fields that every kind of new session has in common. */
export function buildSessionFields({ model, now }: BackendContext, userId: string, id: string) {
  return { id, userId, score: null, modelLabel: model.label, createdAt: now };
}

/** Returns undefined for a missing session, and throws `not_found` for another person's. */
export async function findOwnSession(userId: string, sessionId: string, transaction?: Transaction) {
  const session = await readDocument(getCoachSessions().doc(sessionId), transaction);
  if (session && session.userId !== userId) throw new ApiError('not_found');
  return session;
}

export async function deleteCoachSession(userId: string, sessionId: string): Promise<void> {
  if (!(await findOwnSession(userId, sessionId))) throw new ApiError('not_found');
  await getCoachSessions().doc(sessionId).delete();
}
