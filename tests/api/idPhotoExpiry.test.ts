import { readDocument } from '@carrel/backend/models/database';
import { getIdPhotos } from '@carrel/backend/models/idRequests';
import { openIdReviewEndpoint } from '@carrel/common/api/moderation';
import { verificationStatusEndpoint } from '@carrel/common/api/verification';
import { DAY_MS } from '@carrel/common/duration';
import { beforeEach, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { listNoticeKinds } from '../support/chats';
import { createMember, getProfile, type Member } from '../support/members';
import { createModerator } from '../support/moderation';
import { REJECTION, reviewId, submitIdPhoto } from '../support/verification';

let member: Member;

beforeEach(async () => {
  member = await createMember();
  await submitIdPhoto(member);
});

async function runScheduleAfterDays(dayCount: number) {
  backend.advanceTime(dayCount * DAY_MS);
  await backend.runSchedule();
}

function findIdPhoto() {
  return readDocument(getIdPhotos().doc(member.userId));
}

test('an unreviewed photo is kept for 29 days', async () => {
  await runScheduleAfterDays(29);
  expect(await findIdPhoto()).toBeDefined();
});

test('an unreviewed photo is deleted after 30 days', async () => {
  await runScheduleAfterDays(30);
  expect(await findIdPhoto()).toBeUndefined();
});

test('expiry returns the profile to unverified', async () => {
  await runScheduleAfterDays(30);
  expect((await getProfile(member)).verification).toBe('none');
});

test('expiry notifies the person', async () => {
  await runScheduleAfterDays(30);
  expect(await listNoticeKinds(member)).toEqual(['verificationExpired']);
});

test('an expired photo cannot be opened before the schedule deletes it', async () => {
  const moderator = await createModerator();
  backend.advanceTime(30 * DAY_MS);
  await expect(
    moderator.call(openIdReviewEndpoint, { userId: member.userId }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('a rejection does not expire', async () => {
  await reviewId(await createModerator(), member, REJECTION);
  await runScheduleAfterDays(30);
  const { rejection } = await member.call(verificationStatusEndpoint, {});
  expect(rejection).toMatchObject({ reason: REJECTION.reason });
});
