import { leaveConnectionEndpoint } from '@carrel/common/api/connections';
import { proposeMeetupEndpoint } from '@carrel/common/api/meetups';
import { DAY_MS } from '@carrel/common/duration';
import { beforeEach, describe, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { createChat, listMessages, listNoticeKinds, type Chat } from '../support/chats';
import {
  createEligibleChat,
  createProposedMeetup,
  getMeetup,
  sendProposal,
} from '../support/meetups';
import { createMember, getBirthYear, VERIFIED } from '../support/members';

const UNVERIFIED = { profile: undefined };
const VERIFIED_BY_EMAIL = { profile: { ...VERIFIED, verificationMethod: 'email' } } as const;

function proposeAt({ alice, connectionId }: Chat, time: string, venueId = 'Kraków/Rynek Główny') {
  return alice.call(proposeMeetupEndpoint, { connectionId, venueId, startsAt: Date.parse(time) });
}

describe('a proposal', () => {
  test('stores the listed venue and the start time', async () => {
    backend.setTime(new Date('2030-03-01T12:00Z'));
    const { meetupId } = await proposeAt(await createEligibleChat(), '2030-03-02T12:00Z');
    expect(await getMeetup(meetupId)).toMatchObject({
      state: 'proposed',
      venueName: 'Rynek Główny',
      venueLat: 50.062,
      venueLng: 19.937,
      startsAt: new Date('2030-03-02T12:00Z'),
    });
  });

  test('with a venue off the list is refused', async () => {
    backend.setTime(new Date('2030-03-01T12:00Z'));
    const proposal = proposeAt(await createEligibleChat(), '2030-03-02T12:00Z', 'Kraków/My flat');
    await expect(proposal).rejects.toMatchObject({ code: 'venue_unknown' });
  });

  test('posts a system message', async () => {
    const { connectionId } = await createProposedMeetup();
    expect((await listMessages(connectionId)).at(-1)?.body).toBe('meetupProposed');
  });

  test('notifies the partner', async () => {
    const { bob } = await createProposedMeetup();
    expect(await listNoticeKinds(bob)).toContain('meetupProposed');
  });

  test('that crosses another yields one meetup', async () => {
    const { alice, bob, connectionId } = await createEligibleChat();
    const results = await Promise.allSettled(
      [alice, bob].map((member) => sendProposal(member, connectionId)),
    );
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'meetup_exists' } },
    ]);
  });

  test('can follow an expired one before the schedule has run', async () => {
    const { alice, connectionId } = await createProposedMeetup();
    backend.advanceTime(DAY_MS);
    await expect(sendProposal(alice, connectionId)).resolves.toHaveProperty('meetupId');
  });
});

describe('start time', () => {
  beforeEach(() => backend.setTime(new Date('2030-03-01T12:00Z')));

  // Kraków's clocks go forward on 31 March 2030, and Sydney's go back on 7 April 2030.
  const KRAKOW_VENUE = 'Kraków/Rynek Główny';
  const SYDNEY_VENUE = 'Sydney/Martin Place';

  test.each([
    ['07:59, proposed from Tokyo', '2030-03-30T15:59+09:00', KRAKOW_VENUE],
    ['22:01, proposed from New York', '2030-03-30T17:01-04:00', KRAKOW_VENUE],
    ['07:59 on the day that clocks go forward', '2030-03-31T14:59+09:00', KRAKOW_VENUE],
    ['22:01 on the day that clocks go forward', '2030-03-31T16:01-04:00', KRAKOW_VENUE],
    ['07:59 on the day that clocks go back', '2030-04-06T17:59-04:00', SYDNEY_VENUE],
    ['22:01 on the day that clocks go back', '2030-04-07T14:01+02:00', SYDNEY_VENUE],
  ])('is refused at the venue’s %s', async (_description, time, venueId) => {
    await expect(proposeAt(await createEligibleChat(), time, venueId)).rejects.toMatchObject({
      code: 'meetup_hours_invalid',
    });
  });

  test.each([
    ['08:00 on the day that clocks go forward', '2030-03-31T02:00-04:00', KRAKOW_VENUE],
    ['22:00 on the day that clocks go forward', '2030-04-01T05:00+09:00', KRAKOW_VENUE],
    ['08:00 on the day that clocks go back', '2030-04-07T00:00+02:00', SYDNEY_VENUE],
    ['22:00 on the day that clocks go back', '2030-04-07T05:00-07:00', SYDNEY_VENUE],
  ])(
    'is allowed at the venue’s %s, in the proposer’s night',
    async (_description, time, venueId) => {
      await expect(proposeAt(await createEligibleChat(), time, venueId)).resolves.toHaveProperty(
        'meetupId',
      );
    },
  );

  test.each([
    ['in the past', '2030-03-01T11:00Z'],
    ['more than 90 days ahead', '2030-05-31T12:00Z'],
  ])('is refused %s', async (_description, time) => {
    await expect(proposeAt(await createEligibleChat(), time)).rejects.toMatchObject({
      code: 'meetup_date_invalid',
    });
  });

  test('in a year when the partner was a minor does not disclose that', async () => {
    const chat = await createEligibleChat({ birthYear: 1990 }, { birthYear: 2005 });
    await expect(proposeAt(chat, '2020-06-01T12:00Z')).rejects.toMatchObject({
      code: 'meetup_date_invalid',
    });
  });
});

describe('eligibility', () => {
  test('an unrevealed pair is refused', async () => {
    const { alice, connectionId } = await createChat({ profile: VERIFIED }, { profile: VERIFIED });
    await expect(sendProposal(alice, connectionId)).rejects.toMatchObject({
      code: 'reveal_required',
    });
  });

  test('an unverified proposer is refused', async () => {
    const { alice, connectionId } = await createEligibleChat(UNVERIFIED);
    await expect(sendProposal(alice, connectionId)).rejects.toMatchObject({
      code: 'meetup_verification_required',
    });
  });

  test('a proposal to an unverified partner is refused', async () => {
    const { alice, connectionId } = await createEligibleChat({}, UNVERIFIED);
    await expect(sendProposal(alice, connectionId)).rejects.toMatchObject({
      code: 'partner_unverified',
    });
  });

  test('adults who are verified by e-mail can meet', async () => {
    const { alice, connectionId } = await createEligibleChat(VERIFIED_BY_EMAIL, VERIFIED_BY_EMAIL);
    await expect(sendProposal(alice, connectionId)).resolves.toHaveProperty('meetupId');
  });

  test.each([
    ['minor', 'alice'],
    ['adult', 'bob'],
  ] as const)(
    'a minor with an adult is refused when the %s proposes',
    async (_ageGroup, proposer) => {
      const chat = await createEligibleChat({ birthYear: getBirthYear(15) }, { role: 'mentor' });
      await expect(sendProposal(chat[proposer], chat.connectionId)).rejects.toMatchObject({
        code: 'age_groups_differ',
      });
    },
  );

  test('two minors with ID checks can meet', async () => {
    const minor = { birthYear: getBirthYear(15) };
    const { alice, connectionId } = await createEligibleChat(minor, minor);
    await expect(sendProposal(alice, connectionId)).resolves.toHaveProperty('meetupId');
  });

  test('two minors are refused when one age is only self-declared', async () => {
    const minor = { birthYear: getBirthYear(15) };
    const { alice, connectionId } = await createEligibleChat(minor, {
      ...minor,
      ...VERIFIED_BY_EMAIL,
    });
    await expect(sendProposal(alice, connectionId)).rejects.toMatchObject({
      code: 'minor_id_check_required',
    });
  });

  test.each([2012, 2015])(
    'a minor gets one refusal for next year, with a partner born in %i',
    async (birthYear) => {
      backend.setTime(new Date('2030-12-20T12:00Z'));
      const chat = await createEligibleChat(
        { birthYear: 2015 },
        { birthYear, hasHadBirthday: false },
      );
      await expect(proposeAt(chat, '2031-01-05T12:00Z')).rejects.toMatchObject({
        code: 'meetup_next_year',
      });
    },
  );

  test('an ended connection is refused', async () => {
    const { alice, bob, connectionId } = await createEligibleChat();
    await bob.call(leaveConnectionEndpoint, { connectionId });
    await expect(sendProposal(alice, connectionId)).rejects.toMatchObject({
      code: 'connection_inactive',
    });
  });

  test('a third person is refused', async () => {
    const { connectionId } = await createEligibleChat();
    const stranger = await createMember({ profile: VERIFIED });
    await expect(sendProposal(stranger, connectionId)).rejects.toMatchObject({ code: 'not_found' });
  });
});
