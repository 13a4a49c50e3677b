import { findUndecidedApplicantIds } from '@carrel/backend/models/applicantAnonymity';
import { blockUserEndpoint, listBlocksEndpoint } from '@carrel/common/api/blocks';
import {
  listPinsEndpoint,
  listUniversityMembersEndpoint,
  sendPingEndpoint,
} from '@carrel/common/api/map';
import { listMatchesEndpoint } from '@carrel/common/api/matches';
import { getReportEndpoint } from '@carrel/common/api/moderation';
import { declineApplicationEndpoint, listApplicantsEndpoint } from '@carrel/common/api/openings';
import { personCardEndpoint } from '@carrel/common/api/profiles';
import { beforeAll, describe, expect, test } from 'vitest';
import { createRandom } from '../../dev/seed/random';
import { getBirthYear, getProfile } from '../support/members';
import { createModerator, fileReport } from '../support/moderation';
import { writeApplicants } from '../support/openingPopulation';
import {
  acceptApplicant,
  ANSWER,
  createApplication,
  createOpening,
  createProfessor,
  toApplicationReference,
  type ApplicationFixture,
} from '../support/openings';

const POSITION = { lat: 42.36, lng: -71.09 };

const LIST_REQUESTS = [
  { endpoint: listMatchesEndpoint, request: { filter: 'student' } },
  { endpoint: listPinsEndpoint, request: { role: 'student', radiusKm: 5, position: POSITION } },
  { endpoint: listUniversityMembersEndpoint, request: { role: 'student' } },
];

describe("a professor's lists of cards", () => {
  let pending: ApplicationFixture;
  let declined: ApplicationFixture;

  async function createApplicationOnMap() {
    const application = await createApplication({}, { profile: { mapVisible: true } });
    await application.student.call(sendPingEndpoint, { position: POSITION });
    return application;
  }

  beforeAll(async () => {
    pending = await createApplicationOnMap();
    declined = await createApplicationOnMap();
    await declined.professor.call(declineApplicationEndpoint, toApplicationReference(declined));
  });

  test.each(LIST_REQUESTS)(
    '$endpoint.path omits an undecided applicant',
    async ({ endpoint, request }) => {
      const reply = await pending.professor.call(endpoint, request);
      expect(JSON.stringify(reply)).not.toContain(pending.student.userId);
    },
  );

  test.each(LIST_REQUESTS)(
    '$endpoint.path includes a declined applicant',
    async ({ endpoint, request }) => {
      const reply = await declined.professor.call(endpoint, request);
      expect(JSON.stringify(reply)).toContain(declined.student.userId);
    },
  );
});

test('a page of applicants holds no user id, not even in its cursor', async () => {
  const { professor, openingId } = await createOpening();
  const studentIds = await writeApplicants(openingId, 21, createRandom(1));
  const page = await professor.call(listApplicantsEndpoint, { openingId });
  expect(page.nextCursor).not.toBeNull();
  expect(studentIds.filter((studentId) => JSON.stringify(page).includes(studentId))).toEqual([]);
});

test('applicants are found among more people than one query can name', async () => {
  const { professor, openingId } = await createOpening();
  const studentIds = await writeApplicants(openingId, 31, createRandom(2));
  const people = studentIds.map((userId) => ({ userId, role: 'student' as const }));
  expect(await findUndecidedApplicantIds(await getProfile(professor), people)).toEqual(
    new Set(studentIds),
  );
});

test("an undecided applicant's card is refused to a professor who knows the user id", async () => {
  const { professor, student } = await createApplication();
  await expect(
    professor.call(personCardEndpoint, { userId: student.userId }),
  ).rejects.toMatchObject({ code: 'person_unavailable' });
});

test('an accepted applicant is listed with the user id', async () => {
  const application = await createApplication();
  const { professor, openingId, student } = application;
  await acceptApplicant(application);
  const { items } = await professor.call(listApplicantsEndpoint, { openingId, state: 'accepted' });
  expect(items).toMatchObject([{ userId: student.userId }]);
});

test('a minor who is blocked through an application is listed by pseudonym', async () => {
  const application = await createApplication({}, { birthYear: getBirthYear(15) });
  const { professor, student } = application;
  await professor.call(blockUserEndpoint, toApplicationReference(application));
  expect(await professor.call(listBlocksEndpoint, {})).toMatchObject({
    people: [{ persona: { pseudonym: student.pseudonym } }],
  });
});

test('a report through an application quotes its answers', async () => {
  const application = await createApplication();
  const reportId = await fileReport(application.professor, application.student, {
    ...toApplicationReference(application),
    userId: undefined,
    openingId: application.openingId,
  });
  const { evidence } = await (await createModerator()).call(getReportEndpoint, { reportId });
  expect(evidence).toContainEqual(expect.objectContaining({ isByTarget: true, text: ANSWER }));
});

test('another professor cannot block through an application', async () => {
  const reference = toApplicationReference(await createApplication());
  await expect((await createProfessor()).call(blockUserEndpoint, reference)).rejects.toMatchObject({
    code: 'not_found',
  });
});
