import type { Profile } from '../entities/profile';
import { isAdult } from './age';
import { canSee, getAudiences, type VisibilitySubject } from './visibility';

export type MapAudience = 'adult' | 'verifiedMinor' | 'unverifiedMinor';

export function getMapAudience(viewer: VisibilitySubject, now: Date): MapAudience {
  if (isAdult(viewer, now)) return 'adult';
  const isVerifiedStudent = viewer.role === 'student' && viewer.verificationMethod === 'document';
  return isVerifiedStudent ? 'verifiedMinor' : 'unverifiedMinor';
}

/** Age is self-declared, so a minor's pin goes only to minors whose ID a moderator has seen. */
export function getPinAudiences(person: VisibilitySubject, now: Date): MapAudience[] {
  return getAudiences(person, now).flatMap((ageGroup): MapAudience[] => {
    if (ageGroup === 'adult') return ['adult'];
    return isAdult(person, now) ? ['verifiedMinor', 'unverifiedMinor'] : ['verifiedMinor'];
  });
}

export function isSharingLocation(profile: Pick<Profile, 'mapVisible' | 'status'>): boolean {
  return profile.mapVisible && profile.status === 'active';
}

/** `canSee`, narrowed for the map. After a reveal, a pin would locate a real identity. */
export function canSeePin(
  viewer: VisibilitySubject,
  target: VisibilitySubject & Pick<Profile, 'mapVisible'>,
  { isBlockedOrRevealed, now }: { isBlockedOrRevealed: boolean; now: Date },
): boolean {
  return (
    isSharingLocation(target) &&
    canSee(viewer, target, { isBlocked: isBlockedOrRevealed, now }) &&
    getPinAudiences(target, now).includes(getMapAudience(viewer, now))
  );
}
