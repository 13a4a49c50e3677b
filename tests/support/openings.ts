import { getApplicationId } from '@carrel/backend/models/applications';
import type { Page } from '@carrel/common/api/endpoint';
import {
  acceptApplicationEndpoint,
  getOpeningEndpoint,
  listApplicantsEndpoint,
  postOpeningEndpoint,
  submitApplicationEndpoint,
  type NewOpening,
} from '@carrel/common/api/openings';
import { DAY_MS } from '@carrel/common/duration';
import { backend } from './backend';
import { createMember, getBirthYear, VERIFIED, type Member, type MemberOptions } from './members';

export const OPENING_DURATION_MS = 7 * DAY_MS;
export const ANSWER = 'A classifier for bird calls.';

export function createProfessor(options: MemberOptions = {}) {
  return createMember({
    role: 'professor',
    birthYear: getBirthYear(50),
    profile: VERIFIED,
    ...options,
  });
}

export function buildNewOpening(overrides: Partial<NewOpening> = {}): NewOpening {
  return {
    title: 'Counting birds by their song',
    description: 'Train small models on field recordings.',
    goals: ['machine-learning'],
    seatCount: 1,
    deadline: backend.getTime().getTime() + OPENING_DURATION_MS,
    questions: ['What have you built?'],
    ...overrides,
  };
}

/** By default one seat and one question, posted by a new verified professor. */
export async function createOpening(overrides: Partial<NewOpening> = {}) {
  const professor = await createProfessor();
  const { openingId } = await professor.call(postOpeningEndpoint, buildNewOpening(overrides));
  return { professor, openingId };
}

export function applyToOpening(student: Member, openingId: string, answers = [ANSWER]) {
  return student.call(submitApplicationEndpoint, { openingId, answers });
}

export async function createApplicant(openingId: string, options: MemberOptions = {}) {
  const student = await createMember(options);
  await applyToOpening(student, openingId);
  return student;
}

export type ApplicationFixture = Awaited<ReturnType<typeof createApplication>>;

export async function createApplication(
  openingOverrides: Partial<NewOpening> = {},
  studentOptions: MemberOptions = {},
) {
  const { professor, openingId } = await createOpening(openingOverrides);
  return { professor, openingId, student: await createApplicant(openingId, studentOptions) };
}

export function toApplicationReference({
  openingId,
  student,
}: Omit<ApplicationFixture, 'professor'>) {
  return { applicationId: getApplicationId({ openingId, studentId: student.userId }) };
}

export function acceptApplicant(application: ApplicationFixture) {
  return application.professor.call(acceptApplicationEndpoint, toApplicationReference(application));
}

export async function getApplicationState({ student, openingId }: ApplicationFixture) {
  return (await student.call(getOpeningEndpoint, { openingId })).application?.state;
}

export async function listApplicationIds({ professor, openingId }: ApplicationFixture) {
  const { items } = await professor.call(listApplicantsEndpoint, { openingId });
  return items.map(({ applicationId }) => applicationId);
}

export async function readAllPages<Item, Cursor>(
  readPage: (cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
) {
  const items: Item[] = [];
  let cursor: Cursor | null = null;
  do {
    const page = await readPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
