import { addMilliseconds, DAY_MS } from '../duration';
import type { Profile } from '../entities/profile';
import { INACTIVITY_LIMIT_DAYS } from '../limits';

export function hasFreeCapacity(profile: Profile): boolean {
  return profile.capacity === null || profile.activeConnectionCount < profile.capacity;
}

export function isAcceptingRequests(profile: Profile): boolean {
  return !profile.isPaused && hasFreeCapacity(profile);
}

export function getInactiveFrom(profile: Profile): Date {
  return addMilliseconds(profile.lastActiveAt, INACTIVITY_LIMIT_DAYS * DAY_MS);
}

export function isSuggestible(profile: Profile, now: Date): boolean {
  return isAcceptingRequests(profile) && getInactiveFrom(profile) > now;
}
