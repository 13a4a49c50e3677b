import type { Profile } from '../entities/profile';
import { isAdult } from './age';

export type AgeGroup = 'minor' | 'adult';

export type VisibilitySubject = Pick<
  Profile,
  'userId' | 'role' | 'status' | 'adultFrom' | 'verificationMethod'
>;

export function getAgeGroup(person: { adultFrom: Date }, now: Date): AgeGroup {
  return isAdult(person, now) ? 'adult' : 'minor';
}

/** The age groups that may see `person`. Indexes store this; `canSee` is authoritative. */
export function getAudiences(person: VisibilitySubject, now: Date): AgeGroup[] {
  if (person.status !== 'active') return [];
  if (!isAdult(person, now)) return ['minor'];
  const hasVerifiedRole = person.role !== 'student' && person.verificationMethod === 'document';
  return hasVerifiedRole ? ['adult', 'minor'] : ['adult'];
}

/** Decides whether `viewer` may find `target` or start contact. It is not symmetric. */
export function canSee(
  viewer: VisibilitySubject,
  target: VisibilitySubject,
  { isBlocked, now }: { isBlocked: boolean; now: Date },
): boolean {
  if (isBlocked || viewer.status !== 'active' || viewer.userId === target.userId) return false;
  return getAudiences(target, now).includes(getAgeGroup(viewer, now));
}
