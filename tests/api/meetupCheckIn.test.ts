import { getCodeReference } from '@carrel/backend/models/meetupCodes';
import { UNVERIFIED } from '@carrel/backend/models/profiles';
import { exportDataEndpoint } from '@carrel/common/api/accounts';
import type { ApiError } from '@carrel/common/api/endpoint';
import { cancelMeetupEndpoint, checkInEndpoint } from '@carrel/common/api/meetups';
import { setUniversityEndpoint } from '@carrel/common/api/profiles';
import { HOUR_MS, MINUTE_MS } from '@carrel/common/duration';
import { describe, expect, test } from 'vitest';
import { addresses } from '../support/addresses';
import { backend } from '../support/backend';
import { createAcceptedMeetup, createCheckedInMeetup, getMeetup } from '../support/meetups';
import { changeProfile, getProfile, type Member } from '../support/members';

type AcceptedMeetup = Awaited<ReturnType<typeof createAcceptedMeetup>>;

/** Enters a code that belongs to neither member, as `alice`, and returns the error code. */
function sendWrongGuess({ alice, meetupId, aliceCode, bobCode }: AcceptedMeetup) {
  const [code] = ['000000', '111111', '222222'].filter(
    (candidate) => candidate !== aliceCode && candidate !== bobCode,
  );
  return alice.call(checkInEndpoint, { meetupId, code }).catch((error: ApiError) => error.code);
}

function sendCorrectGuess({ alice, meetupId, bobCode }: AcceptedMeetup) {
  return alice.call(checkInEndpoint, { meetupId, code: bobCode });
}

describe('the partner’s code', () => {
  test('checks in only the member who enters it', async () => {
    const meetup = await createAcceptedMeetup();
    await sendCorrectGuess(meetup);
    expect(await getMeetup(meetup.meetupId)).toMatchObject({
      state: 'accepted',
      checkedInA: true,
      checkedInB: false,
    });
  });

  test('entered by both members sets the state to checkedIn', async () => {
    const { meetupId } = await createCheckedInMeetup();
    expect((await getMeetup(meetupId)).state).toBe('checkedIn');
  });

  test('works in Arabic-Indic digits', async () => {
    const { alice, meetupId, bobCode } = await createAcceptedMeetup();
    const code = bobCode.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]);
    await alice.call(checkInEndpoint, { meetupId, code });
    expect((await getMeetup(meetupId)).checkedInA).toBe(true);
  });

  test('entered simultaneously and repeatedly awards each member 50 XP once', async () => {
    const meetup = await createAcceptedMeetup();
    const { alice, bob, meetupId, aliceCode } = meetup;
    await Promise.all([
      sendCorrectGuess(meetup),
      bob.call(checkInEndpoint, { meetupId, code: aliceCode }),
    ]);
    await sendCorrectGuess(meetup);
    await backend.runDueJobs();
    expect(await Promise.all([alice, bob].map(getProfile))).toMatchObject([{ xp: 50 }, { xp: 50 }]);
  });
});

describe('check-in is refused', () => {
  test('with one’s own code', async () => {
    const { alice, meetupId, aliceCode } = await createAcceptedMeetup();
    await expect(alice.call(checkInEndpoint, { meetupId, code: aliceCode })).rejects.toMatchObject({
      code: 'check_in_own_code',
    });
  });

  test('before the window', async () => {
    const meetup = await createAcceptedMeetup({ leadTimeMs: 2 * HOUR_MS + 10 * MINUTE_MS });
    await expect(sendCorrectGuess(meetup)).rejects.toMatchObject({ code: 'check_in_closed' });
  });

  test('after the window', async () => {
    const meetup = await createAcceptedMeetup({ leadTimeMs: HOUR_MS });
    backend.advanceTime(3 * HOUR_MS + 1);
    await expect(sendCorrectGuess(meetup)).rejects.toMatchObject({ code: 'check_in_closed' });
  });

  test('after a cancellation', async () => {
    const meetup = await createAcceptedMeetup();
    await meetup.bob.call(cancelMeetupEndpoint, { meetupId: meetup.meetupId });
    await expect(sendCorrectGuess(meetup)).rejects.toMatchObject({ code: 'request_closed' });
  });

  test('when the partner is no longer verified', async () => {
    const meetup = await createAcceptedMeetup();
    await changeProfile(meetup.bob, UNVERIFIED);
    await expect(sendCorrectGuess(meetup)).rejects.toMatchObject({ code: 'partner_unverified' });
  });
});

describe('the guess limit', () => {
  test('allows a correct fifth guess', async () => {
    const meetup = await createAcceptedMeetup();
    for (let index = 0; index < 4; index++) await sendWrongGuess(meetup);
    await sendCorrectGuess(meetup);
    expect((await getMeetup(meetup.meetupId)).checkedInA).toBe(true);
  });

  test('refuses a correct sixth guess', async () => {
    const meetup = await createAcceptedMeetup();
    for (let index = 0; index < 5; index++) await sendWrongGuess(meetup);
    await expect(sendCorrectGuess(meetup)).rejects.toMatchObject({ code: 'check_in_locked' });
  });

  test('holds for simultaneous guesses', async () => {
    const meetup = await createAcceptedMeetup();
    for (let index = 0; index < 4; index++) await sendWrongGuess(meetup);
    const errorCodes = await Promise.all([sendWrongGuess(meetup), sendWrongGuess(meetup)]);
    expect(errorCodes.sort()).toEqual(['check_in_locked', 'check_in_wrong_code']);
  });
});

describe('code secrecy', () => {
  /** Reads through the security rules, as a client without the app would. */
  function fetchDocument({ token }: Member, path: string) {
    const projectUrl = `${addresses.firestoreUrl}/v1/projects/${backend.projectId}`;
    return fetch(`${projectUrl}/databases/(default)/documents/${path}`, {
      headers: { authorization: `Bearer ${token}` },
    });
  }

  test('the rules open a code to its owner only', async () => {
    const { alice, bob, meetupId } = await createAcceptedMeetup();
    const { path } = getCodeReference(meetupId, bob.userId);
    expect((await fetchDocument(bob, path)).status).toBe(200);
    expect((await fetchDocument(alice, path)).status).toBe(403);
  });

  test('the meetup document holds no code', async () => {
    const { meetupId } = await createCheckedInMeetup();
    expect(JSON.stringify(await getMeetup(meetupId))).not.toMatch(/"\d{6}"/);
  });

  test('a data export holds only the own code', async () => {
    const { alice, aliceCode } = await createAcceptedMeetup();
    const { meetupCodes } = await alice.call(exportDataEndpoint, {});
    expect(meetupCodes).toMatchObject([{ code: aliceCode }]);
  });
});

test('losing verification cancels an accepted meetup', async () => {
  const { alice, meetupId } = await createAcceptedMeetup();
  await alice.call(setUniversityEndpoint, { universityId: 'usp.br' });
  expect((await getMeetup(meetupId)).state).toBe('cancelled');
});
