import { FEATURES } from '@carrel/backend/features/index';
import { readQuery } from '@carrel/backend/models/database';
import { findAuthRecord } from '@carrel/backend/models/users';
import type { DomainEvents } from '@carrel/backend/notifications/events';
import { getPendingEvents, RETRY_DELAY_MS } from '@carrel/backend/notifications/pendingEvents';
import { blockUserEndpoint } from '@carrel/common/api/blocks';
import { endCallEndpoint } from '@carrel/common/api/calls';
import { leaveConnectionEndpoint } from '@carrel/common/api/connections';
import { setRealNameEndpoint, setUniversityEndpoint } from '@carrel/common/api/profiles';
import { DAY_MS, HOUR_MS } from '@carrel/common/duration';
import { describe, expect, test, vi } from 'vitest';
import { backend } from '../support/backend';
import { createActiveCall, getCall } from '../support/calls';
import { connectMembers, createChat, getConnection, listNoticeKinds } from '../support/chats';
import {
  createAcceptedMeetup,
  createCheckedInMeetup,
  createEligibleChat,
  getMeetup,
} from '../support/meetups';
import {
  changeProfile,
  createMember,
  getBirthYear,
  getProfile,
  VERIFIED,
} from '../support/members';
import { createDecidedCase, createModerator, WARNING } from '../support/moderation';
import { submitIdPhoto } from '../support/verification';

/** Runs `action` while every receiver of `eventName` rejects. */
async function runWithFailingReceivers<Result>(
  eventName: keyof DomainEvents,
  action: () => Promise<Result>,
) {
  const spies = FEATURES.flatMap(({ receivers }) =>
    receivers?.[eventName]
      ? [vi.spyOn(receivers, eventName).mockRejectedValue(new Error('unavailable'))]
      : [],
  );
  try {
    return await action();
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
}

async function loseQueuedJobsAndRunSchedule() {
  backend.queuedJobs = [];
  backend.advanceTime(RETRY_DELAY_MS);
  await backend.runSchedule();
}

test('a delivered event is not kept', async () => {
  const { alice, connectionId } = await createChat();
  await alice.call(leaveConnectionEndpoint, { connectionId });
  expect(JSON.stringify(await readQuery(getPendingEvents()))).not.toContain(connectionId);
});

test('an event that keeps failing is deleted after seven days', async () => {
  const { alice, connectionId } = await createChat();
  await runWithFailingReceivers('connectionClosed', async () => {
    await alice.call(leaveConnectionEndpoint, { connectionId });
    expect(JSON.stringify(await readQuery(getPendingEvents()))).toContain(connectionId);
    backend.advanceTime(7 * DAY_MS);
    await loseQueuedJobsAndRunSchedule();
  });
  expect(JSON.stringify(await readQuery(getPendingEvents()))).not.toContain(connectionId);
});

describe('after the receivers fail, the queue', () => {
  test('ends the call of a blocked pair', async () => {
    const { alice, bob, callId } = await createActiveCall();
    await runWithFailingReceivers('connectionClosed', () =>
      bob.call(blockUserEndpoint, { userId: alice.userId }),
    );
    await backend.runDueJobs();
    expect((await getCall(callId)).state).toBe('ended');
  });

  test("ends a minor's chat with a mentor whose ID check was reset", async () => {
    const { bob: mentor, connectionId } = await createChat(
      { birthYear: getBirthYear(15) },
      { role: 'mentor', profile: VERIFIED },
    );
    await runWithFailingReceivers('verificationReset', () =>
      mentor.call(setRealNameEndpoint, { realName: 'Someone Else' }),
    );
    await backend.runDueJobs();
    expect((await getConnection(connectionId)).state).toBe('ended');
  });

  test('keeps an ID photo that was submitted after the reset', async () => {
    const member = await createMember();
    await runWithFailingReceivers('verificationReset', () =>
      member.call(setUniversityEndpoint, { universityId: 'usp.br' }),
    );
    await submitIdPhoto(member);
    await backend.runDueJobs();
    expect((await getProfile(member)).verification).toBe('pending');
  });

  test('keeps the meetup of a pair that has reconnected', async () => {
    const chat = await createEligibleChat();
    const { alice, bob, connectionId } = chat;
    await runWithFailingReceivers('connectionClosed', () =>
      alice.call(leaveConnectionEndpoint, { connectionId }),
    );
    await connectMembers(alice, bob);
    const { meetupId } = await createAcceptedMeetup({ chat });
    await backend.runDueJobs();
    expect((await getMeetup(meetupId)).state).toBe('accepted');
  });
});

describe('after the receivers and the queue fail, the schedule', () => {
  test('awards the XP for a check-in', async () => {
    const { alice } = await runWithFailingReceivers('meetupCheckedIn', createCheckedInMeetup);
    await loseQueuedJobsAndRunSchedule();
    expect((await getProfile(alice)).xp).toBe(50);
  });

  test('awards the XP for a call', async () => {
    const { alice, callId } = await createActiveCall();
    await runWithFailingReceivers('callCompleted', () => alice.call(endCallEndpoint, { callId }));
    await loseQueuedJobsAndRunSchedule();
    expect((await getProfile(alice)).xp).toBe(15);
  });

  test('cancels the meetup of an ended connection', async () => {
    const { alice, connectionId, meetupId } = await createAcceptedMeetup();
    await runWithFailingReceivers('connectionClosed', () =>
      alice.call(leaveConnectionEndpoint, { connectionId }),
    );
    await loseQueuedJobsAndRunSchedule();
    expect((await getMeetup(meetupId)).state).toBe('cancelled');
  });

  test('tells a reporter the outcome', async () => {
    const moderator = await createModerator();
    const { reporter } = await runWithFailingReceivers('caseUpdated', () =>
      createDecidedCase(moderator, WARNING),
    );
    await loseQueuedJobsAndRunSchedule();
    expect(await listNoticeKinds(reporter)).toEqual(['reportActioned']);
  });
});

test('a digest is sent once after the queue was down', async () => {
  const { bob } = await createChat();
  const enqueueSpy = vi
    .spyOn(backend.dependencies.jobQueue, 'enqueue')
    .mockRejectedValue(new Error('unavailable'));
  backend.advanceTime(2 * HOUR_MS);
  await backend.runSchedule();
  enqueueSpy.mockRestore();
  await loseQueuedJobsAndRunSchedule();
  expect(backend.sentMail.filter(({ to }) => to === bob.email)).toHaveLength(1);
});

test('the profile trigger disables the sign-in of an interrupted deletion request', async () => {
  const member = await createMember();
  await changeProfile(member, { status: 'deleting' });
  expect(await findAuthRecord(member.userId)).toMatchObject({ disabled: true });
});
