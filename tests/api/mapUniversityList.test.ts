import { createBatch, deleteQueryResults } from '@carrel/backend/models/database';
import { getProfiles } from '@carrel/backend/models/profiles';
import { blockUserEndpoint } from '@carrel/common/api/blocks';
import { listUniversityMembersEndpoint } from '@carrel/common/api/map';
import type { MatchFilter } from '@carrel/common/api/matches';
import { beforeEach, expect, test } from 'vitest';
import { createMember, getBirthYear, getProfile, VERIFIED, type Member } from '../support/members';

beforeEach(() => deleteQueryResults(getProfiles()));

async function listMemberIds(viewer: Member, role: MatchFilter = 'everyone') {
  const { cards } = await viewer.call(listUniversityMembersEndpoint, { role });
  return cards.map((card) => card.userId);
}

test("the list holds the other members of the viewer's university", async () => {
  const [viewer, peer] = await Promise.all([
    createMember(),
    createMember(),
    createMember({ universityId: 'ox.ac.uk' }),
  ]);
  expect(await listMemberIds(viewer)).toEqual([peer.userId]);
});

test('the role filter keeps one role', async () => {
  const [viewer, professor] = await Promise.all([
    createMember(),
    createMember({ role: 'professor' }),
    createMember(),
  ]);
  expect(await listMemberIds(viewer, 'professor')).toEqual([professor.userId]);
});

test('a verified mentor finds no minor', async () => {
  await createMember({ birthYear: getBirthYear(16) });
  expect(await listMemberIds(await createMember({ role: 'mentor', profile: VERIFIED }))).toEqual(
    [],
  );
});

test('a minor without a checked ID finds no minor', async () => {
  await createMember({ birthYear: getBirthYear(16) });
  expect(await listMemberIds(await createMember({ birthYear: getBirthYear(16) }))).toEqual([]);
});

test('a verified minor finds only minors and verified mentors or professors', async () => {
  const [viewer, minor, mentor] = await Promise.all([
    createMember({ birthYear: getBirthYear(16), profile: VERIFIED }),
    createMember({ birthYear: getBirthYear(17) }),
    createMember({ role: 'mentor', profile: VERIFIED }),
    createMember({ role: 'mentor' }),
    createMember({ profile: VERIFIED }),
  ]);
  expect(await listMemberIds(viewer)).toEqual([minor.userId, mentor.userId].sort());
});

test('a block hides both people from each other', async () => {
  const [blocker, blocked] = await Promise.all([createMember(), createMember()]);
  await blocker.call(blockUserEndpoint, { userId: blocked.userId });
  expect([await listMemberIds(blocker), await listMemberIds(blocked)]).toEqual([[], []]);
});

test('a banned member is not listed', async () => {
  await createMember({ profile: { status: 'banned' } });
  expect(await listMemberIds(await createMember())).toEqual([]);
});

test('pupils without a university are not a list', async () => {
  const pupilOptions = { birthYear: getBirthYear(15), universityId: null };
  await createMember(pupilOptions);
  expect(await listMemberIds(await createMember(pupilOptions))).toEqual([]);
});

test('two pages list forty members once each', async () => {
  const viewer = await createMember();
  const template = await getProfile(viewer);
  const userIds = Array.from({ length: 40 }, (_, index) => `member-${index + 10}`);
  const batch = createBatch();
  for (const userId of userIds) batch.set(getProfiles().doc(userId), { ...template, userId });
  await batch.commit();

  const firstPage = await viewer.call(listUniversityMembersEndpoint, { role: 'everyone' });
  const afterUserId = firstPage.cards.at(-1)?.userId;
  const secondPage = await viewer.call(listUniversityMembersEndpoint, {
    role: 'everyone',
    afterUserId,
  });
  expect([...firstPage.cards, ...secondPage.cards].map((card) => card.userId)).toEqual(userIds);
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
});
