import { getApplicationId } from '@carrel/backend/models/applications';
import { readQuery } from '@carrel/backend/models/database';
import { queryConnectionsOf } from '@carrel/backend/models/connections';
import { getNotices } from '@carrel/backend/models/notices';
import { closeDueOpenings } from '@carrel/backend/tasks/closeOpenings';
import { requestConnectionEndpoint } from '@carrel/common/api/connections';
import {
  closeOpeningEndpoint,
  declineApplicationEndpoint,
  getOpeningEndpoint,
  listApplicantsEndpoint,
  listAppliedOpeningsEndpoint,
  withdrawApplicationEndpoint,
} from '@carrel/common/api/openings';
import { describe, expect, test } from 'vitest';
import { createRandom } from '../../dev/seed/random';
import { backend } from '../support/backend';
import { connectMembers, getConnection, listNoticeKinds } from '../support/chats';
import { changeProfile, getProfile } from '../support/members';
import { writeApplicants } from '../support/openingPopulation';
import {
  acceptApplicant,
  ANSWER,
  applyToOpening,
  createApplicant,
  createApplication,
  createOpening,
  getApplicationState,
  listApplicationIds,
  OPENING_DURATION_MS,
  readAllPages,
  toApplicationReference,
  type ApplicationFixture,
} from '../support/openings';

const OPENING_CLOSED = { code: 'opening_closed' };
const REQUEST_CLOSED = { code: 'request_closed' };

function withdrawApplication({ student, openingId }: ApplicationFixture) {
  return student.call(withdrawApplicationEndpoint, { openingId });
}

function declineApplicant(application: ApplicationFixture) {
  return application.professor.call(
    declineApplicationEndpoint,
    toApplicationReference(application),
  );
}

async function getFreeSeatCount({ professor, openingId }: ApplicationFixture) {
  return (await professor.call(getOpeningEndpoint, { openingId })).freeSeatCount;
}

describe('applying', () => {
  test('the professor receives the pseudonym, avatar, goals and answers only', async () => {
    const { professor, openingId, student } = await createApplication();
    const { pseudonym, avatar, goals } = await getProfile(student);
    const { applicationId } = toApplicationReference({ openingId, student });
    const { items } = await professor.call(listApplicantsEndpoint, { openingId });
    expect(items).toEqual([
      { applicationId, userId: null, pseudonym, avatar, goals, answers: [ANSWER] },
    ]);
  });

  test('the professor is notified', async () => {
    const { professor } = await createApplication();
    expect(await listNoticeKinds(professor)).toEqual(['applicationReceived']);
  });

  test("the application appears in the student's own list", async () => {
    const { student, openingId } = await createApplication();
    const { items } = await student.call(listAppliedOpeningsEndpoint, {});
    expect(items).toMatchObject([{ id: openingId, application: { state: 'pending' } }]);
  });

  test('a repeated submission does not undo an acceptance', async () => {
    const application = await createApplication({ seatCount: 2 });
    await acceptApplicant(application);
    await applyToOpening(application.student, application.openingId);
    expect(await getApplicationState(application)).toBe('accepted');
  });

  test('every question needs an answer', async () => {
    const { openingId } = await createOpening({ questions: ['Why?', 'When?'] });
    await expect(createApplicant(openingId)).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('a mentor cannot apply', async () => {
    await expect(createApplication({}, { role: 'mentor' })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('the deadline applies before any job has run', async () => {
    const { openingId } = await createOpening();
    backend.advanceTime(OPENING_DURATION_MS);
    await expect(createApplicant(openingId)).rejects.toMatchObject(OPENING_CLOSED);
  });

  test('paging returns each of 45 simultaneous applicants exactly once', async () => {
    const { professor, openingId } = await createOpening();
    const studentIds = await writeApplicants(openingId, 45, createRandom(1));
    const applicants = await readAllPages((cursor) =>
      professor.call(listApplicantsEndpoint, { openingId, cursor }),
    );
    const expectedIds = studentIds.map((studentId) => getApplicationId({ openingId, studentId }));
    expect(applicants.map(({ applicationId }) => applicationId).toSorted()).toEqual(
      expectedIds.toSorted(),
    );
  });
});

describe('withdrawing and declining', () => {
  test("a withdrawn application leaves the professor's list", async () => {
    const application = await createApplication();
    await withdrawApplication(application);
    expect(await listApplicationIds(application)).toEqual([]);
  });

  test('a withdrawn application cannot be accepted', async () => {
    const application = await createApplication();
    await withdrawApplication(application);
    await expect(acceptApplicant(application)).rejects.toMatchObject(REQUEST_CLOSED);
  });

  test.each([
    ['withdrew', withdrawApplication],
    ['was declined', declineApplicant],
  ])('a student who %s cannot apply again', async (_name, closeApplication) => {
    const application = await createApplication();
    await closeApplication(application);
    await expect(applyToOpening(application.student, application.openingId)).rejects.toMatchObject(
      REQUEST_CLOSED,
    );
  });

  test('an accepted application cannot be withdrawn', async () => {
    const application = await createApplication();
    await acceptApplicant(application);
    await expect(withdrawApplication(application)).rejects.toMatchObject(REQUEST_CLOSED);
  });

  test('a declined student is notified', async () => {
    const application = await createApplication();
    await declineApplicant(application);
    expect(await listNoticeKinds(application.student)).toEqual(['applicationClosed']);
  });
});

describe('accepting', () => {
  test('opens an anonymous connection with the student as requester', async () => {
    const application = await createApplication();
    const { connectionId } = await acceptApplicant(application);
    expect(await getConnection(connectionId)).toMatchObject({
      state: 'active',
      userA: application.student.userId,
      userB: application.professor.userId,
      messageCount: 0,
      revealedAt: null,
    });
  });

  test('notifies the student', async () => {
    const application = await createApplication();
    await acceptApplicant(application);
    await backend.runDueJobs();
    expect(await listNoticeKinds(application.student)).toEqual([
      'applicationAccepted',
      'connectionAccepted',
    ]);
  });

  test('twice takes one seat', async () => {
    const application = await createApplication({ seatCount: 3 });
    await acceptApplicant(application);
    await acceptApplicant(application);
    expect(await getFreeSeatCount(application)).toBe(2);
  });

  test('leaves an already active connection unchanged', async () => {
    const application = await createApplication();
    const connectionId = await connectMembers(application.professor, application.student);
    const expected = await getConnection(connectionId);
    expect(await acceptApplicant(application)).toEqual({ connectionId });
    expect(await getConnection(connectionId)).toEqual(expected);
  });

  test("activates the pair's pending request", async () => {
    const application = await createApplication();
    const { connectionId } = await application.professor.call(requestConnectionEndpoint, {
      userId: application.student.userId,
    });
    await acceptApplicant(application);
    expect((await getConnection(connectionId)).state).toBe('active');
  });

  test('at full capacity fails and keeps the seat free', async () => {
    const application = await createApplication();
    await changeProfile(application.professor, { capacity: 1, activeConnectionCount: 1 });
    await expect(acceptApplicant(application)).rejects.toMatchObject({ code: 'capacity_reached' });
    expect(await getFreeSeatCount(application)).toBe(1);
  });

  test('twenty applicants at once for one last seat gives it to exactly one', async () => {
    const { professor, openingId } = await createOpening({ seatCount: 1 });
    const students = await Promise.all(
      Array.from({ length: 20 }, () => createApplicant(openingId)),
    );
    const outcomes = await Promise.all(
      students.map((student) =>
        acceptApplicant({ professor, openingId, student }).then(
          () => 'accepted',
          (error) => error.code,
        ),
      ),
    );
    expect(outcomes.toSorted()).toEqual(['accepted', ...Array(19).fill('opening_closed')]);
    expect(await readQuery(queryConnectionsOf(professor.userId))).toHaveLength(1);
  });
});

describe('closing', () => {
  async function listNotifiedIds(openingId: string) {
    const notices = await readQuery(getNotices());
    return notices
      .filter((notice) => notice.openingId === openingId && notice.kind === 'applicationClosed')
      .map(({ userId }) => userId);
  }

  test('filling the last seat notifies all 500 other applicants', async () => {
    const application = await createApplication();
    const otherIds = await writeApplicants(application.openingId, 500, createRandom(2));
    await acceptApplicant(application);
    await backend.runDueJobs();
    expect((await listNotifiedIds(application.openingId)).toSorted()).toEqual(otherIds.toSorted());
  });

  test('the deadline notifies all 500 applicants', async () => {
    const { openingId } = await createOpening();
    const studentIds = await writeApplicants(openingId, 500, createRandom(3));
    backend.advanceTime(OPENING_DURATION_MS);
    await closeDueOpenings(backend.getContext());
    await backend.runDueJobs();
    expect((await listNotifiedIds(openingId)).toSorted()).toEqual(studentIds.toSorted());
  });

  test('closing early notifies the applicants', async () => {
    const { professor, openingId, student } = await createApplication();
    await professor.call(closeOpeningEndpoint, { openingId });
    await backend.runDueJobs();
    expect(await listNoticeKinds(student)).toEqual(['applicationClosed']);
  });

  test('the schedule notifies the applicants when the queued job was lost', async () => {
    const application = await createApplication();
    const otherStudent = await createApplicant(application.openingId);
    await acceptApplicant(application);
    backend.queuedJobs = [];
    await backend.runSchedule();
    expect(await listNoticeKinds(otherStudent)).toEqual(['applicationClosed']);
  });

  test('other applications stay pending while a seat is free', async () => {
    const application = await createApplication({ seatCount: 2 });
    await acceptApplicant({
      ...application,
      student: await createApplicant(application.openingId),
    });
    await backend.runSchedule();
    expect(await getApplicationState(application)).toBe('pending');
  });

  test('nobody is accepted after the deadline', async () => {
    const application = await createApplication();
    backend.advanceTime(OPENING_DURATION_MS);
    await expect(acceptApplicant(application)).rejects.toMatchObject(OPENING_CLOSED);
  });
});
