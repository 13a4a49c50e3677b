import type { PersonReference } from '@carrel/common/api/blocks';
import { ApiError } from '@carrel/common/api/endpoint';
import type { PersonCard, Profile } from '@carrel/common/entities/profile';
import { isVerifiedProfessor } from '@carrel/common/rules/openings';
import { splitIntoGroups } from '../utils/splitIntoGroups';
import { getApplications, getReceivedApplication } from './applications';
import { readQuery } from './database';

const MAX_IN_FILTER_LENGTH = 30;

/** The user id behind the target of a block or a report. */
export async function resolveUserId(
  callerId: string,
  { userId, applicationId }: PersonReference,
): Promise<string> {
  if (applicationId) return (await getReceivedApplication(callerId, applicationId)).studentId;
  if (!userId) throw new ApiError('invalid_request');
  return userId;
}

/**
 * The students among `people` whose application `viewer` has yet to decide. Their cards are withheld
 * from `viewer`, who could match one to an application by its pseudonym.
 */
export async function findUndecidedApplicantIds(
  viewer: Profile,
  people: Pick<PersonCard, 'userId' | 'role'>[],
): Promise<Set<string>> {
  const applicantIds = new Set<string>();
  if (!isVerifiedProfessor(viewer)) return applicantIds;
  const studentIds = people.filter(({ role }) => role === 'student').map(({ userId }) => userId);
  const pendingQuery = getApplications()
    .where('professorId', '==', viewer.userId)
    .where('state', '==', 'pending');
  for (const batchIds of splitIntoGroups(studentIds, MAX_IN_FILTER_LENGTH)) {
    const applications = await readQuery(pendingQuery.where('studentId', 'in', batchIds));
    for (const { studentId } of applications) applicantIds.add(studentId);
  }
  return applicantIds;
}

export async function omitUndecidedApplicants<Item>(
  viewer: Profile,
  items: Item[],
  getCard: (item: Item) => PersonCard,
): Promise<Item[]> {
  const applicantIds = await findUndecidedApplicantIds(viewer, items.map(getCard));
  return items.filter((item) => !applicantIds.has(getCard(item).userId));
}
