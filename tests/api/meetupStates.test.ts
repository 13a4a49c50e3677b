import { readQuery } from '@carrel/backend/models/database';
import { getMeetupCodes } from '@carrel/backend/models/meetupCodes';
import { UNVERIFIED } from '@carrel/backend/models/profiles';
import { requestDeletionEndpoint } from '@carrel/common/api/accounts';
import { blockUserEndpoint } from '@carrel/common/api/blocks';
import {
  acceptMeetupEndpoint,
  cancelMeetupEndpoint,
  completeMeetupEndpoint,
  declineMeetupEndpoint,
} from '@carrel/common/api/meetups';
import { DAY_MS, HOUR_MS } from '@carrel/common/duration';
import { describe, expect, test, vi } from 'vitest';
import { backend } from '../support/backend';
import { listNoticeKinds } from '../support/chats';
import {
  createAcceptedMeetup,
  createCheckedInMeetup,
  createEligibleChat,
  createProposedMeetup,
  getMeetup,
} from '../support/meetups';
import { changeProfile, createMember, getBirthYear } from '../support/members';

const CLOSED = { code: 'request_closed' };

async function getState(meetupId: string) {
  return (await getMeetup(meetupId)).state;
}

function listCodes(meetupId: string) {
  return readQuery(getMeetupCodes().where('meetupId', '==', meetupId));
}

describe('accepting', () => {
  test('gives each member a 6-digit code', async () => {
    const { aliceCode, bobCode } = await createAcceptedMeetup();
    expect(aliceCode).toMatch(/^\d{6}$/);
    expect(bobCode).toMatch(/^\d{6}$/);
  });

  test('notifies the proposer', async () => {
    const { alice } = await createAcceptedMeetup();
    expect(await listNoticeKinds(alice)).toContain('meetupAccepted');
  });

  test('twice keeps the codes', async () => {
    const { bob, meetupId } = await createAcceptedMeetup();
    const codes = await listCodes(meetupId);
    await bob.call(acceptMeetupEndpoint, { meetupId });
    expect(await listCodes(meetupId)).toEqual(codes);
  });

  test('is refused for the proposer', async () => {
    const { alice, meetupId } = await createProposedMeetup();
    await expect(alice.call(acceptMeetupEndpoint, { meetupId })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('is refused after the start', async () => {
    const { bob, meetupId } = await createProposedMeetup({ leadTimeMs: HOUR_MS });
    backend.advanceTime(HOUR_MS + 1);
    await expect(bob.call(acceptMeetupEndpoint, { meetupId })).rejects.toMatchObject(CLOSED);
  });

  test('is refused after a cancellation', async () => {
    const { alice, bob, meetupId } = await createProposedMeetup();
    await alice.call(cancelMeetupEndpoint, { meetupId });
    await expect(bob.call(acceptMeetupEndpoint, { meetupId })).rejects.toMatchObject(CLOSED);
  });

  test('is refused when the proposer is no longer verified', async () => {
    const { alice, bob, meetupId } = await createProposedMeetup();
    await changeProfile(alice, UNVERIFIED);
    await expect(bob.call(acceptMeetupEndpoint, { meetupId })).rejects.toMatchObject({
      code: 'partner_unverified',
    });
  });
});

describe('closing', () => {
  test('the recipient can decline', async () => {
    const { bob, meetupId } = await createProposedMeetup();
    await bob.call(declineMeetupEndpoint, { meetupId });
    expect(await getState(meetupId)).toBe('declined');
  });

  test.each(['alice', 'bob'] as const)('%s can cancel an accepted meetup', async (member) => {
    const meetup = await createAcceptedMeetup();
    await meetup[member].call(cancelMeetupEndpoint, { meetupId: meetup.meetupId });
    expect(await getState(meetup.meetupId)).toBe('cancelled');
  });

  test('a cancellation notifies the partner', async () => {
    const { alice, bob, meetupId } = await createAcceptedMeetup();
    await alice.call(cancelMeetupEndpoint, { meetupId });
    expect(await listNoticeKinds(bob)).toContain('meetupCancelled');
  });

  test('a cancellation deletes the codes', async () => {
    const { alice, meetupId } = await createAcceptedMeetup();
    await alice.call(cancelMeetupEndpoint, { meetupId });
    expect(await listCodes(meetupId)).toEqual([]);
  });

  test('a third person cannot cancel', async () => {
    const { meetupId } = await createProposedMeetup();
    const stranger = await createMember();
    await expect(stranger.call(cancelMeetupEndpoint, { meetupId })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test('a checked-in meetup can be completed', async () => {
    const { bob, meetupId } = await createCheckedInMeetup();
    await bob.call(completeMeetupEndpoint, { meetupId });
    expect(await getState(meetupId)).toBe('completed');
  });

  test('a meetup cannot be completed without check-in', async () => {
    const { bob, meetupId } = await createAcceptedMeetup();
    await expect(bob.call(completeMeetupEndpoint, { meetupId })).rejects.toMatchObject(CLOSED);
  });

  test('a block cancels the meetup', async () => {
    const { alice, bob, meetupId } = await createAcceptedMeetup();
    await alice.call(blockUserEndpoint, { userId: bob.userId });
    expect(await getState(meetupId)).toBe('cancelled');
  });

  test('a deletion request cancels the meetup', async () => {
    const { alice, meetupId } = await createAcceptedMeetup();
    await alice.call(requestDeletionEndpoint, { isConfirmed: true });
    expect(await getState(meetupId)).toBe('cancelled');
  });

  test('turning 18 cancels a meetup with a minor', async () => {
    const minor = { birthYear: getBirthYear(16) };
    const { alice, meetupId } = await createAcceptedMeetup({
      chat: await createEligibleChat(minor, minor),
    });
    await changeProfile(alice, { adultFrom: backend.getTime() });
    expect(await getState(meetupId)).toBe('cancelled');
  });
});

describe('the schedule', () => {
  test.each([
    ['proposed', 'cancelled', createProposedMeetup],
    ['accepted', 'cancelled', createAcceptedMeetup],
    ['checkedIn', 'completed', createCheckedInMeetup],
  ])('changes an expired meetup from %s to %s', async (_state, expectedState, createMeetup) => {
    const { meetupId } = await createMeetup();
    backend.advanceTime(DAY_MS);
    await backend.runSchedule();
    expect(await getState(meetupId)).toBe(expectedState);
  });

  test('keeps a meetup that has started while check-in is open', async () => {
    const { meetupId } = await createAcceptedMeetup({ leadTimeMs: HOUR_MS });
    backend.advanceTime(2 * HOUR_MS);
    await backend.runSchedule();
    expect(await getState(meetupId)).toBe('accepted');
  });

  test('reminds both members an hour before the start', async () => {
    const { alice, bob } = await createAcceptedMeetup({ leadTimeMs: DAY_MS });
    backend.advanceTime(DAY_MS - HOUR_MS);
    await backend.runSchedule();
    expect(await listNoticeKinds(alice)).toContain('meetupReminder');
    expect(await listNoticeKinds(bob)).toContain('meetupReminder');
  });

  test('sends no reminder earlier', async () => {
    const { alice } = await createAcceptedMeetup({ leadTimeMs: 2 * HOUR_MS });
    await backend.runSchedule();
    expect(await listNoticeKinds(alice)).not.toContain('meetupReminder');
  });

  test('sends a reminder once', async () => {
    const { alice } = await createAcceptedMeetup({ leadTimeMs: HOUR_MS });
    const sendPush = vi.spyOn(backend.pushChannel, 'send');
    await backend.runSchedule();
    await backend.runSchedule();
    expect(sendPush.mock.calls.filter(([userId]) => userId === alice.userId)).toHaveLength(1);
  });
});
