import { toPersona, type Persona } from '@carrel/common/entities/connection';
import type { Party } from '@carrel/common/entities/moderation';
import type { Profile } from '@carrel/common/entities/profile';
import { isAdult } from '@carrel/common/rules/age';
import { findProfiles } from './profiles';

export function toParty(profile: Profile, now: Date): Party {
  return { role: profile.role, isMinor: !isAdult(profile, now) };
}

/** Reads the profiles at once. The lookup returns null for anyone who has requested deletion. */
export async function loadPersonaLookup(userIds: (string | null)[]) {
  const profiles = await findProfiles([...new Set(userIds.filter((userId) => userId !== null))]);
  return (userId: string | null): Persona | null => {
    const profile = profiles.find((candidate) => candidate.userId === userId);
    return profile && profile.status !== 'deleting' ? toPersona(profile) : null;
  };
}
