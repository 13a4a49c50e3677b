import { buildApplication, getApplicationReference } from '@carrel/backend/models/applications';
import { findOpening, getOpenings, type Opening } from '@carrel/backend/models/openings';
import type { Random } from '../../dev/seed/random';
import { generateProfiles, writeDocuments, writeProfiles } from '../bench/support/population';
import { backend } from './backend';
import { ANSWER } from './openings';

export function writeOpenings(openings: Opening[]) {
  return writeDocuments(openings.map((opening) => [getOpenings().doc(opening.id), opening]));
}

/** Stores a pending application from each student to each opening, all with one creation time. */
export function writeApplications(openings: Opening[], studentIds: string[]) {
  const fields = { answers: [ANSWER], createdAt: backend.getTime() };
  const applications = openings.flatMap((opening) =>
    studentIds.map((studentId) => buildApplication(opening, { ...fields, studentId })),
  );
  return writeDocuments(
    applications.map((application) => [getApplicationReference(application), application]),
  );
}

/** Stores generated students with their applications, and returns their ids. */
export async function writeApplicants(openingId: string, applicantCount: number, random: Random) {
  const profiles = await generateProfiles(applicantCount, random);
  const studentIds = profiles.map(({ userId }) => userId);
  await writeProfiles(profiles.map((profile) => ({ ...profile, role: 'student' })));
  await writeApplications([(await findOpening(openingId)) as Opening], studentIds);
  return studentIds;
}
