import { ApiError } from '@carrel/common/api/endpoint';
import type { MentoringSettings } from '@carrel/common/api/profiles';
import type { Profile } from '@carrel/common/entities/profile';
import { isSchoolAge } from '@carrel/common/rules/age';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import { getCollection, readDocument, readDocuments } from './database';
import { findUniversity } from './universities';

export const UNVERIFIED = { verification: 'none', verificationMethod: null } as const;

export const getProfiles = () => getCollection<Profile>('profiles');

export function findProfile(userId: string, transaction?: Transaction) {
  return readDocument(getProfiles().doc(userId), transaction);
}

export function findProfiles(userIds: string[]): Promise<Profile[]> {
  return readDocuments(userIds.map((userId) => getProfiles().doc(userId)));
}

export async function updateProfile(userId: string, changes: Partial<Profile>): Promise<void> {
  await getProfiles().doc(userId).update(changes);
}

/** Only mentors ("not affiliated") and pupils ("still at school") may have no university. */
export async function resolveAffiliation(
  person: Pick<Profile, 'role' | 'adultFrom'>,
  universityId: string | null,
  now: Date,
): Promise<Pick<Profile, 'universityId' | 'universityName'>> {
  if (universityId === null && (person.role === 'mentor' || isSchoolAge(person, now))) {
    return { universityId: null, universityName: null };
  }
  const university = universityId === null ? undefined : await findUniversity(universityId);
  if (!university) throw new ApiError('university_required');
  return { universityId: university.id, universityName: university.name };
}

export async function setUniversity(
  context: BackendContext,
  profile: Profile,
  universityId: string | null,
) {
  if (universityId === profile.universityId) return;
  const affiliation = await resolveAffiliation(profile, universityId, context.now);
  const { userId } = profile;
  await runTransactionWithEvents(context, (transaction, recordEvent) => {
    transaction.update(getProfiles().doc(userId), { ...affiliation, ...UNVERIFIED });
    recordEvent('verificationReset', { userId, resetAt: context.now });
  });
}

export async function setMentoringSettings(profile: Profile, settings: MentoringSettings) {
  if (profile.role === 'student') throw new ApiError('forbidden');
  await updateProfile(profile.userId, settings);
}
