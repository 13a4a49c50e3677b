import { findApplication } from '@carrel/backend/models/applications';
import { findOpening } from '@carrel/backend/models/openings';
import { suspendAccount } from '@carrel/backend/models/suspension';
import { exportDataEndpoint, requestDeletionEndpoint } from '@carrel/common/api/accounts';
import { blockUserEndpoint, unblockUserEndpoint } from '@carrel/common/api/blocks';
import { leaveConnectionEndpoint } from '@carrel/common/api/connections';
import {
  acceptApplicationEndpoint,
  declineApplicationEndpoint,
  getOpeningEndpoint,
  listApplicantsEndpoint,
  listRankedOpeningsEndpoint,
} from '@carrel/common/api/openings';
import { setRealNameEndpoint } from '@carrel/common/api/profiles';
import { DAY_MS } from '@carrel/common/duration';
import { PURGE_DELAY_DAYS } from '@carrel/common/limits';
import { describe, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { connectMembers, getConnection, listNoticeKinds } from '../support/chats';
import { changeProfile, createMember, getBirthYear, type Member } from '../support/members';
import {
  acceptApplicant,
  ANSWER,
  applyToOpening,
  createApplication,
  createOpening,
  createProfessor,
  listApplicationIds,
  readAllPages,
  toApplicationReference,
  type ApplicationFixture,
} from '../support/openings';

type Action = (people: Pick<ApplicationFixture, 'professor' | 'student'>) => Promise<unknown>;

const REQUEST_CLOSED = { code: 'request_closed' };

const banMember = ({ userId }: Member) =>
  suspendAccount(backend.getContext(), userId, { status: 'banned' });

const ACTIONS = {
  'the student blocks the professor': ({ student, professor }) =>
    student.call(blockUserEndpoint, { userId: professor.userId }),
  'the professor blocks the student': ({ student, professor }) =>
    professor.call(blockUserEndpoint, { userId: student.userId }),
  'the professor is banned': ({ professor }) => banMember(professor),
  'the professor requests deletion': ({ professor }) =>
    professor.call(requestDeletionEndpoint, { isConfirmed: true }),
  'the professor loses verification': ({ professor }) =>
    professor.call(setRealNameEndpoint, { realName: 'Another Name' }),
  'the professor pauses': ({ professor }) => changeProfile(professor, { isPaused: true }),
  'the professor is full': ({ professor }) =>
    changeProfile(professor, { capacity: 1, activeConnectionCount: 1 }),
  'the student is banned': ({ student }) => banMember(student),
  'the student requests deletion': ({ student }) =>
    student.call(requestDeletionEndpoint, { isConfirmed: true }),
} satisfies Record<string, Action>;

const PROFESSOR_SIDE_ACTIONS = [
  'the professor blocks the student',
  'the professor is banned',
  'the professor requests deletion',
  'the professor loses verification',
] as const;

async function listRankedIds(student: Member) {
  const openings = await readAllPages((cursor) =>
    student.call(listRankedOpeningsEndpoint, { cursor }),
  );
  return openings.map(({ id }) => id);
}

describe.each([
  ...PROFESSOR_SIDE_ACTIONS,
  'the student blocks the professor',
  'the professor pauses',
  'the professor is full',
] as const)('before an application, when %s', (actionName) => {
  async function createAffectedOpening() {
    const fixture = { ...(await createOpening()), student: await createMember() };
    await ACTIONS[actionName](fixture);
    return fixture;
  }

  test('the opening is not listed', async () => {
    const { student, openingId } = await createAffectedOpening();
    expect(await listRankedIds(student)).not.toContain(openingId);
  });

  test('the opening cannot be read by its id', async () => {
    const { student, openingId } = await createAffectedOpening();
    await expect(student.call(getOpeningEndpoint, { openingId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('applying is refused', async () => {
    const { student, openingId } = await createAffectedOpening();
    await expect(applyToOpening(student, openingId)).rejects.toMatchObject({
      code: expect.stringMatching(/^(person_unavailable|opening_closed)$/),
    });
  });
});

describe.each([
  'the student blocks the professor',
  'the professor blocks the student',
  'the professor loses verification',
  'the student is banned',
  'the student requests deletion',
] as const)('after an application, when %s', (actionName) => {
  test('the applicant is not listed', async () => {
    const application = await createApplication();
    await ACTIONS[actionName](application);
    expect(await listApplicationIds(application)).toEqual([]);
  });

  test('accepting is refused', async () => {
    const application = await createApplication();
    await ACTIONS[actionName](application);
    await expect(acceptApplicant(application)).rejects.toMatchObject({
      code: expect.stringMatching(/^(request|opening)_closed$/),
    });
  });
});

test.each(PROFESSOR_SIDE_ACTIONS)('the applicant is notified when %s', async (actionName) => {
  const application = await createApplication();
  await ACTIONS[actionName](application);
  await backend.runDueJobs();
  expect(await listNoticeKinds(application.student)).toEqual(['applicationClosed']);
});

test('unblocking does not restore an application', async () => {
  const application = await createApplication();
  await ACTIONS['the student blocks the professor'](application);
  await application.student.call(unblockUserEndpoint, { userId: application.professor.userId });
  await expect(acceptApplicant(application)).rejects.toMatchObject(REQUEST_CLOSED);
});

test('accepting cannot reopen a chat that the student left after applying', async () => {
  const application = await createApplication();
  const connectionId = await connectMembers(application.student, application.professor);
  await application.student.call(leaveConnectionEndpoint, { connectionId });
  await expect(acceptApplicant(application)).rejects.toMatchObject(REQUEST_CLOSED);
});

test.each([listApplicantsEndpoint, acceptApplicationEndpoint, declineApplicationEndpoint])(
  'another professor cannot call $path',
  async (endpoint) => {
    const { openingId, student } = await createApplication();
    const otherProfessor = await createProfessor();
    await expect(
      otherProfessor.call(endpoint, {
        openingId,
        ...toApplicationReference({ openingId, student }),
      }),
    ).rejects.toMatchObject({ code: 'not_found' });
  },
);

describe('minors', () => {
  test('a minor who applied can be accepted', async () => {
    const application = await createApplication({}, { birthYear: getBirthYear(15) });
    const { connectionId } = await acceptApplicant(application);
    expect((await getConnection(connectionId)).state).toBe('active');
  });

  test('a professor cannot accept a minor who did not apply', async () => {
    const student = await createMember({ birthYear: getBirthYear(15) });
    await expect(acceptApplicant({ ...(await createOpening()), student })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('personal data', () => {
  async function purgeMember(member: Member) {
    await member.call(requestDeletionEndpoint, { isConfirmed: true });
    backend.advanceTime(PURGE_DELAY_DAYS * DAY_MS);
    await backend.runSchedule();
  }

  test("a student's export holds their answers", async () => {
    const { student } = await createApplication();
    expect(await student.call(exportDataEndpoint, {})).toMatchObject({
      applications: [{ answers: [ANSWER] }],
    });
  });

  test("a professor's export holds their openings and no applicant's answers", async () => {
    const { professor, openingId } = await createApplication();
    const data = await professor.call(exportDataEndpoint, {});
    expect(data).toMatchObject({ openings: [{ id: openingId }] });
    expect(JSON.stringify(data)).not.toContain(ANSWER);
  });

  test.each(['student', 'professor'] as const)(
    "the %s's purge deletes the application",
    async (role) => {
      const application = await createApplication();
      await purgeMember(application[role]);
      const { openingId, student } = application;
      expect(await findApplication({ openingId, studentId: student.userId })).toBeUndefined();
    },
  );

  test("the professor's purge deletes the opening", async () => {
    const { professor, openingId } = await createOpening();
    await purgeMember(professor);
    expect(await findOpening(openingId)).toBeUndefined();
  });
});
