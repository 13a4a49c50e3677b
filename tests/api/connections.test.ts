import { confirmAdulthoodEndpoint } from '@carrel/common/api/accounts';
import {
  acceptConnectionEndpoint,
  dismissRequestEndpoint,
  leaveConnectionEndpoint,
  requestConnectionEndpoint,
} from '@carrel/common/api/connections';
import { personCardEndpoint, setRealNameEndpoint } from '@carrel/common/api/profiles';
import { DAY_MS } from '@carrel/common/duration';
import { describe, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { createChat, getConnection } from '../support/chats';
import {
  changeProfile,
  createMember,
  getBirthYear,
  VERIFIED,
  type MemberOptions,
} from '../support/members';

const UNAVAILABLE = { code: 'person_unavailable' };

async function createRequest(aliceOptions: MemberOptions = {}, bobOptions: MemberOptions = {}) {
  const [alice, bob] = await Promise.all([createMember(aliceOptions), createMember(bobOptions)]);
  const { connectionId } = await alice.call(requestConnectionEndpoint, {
    userId: bob.userId,
    note: ' Hello ',
  });
  return { alice, bob, connectionId };
}

describe('requests', () => {
  test('a request is pending and carries its note and the match score', async () => {
    const { connectionId } = await createRequest();
    expect(await getConnection(connectionId)).toMatchObject({
      state: 'pending',
      requestNote: 'Hello',
      matchScore: 80,
    });
  });

  test('the sender cannot accept their own request', async () => {
    const { alice, connectionId } = await createRequest();
    await expect(alice.call(acceptConnectionEndpoint, { connectionId })).rejects.toMatchObject({
      code: 'request_closed',
    });
  });

  test('simultaneous crossed requests accept each other', async () => {
    const [alice, bob] = await Promise.all([createMember(), createMember()]);
    const [{ connectionId }] = await Promise.all([
      alice.call(requestConnectionEndpoint, { userId: bob.userId }),
      bob.call(requestConnectionEndpoint, { userId: alice.userId }),
    ]);
    expect((await getConnection(connectionId)).state).toBe('active');
  });

  test('a declined person cannot ask again', async () => {
    const { alice, bob, connectionId } = await createRequest();
    await bob.call(dismissRequestEndpoint, { connectionId });
    await expect(
      alice.call(requestConnectionEndpoint, { userId: bob.userId }),
    ).rejects.toMatchObject(UNAVAILABLE);
  });

  test('a withdrawn request cannot be accepted', async () => {
    const { alice, bob, connectionId } = await createRequest();
    await alice.call(dismissRequestEndpoint, { connectionId });
    await expect(bob.call(acceptConnectionEndpoint, { connectionId })).rejects.toMatchObject({
      code: 'request_closed',
    });
  });

  test('a withdrawn request cannot be repeated at once', async () => {
    const { alice, bob, connectionId } = await createRequest();
    await alice.call(dismissRequestEndpoint, { connectionId });
    await expect(
      alice.call(requestConnectionEndpoint, { userId: bob.userId }),
    ).rejects.toMatchObject(UNAVAILABLE);
  });

  test('a request expires after 14 days, before any job has run', async () => {
    const { bob, connectionId } = await createRequest();
    backend.advanceTime(14 * DAY_MS);
    await expect(bob.call(acceptConnectionEndpoint, { connectionId })).rejects.toMatchObject({
      code: 'request_closed',
    });
  });

  test('the scheduled job ends an expired request', async () => {
    const { connectionId } = await createRequest();
    backend.advanceTime(14 * DAY_MS);
    await backend.runSchedule();
    expect((await getConnection(connectionId)).state).toBe('ended');
  });

  test('someone who was left cannot ask again', async () => {
    const { alice, bob, connectionId } = await createChat();
    await alice.call(leaveConnectionEndpoint, { connectionId });
    await expect(
      bob.call(requestConnectionEndpoint, { userId: alice.userId }),
    ).rejects.toMatchObject(UNAVAILABLE);
  });

  test('a new avatar reaches the connection', async () => {
    const { alice, connectionId } = await createChat({
      avatar: { shape: 'circle', colour: 'red', emoji: '🦉' },
    });
    const avatar = { shape: 'arch', colour: 'pink', emoji: '🔭' } as const;
    await changeProfile(alice, { avatar });
    expect((await getConnection(connectionId)).personas[alice.userId].avatar).toEqual(avatar);
  });
});

describe('age separation', () => {
  const minor = { birthYear: getBirthYear(15) };
  const verifiedMentor = { role: 'mentor', profile: VERIFIED } as const;

  test.each([
    ['an adult student cannot ask a minor', {}, minor],
    ['a verified mentor cannot ask a minor', verifiedMentor, minor],
    ['a minor cannot ask an adult student', minor, { profile: VERIFIED }],
    [
      'a minor cannot ask a mentor verified only by e-mail',
      minor,
      { role: 'mentor', profile: { ...VERIFIED, verificationMethod: 'email' } },
    ],
  ] as const)('%s', async (_name, requester, recipient) => {
    await expect(createRequest(requester, recipient)).rejects.toMatchObject(UNAVAILABLE);
  });

  test('a minor can connect with a verified mentor', async () => {
    const { connectionId } = await createChat(minor, verifiedMentor);
    expect((await getConnection(connectionId)).state).toBe('active');
  });

  test('a mentor who has lost verification cannot accept a minor', async () => {
    const { bob, connectionId } = await createRequest(minor, verifiedMentor);
    await changeProfile(bob, { verification: 'none', verificationMethod: null });
    await expect(bob.call(acceptConnectionEndpoint, { connectionId })).rejects.toMatchObject(
      UNAVAILABLE,
    );
  });

  test("an adult cannot read a minor's card", async () => {
    const [adult, child] = await Promise.all([createMember(verifiedMentor), createMember(minor)]);
    await expect(adult.call(personCardEndpoint, { userId: child.userId })).rejects.toMatchObject(
      UNAVAILABLE,
    );
  });

  test("a mentor's new name ends their chat with a minor", async () => {
    const { bob, connectionId } = await createChat(minor, verifiedMentor);
    await bob.call(setRealNameEndpoint, { realName: 'Someone Else' });
    expect((await getConnection(connectionId)).state).toBe('ended');
  });

  test('a request between minors ends with the year, when one of them may become an adult', async () => {
    const nextYearStart = new Date(Date.UTC(new Date().getUTCFullYear() + 1, 0, 1));
    backend.setTime(new Date(nextYearStart.getTime() - DAY_MS));
    const { connectionId } = await createRequest(minor, minor);
    expect((await getConnection(connectionId)).requestExpiresAt).toEqual(nextYearStart);
  });

  test('turning 18 cancels pending requests with minors', async () => {
    const { alice, connectionId } = await createRequest(
      { birthYear: getBirthYear(18), hasHadBirthday: false },
      minor,
    );
    await alice.call(confirmAdulthoodEndpoint, {});
    expect((await getConnection(connectionId)).state).toBe('ended');
  });
});

describe('capacity', () => {
  const mentorWithOneSeat = { role: 'mentor', profile: { capacity: 1 } } as const;

  test('a paused mentor cannot be asked', async () => {
    await expect(
      createRequest({}, { role: 'mentor', profile: { isPaused: true } }),
    ).rejects.toMatchObject(UNAVAILABLE);
  });

  test('a full mentor cannot be asked', async () => {
    const { bob: mentor } = await createChat({}, mentorWithOneSeat);
    await expect(
      (await createMember()).call(requestConnectionEndpoint, { userId: mentor.userId }),
    ).rejects.toMatchObject(UNAVAILABLE);
  });

  test('leaving frees a seat', async () => {
    const { alice, bob: mentor, connectionId } = await createChat({}, mentorWithOneSeat);
    await alice.call(leaveConnectionEndpoint, { connectionId });
    await expect(
      (await createMember()).call(requestConnectionEndpoint, { userId: mentor.userId }),
    ).resolves.toMatchObject({ isActive: false });
  });

  test('simultaneous accepts never exceed the capacity', async () => {
    const { bob: mentor, connectionId } = await createRequest({}, mentorWithOneSeat);
    const second = await (
      await createMember()
    ).call(requestConnectionEndpoint, { userId: mentor.userId });
    const results = await Promise.allSettled(
      [connectionId, second.connectionId].map((id) =>
        mentor.call(acceptConnectionEndpoint, { connectionId: id }),
      ),
    );
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});
