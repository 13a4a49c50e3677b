import { buildProfile } from '@carrel/backend/models/accounts';
import { deleteQueryResults, readQuery } from '@carrel/backend/models/database';
import { assignShards, getLeaderboardShards } from '@carrel/backend/models/leaderboardShards';
import { getProfiles } from '@carrel/backend/models/profiles';
import { getProgressDocuments } from '@carrel/backend/models/progress';
import { suspendAccount } from '@carrel/backend/models/suspension';
import { requestDeletionEndpoint } from '@carrel/common/api/accounts';
import { blockUserEndpoint } from '@carrel/common/api/blocks';
import {
  leaderboardEndpoint,
  setListingEndpoint,
  type LeaderboardSelection,
} from '@carrel/common/api/progress';
import { DAY_MS } from '@carrel/common/duration';
import type { Profile } from '@carrel/common/entities/profile';
import { buildEmptyProgress } from '@carrel/common/entities/progress';
import { getWeekEnd } from '@carrel/common/rules/xp';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { backend } from '../support/backend';
import {
  buildNewAccount,
  changeProfile,
  createMember,
  getBirthYear,
  getProfile,
  VERIFIED,
  type Member,
} from '../support/members';
import { createMemberWithXp, grantAwards, setXp } from '../support/progress';

beforeEach(async () => {
  // No test may cross a week boundary by accident.
  backend.setTime(getWeekEnd(new Date()));
  await deleteQueryResults(getLeaderboardShards());
  await deleteQueryResults(getProgressDocuments());
});

function getLeaderboard(viewer: Member, selection?: Partial<LeaderboardSelection>) {
  return viewer.call(leaderboardEndpoint, { period: 'allTime', scope: 'world', ...selection });
}

/** Entries have no id, so the tests identify people by their XP. */
async function listXp(...parameters: Parameters<typeof getLeaderboard>) {
  return (await getLeaderboard(...parameters)).entries.map(({ xp }) => xp);
}

async function listRanks(viewer: Member) {
  return (await getLeaderboard(viewer)).entries.map(({ rank }) => rank);
}

/** Creates people who share the first shard, with 1000, 999, 998… XP. */
async function populateShard(personCount: number) {
  const profiles: Profile[] = [];
  while (profiles.length < personCount) {
    const profile = await buildProfile(randomUUID(), buildNewAccount(), backend.getTime());
    const progress = { ...buildEmptyProgress(profile.userId), xp: 1000 - profiles.length };
    const { shardIds } = assignShards(progress, profile, backend.getTime());
    if (!shardIds.allTime[0].endsWith('_0')) continue;
    await getProfiles().doc(profile.userId).create(profile);
    await setXp(profile, progress.xp);
    profiles.push(profile);
  }
  return profiles;
}

describe('ranking', () => {
  test('an entry holds a persona, XP and a rank, and no id', async () => {
    const { pseudonym, avatar } = await getProfile(await createMemberWithXp(40));
    expect(await getLeaderboard(await createMember())).toEqual({
      entries: [{ pseudonym, avatar, role: 'student', xp: 40, rank: 1, isOwn: false }],
      ownEntry: null,
    });
  });

  test('people with equal XP share a rank', async () => {
    const [viewer] = await Promise.all([10, 20, 20, 30].map((xp) => createMemberWithXp(xp)));
    expect(await listRanks(viewer)).toEqual([1, 2, 2, 4]);
  });

  test('an award moves its owner up at once', async () => {
    const [viewer, rival] = await Promise.all([20, 10].map((xp) => createMemberWithXp(xp)));
    await grantAwards(rival, 'meetup');
    expect(await listXp(viewer)).toEqual([60, 20]);
  });

  test('a person below the top 30 receives their own rank', async () => {
    await populateShard(85);
    const { entries, ownEntry } = await getLeaderboard(await createMemberWithXp(930));
    expect({ entryCount: entries.length, rank: ownEntry?.rank }).toEqual({
      entryCount: 30,
      rank: 71,
    });
  });

  test('a rank below the top 30 follows people who move within and across bands', async () => {
    const profiles = await populateShard(40);
    const viewer = await createMemberWithXp(965);
    await setXp(profiles[38], 990);
    await setXp(profiles[39], 1500);
    await setXp(profiles[0], 1100);
    expect((await getLeaderboard(viewer)).ownEntry?.rank).toBe(38);
  });

  test('people who were trimmed from a shard return when its leaders depart', async () => {
    const profiles = await populateShard(85);
    for (const profile of profiles.slice(0, 20)) await changeProfile(profile, { status: 'banned' });
    const expectedXp = Array.from({ length: 30 }, (_, index) => 980 - index);
    expect(await listXp(await createMember())).toEqual(expectedXp);
  });
});

describe('periods and scopes', () => {
  test.each([
    ['week', [15]],
    ['allTime', [100, 55]],
  ] as const)('in the next week, the "%s" leaderboard lists %j', async (period, expectedXp) => {
    const [viewer, rival] = await Promise.all([100, 40].map((xp) => createMemberWithXp(xp)));
    backend.advanceTime(7 * DAY_MS);
    await grantAwards(rival, 'call');
    expect(await listXp(viewer, { period })).toEqual(expectedXp);
  });

  test.each(['week', 'allTime'] as const)(
    'the "%s" university leaderboard omits other universities',
    async (period) => {
      await createMemberWithXp(30, { universityId: 'ethz.ch' });
      await createMemberWithXp(20);
      const viewer = await createMemberWithXp(10);
      expect(await listXp(viewer, { period, scope: 'university' })).toEqual([20, 10]);
    },
  );

  test('a person who changes university leaves its leaderboard', async () => {
    await changeProfile(await createMemberWithXp(30), { universityId: 'ethz.ch' });
    expect(await listXp(await createMemberWithXp(10), { scope: 'university' })).toEqual([10]);
  });

  test('a person with no university has no university leaderboard', async () => {
    const viewer = await createMember({ role: 'mentor', universityId: null });
    await expect(getLeaderboard(viewer, { scope: 'university' })).rejects.toMatchObject({
      code: 'university_required',
    });
  });
});

describe('age groups', () => {
  const createMinorWithXp = (xp: number, age = 15) =>
    createMemberWithXp(xp, { birthYear: getBirthYear(age) });

  test('not even a verified mentor sees a minor', async () => {
    await createMinorWithXp(30);
    const mentor = await createMemberWithXp(10, { role: 'mentor', profile: VERIFIED });
    expect(await listXp(mentor)).toEqual([10]);
  });

  test('a minor sees only minors and verified mentors', async () => {
    await createMemberWithXp(50, { profile: VERIFIED });
    await createMemberWithXp(40, { role: 'mentor' });
    await createMemberWithXp(30, { role: 'mentor', profile: VERIFIED });
    await createMinorWithXp(20);
    expect(await listXp(await createMinorWithXp(10))).toEqual([30, 20, 10]);
  });

  test('a person is hidden from minors as soon as adulthood starts', async () => {
    const viewer = await createMinorWithXp(10, 14);
    backend.setTime((await getProfile(await createMinorWithXp(30, 17))).adultFrom);
    expect(await listXp(viewer)).toEqual([10]);
  });

  test("the schedule moves a new adult to the adults' leaderboard", async () => {
    const viewer = await createMemberWithXp(10);
    backend.setTime((await getProfile(await createMinorWithXp(30, 17))).adultFrom);
    await backend.runSchedule();
    expect(await listXp(viewer)).toEqual([30, 10]);
  });
});

describe('hidden people', () => {
  test('a block hides both people from each other', async () => {
    const [alice, bob] = await Promise.all([10, 20].map((xp) => createMemberWithXp(xp)));
    await alice.call(blockUserEndpoint, { userId: bob.userId });
    expect([await listXp(alice), await listXp(bob)]).toEqual([[10], [20]]);
  });

  test('a block leaves no gap in the ranks', async () => {
    const [alice, bob] = await Promise.all([10, 20, 30].map((xp) => createMemberWithXp(xp)));
    await bob.call(blockUserEndpoint, { userId: alice.userId });
    expect(await listRanks(alice)).toEqual([1, 2]);
  });

  test.each(['banned', 'deleting'] as const)(
    'a %s account is hidden before any trigger runs',
    async (status) => {
      const [viewer, rival] = await Promise.all([10, 20].map((xp) => createMemberWithXp(xp)));
      await suspendAccount(backend.getContext(), rival.userId, { status });
      expect(await listXp(viewer)).toEqual([10]);
    },
  );

  test('a person returns when their ban is lifted', async () => {
    const [viewer, rival] = await Promise.all([10, 20].map((xp) => createMemberWithXp(xp)));
    await changeProfile(rival, { status: 'banned' });
    await changeProfile(rival, { status: 'active' });
    expect(await listXp(viewer)).toEqual([20, 10]);
  });

  test("a purge removes the person's id from every week's shards", async () => {
    const member = await createMemberWithXp(20);
    backend.advanceTime(7 * DAY_MS);
    await grantAwards(member, 'call');
    await member.call(requestDeletionEndpoint, { isConfirmed: true });
    backend.advanceTime(15 * DAY_MS);
    await backend.runSchedule();
    expect(JSON.stringify(await readQuery(getLeaderboardShards()))).not.toContain(member.userId);
  });
});

describe('leaving', () => {
  test('a person who has left stays hidden after an award', async () => {
    const [viewer, rival] = await Promise.all([10, 20].map((xp) => createMemberWithXp(xp)));
    await rival.call(setListingEndpoint, { isListed: false });
    await grantAwards(rival, 'call');
    expect(await listXp(viewer)).toEqual([10]);
  });

  test('a person who has left has no rank', async () => {
    const member = await createMemberWithXp(20);
    await member.call(setListingEndpoint, { isListed: false });
    expect(await getLeaderboard(member)).toEqual({ entries: [], ownEntry: null });
  });

  test('a person returns with the XP that they earned while hidden', async () => {
    const [viewer, rival] = await Promise.all([10, 20].map((xp) => createMemberWithXp(xp)));
    await rival.call(setListingEndpoint, { isListed: false });
    await grantAwards(rival, 'call');
    await rival.call(setListingEndpoint, { isListed: true });
    expect(await listXp(viewer)).toEqual([35, 10]);
  });
});
