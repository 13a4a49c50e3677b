import { readQuery } from '@carrel/backend/models/database';
import { getProgress } from '@carrel/backend/models/progress';
import { suspendAccount } from '@carrel/backend/models/suspension';
import { awardXp, getUserAchievements } from '@carrel/backend/models/xpEvents';
import { countMessage } from '@carrel/backend/tasks/countMessage';
import { getConnections } from '@carrel/backend/models/connections';
import { requestRevealEndpoint } from '@carrel/common/api/reveal';
import { DAY_MS } from '@carrel/common/duration';
import { getDayEnd } from '@carrel/common/rules/xp';
import { beforeEach, describe, expect, test } from 'vitest';
import { backend } from '../support/backend';
import { createChat, exchangeMessages, sendMessage, writeMessage } from '../support/chats';
import { createMember, getProfile, type Member } from '../support/members';
import { grantAwards, listXpEvents } from '../support/progress';

// No test may cross midnight by accident.
beforeEach(() => backend.setTime(getDayEnd(new Date())));

async function getXpAfterJobs(...members: Member[]) {
  await backend.runDueJobs();
  return Promise.all(members.map(async (member) => (await getProfile(member)).xp));
}

async function createChatWithCount(messageCount: number) {
  const chat = await createChat();
  await getConnections().doc(chat.connectionId).update({ messageCount });
  return chat;
}

async function createCappedMember() {
  const member = await createMember();
  await grantAwards(member, 'meetup', 'meetup', 'meetup', 'meetup');
  return member;
}

async function listAchievementIds({ userId }: Member) {
  const achievements = await readQuery(getUserAchievements().where('userId', '==', userId));
  return achievements.map(({ achievementId }) => achievementId).sort();
}

function completeCoachSession({ userId }: Member) {
  return backend.getContext().emitEvent('coachSessionCompleted', { sessionId: 'session', userId });
}

describe('sources', () => {
  test('a first message earns 5 XP for its sender only', async () => {
    const { alice, bob, connectionId } = await createChat();
    await sendMessage(alice, connectionId, 'Hello');
    expect(await getXpAfterJobs(alice, bob)).toEqual([5, 0]);
  });

  test('each member earns for their own first message and not for later ones', async () => {
    const chat = await createChat();
    await exchangeMessages(chat, 4);
    expect(await getXpAfterJobs(chat.alice, chat.bob)).toEqual([5, 5]);
  });

  test('the 49th message earns nothing for the partner', async () => {
    const { alice, bob, connectionId } = await createChatWithCount(48);
    await sendMessage(alice, connectionId, 'Hello');
    expect(await getXpAfterJobs(bob)).toEqual([0]);
  });

  test('the 50th message earns 20 XP for both', async () => {
    const { alice, bob, connectionId } = await createChatWithCount(49);
    await sendMessage(alice, connectionId, 'Hello');
    expect(await getXpAfterJobs(alice, bob)).toEqual([5 + 20, 20]);
  });

  test('a reveal earns 30 XP for both', async () => {
    const { alice, bob, connectionId } = await createChat();
    await Promise.all(Array.from({ length: 50 }, () => writeMessage(alice, connectionId, 'Hi')));
    for (const member of [alice, bob]) await member.call(requestRevealEndpoint, { connectionId });
    expect(await getXpAfterJobs(alice, bob)).toEqual([30, 30]);
  });

  test('a completed call earns 15 XP for both', async () => {
    const { alice, bob } = await createChat();
    const memberIds = [alice.userId, bob.userId];
    await backend.getContext().emitEvent('callCompleted', { callId: 'call', memberIds });
    expect(await getXpAfterJobs(alice, bob)).toEqual([15, 15]);
  });

  test('acceptance 9: a check-in earns 50 XP for both', async () => {
    const { alice, bob } = await createChat();
    const memberIds = [alice.userId, bob.userId];
    await backend.getContext().emitEvent('meetupCheckedIn', { meetupId: 'meetup', memberIds });
    expect(await getXpAfterJobs(alice, bob)).toEqual([50, 50]);
  });

  test('a coach session earns 10 XP', async () => {
    const member = await createMember();
    await completeCoachSession(member);
    expect(await getXpAfterJobs(member)).toEqual([10]);
  });

  test("the profile's level follows its XP", async () => {
    expect(await getProfile(await createCappedMember())).toMatchObject({ xp: 200, level: 3 });
  });

  test('an award that was queued before a deletion request is dropped', async () => {
    const member = await createMember();
    await completeCoachSession(member);
    await suspendAccount(backend.getContext(), member.userId, { status: 'deleting' });
    expect(await getXpAfterJobs(member)).toEqual([0]);
  });
});

describe('delivery', () => {
  test('repeated, overlapping and reversed triggers award once', async () => {
    const { alice, bob, connectionId } = await createChatWithCount(47);
    const messages = await Promise.all(
      [alice, bob, alice, bob, alice, bob].map((sender) =>
        writeMessage(sender, connectionId, 'Hi'),
      ),
    );
    await Promise.all(
      [...messages.toReversed(), ...messages].map((message) =>
        countMessage(backend.getContext(), message),
      ),
    );
    expect(await getXpAfterJobs(alice, bob)).toEqual([25, 25]);
  });

  test('a count that has jumped past 50 still awards', async () => {
    const { alice, bob, connectionId } = await createChatWithCount(300);
    await sendMessage(alice, connectionId, 'Hello');
    expect(await getXpAfterJobs(bob)).toEqual([20]);
  });

  test('a message enqueues no award once its awards are granted', async () => {
    const { alice, connectionId } = await createChatWithCount(49);
    await sendMessage(alice, connectionId, 'Hello');
    await backend.runDueJobs();
    await sendMessage(alice, connectionId, 'Hello again');
    expect(backend.queuedJobs.map(({ job }) => job.name)).not.toContain('awardMessageXp');
  });

  test('simultaneous runs of one job award once', async () => {
    const member = await createMember();
    const award = { userId: member.userId, reason: 'call', causeId: 'call' } as const;
    await Promise.all(Array.from({ length: 5 }, () => awardXp(backend.getContext(), award)));
    expect(await getXpAfterJobs(member)).toEqual([15]);
  });

  test('the action finishes before its award is written', async () => {
    const member = await createMember();
    await completeCoachSession(member);
    expect(await listXpEvents(member)).toEqual([]);
  });

  test('an award is not lost when the queue is down', async () => {
    const member = await createMember();
    backend.dependencies.jobQueue = { enqueue: () => Promise.reject(new Error('Queue is down.')) };
    await completeCoachSession(member);
    expect(await getXpAfterJobs(member)).toEqual([10]);
  });
});

describe('daily cap', () => {
  test('an award that crosses the cap is reduced to the remainder', async () => {
    const member = await createMember();
    await grantAwards(member, 'meetup', 'meetup', 'meetup', 'reveal', 'meetup');
    expect((await listXpEvents(member))[0]).toMatchObject({ reason: 'meetup', points: 20 });
  });

  test('thirty simultaneous awards stop at the cap, and the total equals the sum of the events', async () => {
    const member = await createMember();
    await Promise.all(Array.from({ length: 30 }, () => grantAwards(member, 'call')));
    const events = await listXpEvents(member);
    expect({
      eventCount: events.length,
      eventXp: events.reduce((total, { points }) => total + points, 0),
      progressXp: (await getProgress(member.userId)).xp,
      profileXp: (await getProfile(member)).xp,
    }).toEqual({ eventCount: 30, eventXp: 200, progressXp: 200, profileXp: 200 });
  });

  test('the cap resets on the next day', async () => {
    const member = await createCappedMember();
    backend.advanceTime(DAY_MS);
    await completeCoachSession(member);
    expect(await getXpAfterJobs(member)).toEqual([210]);
  });

  test('a capped award earns nothing when it is redelivered on the next day', async () => {
    const member = await createCappedMember();
    await completeCoachSession(member);
    await backend.runDueJobs();
    backend.advanceTime(DAY_MS);
    await completeCoachSession(member);
    expect(await getXpAfterJobs(member)).toEqual([200]);
  });
});

describe('achievements', () => {
  test.each([
    [9, ['familiarFace', 'unmasked']],
    [10, ['familiarFace', 'openBook', 'unmasked']],
  ])('%i reveals unlock %j', async (revealCount, expectedIds) => {
    const member = await createMember();
    await grantAwards(member, ...Array<'reveal'>(revealCount).fill('reveal'));
    expect(await listAchievementIds(member)).toEqual(expectedIds);
  });

  test('an award with no points left still unlocks its achievement', async () => {
    const member = await createCappedMember();
    await grantAwards(member, 'call');
    expect(await listAchievementIds(member)).toContain('firstCall');
  });
});
