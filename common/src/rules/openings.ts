import { addMilliseconds, DAY_MS } from '../duration';
import type { Profile } from '../entities/profile';

export const MAX_OPENING_TITLE_LENGTH = 100;
export const MAX_OPENING_DESCRIPTION_LENGTH = 1500;
export const MAX_OPENING_QUESTION_COUNT = 3;
export const MAX_OPENING_QUESTION_LENGTH = 200;
export const MAX_APPLICATION_ANSWER_LENGTH = 600;
export const MAX_SEAT_COUNT = 50;
export const MAX_OPEN_OPENING_COUNT = 10;

const MAX_DEADLINE_DELAY_MS = 367 * DAY_MS;

/** A university address proves no role, so only a moderator's review counts. */
export function isVerifiedProfessor(person: Pick<Profile, 'role' | 'verificationMethod'>): boolean {
  return person.role === 'professor' && person.verificationMethod === 'document';
}

/** From `now` until the end of the same day next year. */
export function isValidDeadline(deadline: Date, now: Date): boolean {
  return deadline > now && deadline <= addMilliseconds(now, MAX_DEADLINE_DELAY_MS);
}
