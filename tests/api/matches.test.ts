import { deleteGoalVector, getGoalVectors } from '@carrel/backend/models/goalVectors';
import { getSkipLists } from '@carrel/backend/models/skips';
import { blockUserEndpoint } from '@carrel/common/api/blocks';
import { requestConnectionEndpoint } from '@carrel/common/api/connections';
import { listMatchesEndpoint, skipMatchEndpoint } from '@carrel/common/api/matches';
import { DAY_MS } from '@carrel/common/duration';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';
import { writeGoalVectors, writeProfiles } from '../bench/support/population';
import { backend } from '../support/backend';
import {
  changeProfile,
  createMember,
  getBirthYear,
  getProfile,
  VERIFIED,
  type Member,
} from '../support/members';

async function listMatchIds(viewer: Member, filter = 'everyone') {
  return (await viewer.call(listMatchesEndpoint, { filter })).matches.map(
    ({ card }) => card.userId,
  );
}

beforeEach(async () => {
  for (const { id } of await getGoalVectors().listDocuments()) await deleteGoalVector(id);
});

test('two students at different universities who share a goal find each other', async () => {
  const first = await createMember({ goals: ['music', 'calculus'] });
  const second = await createMember({
    goals: ['music', 'nursing'],
    universityId: 'usp.br',
    language: 'pt',
  });
  expect([await listMatchIds(first), await listMatchIds(second)]).toEqual([
    [second.userId],
    [first.userId],
  ]);
});

test('matches are ordered by the score formula', async () => {
  await Promise.all([
    createMember(),
    createMember({ role: 'mentor' }),
    createMember({ universityId: 'usp.br', language: 'pt' }),
  ]);
  const { matches } = await (
    await createMember()
  ).call(listMatchesEndpoint, { filter: 'everyone' });
  expect(matches.map(({ score }) => score)).toEqual([100, 80, 60]);
});

test('a neighbouring goal is suggested and an unrelated one is not', async () => {
  const neighbour = await createMember({ goals: ['data-science'] });
  await createMember({ goals: ['theatre'], role: 'mentor' });
  expect(await listMatchIds(await createMember())).toEqual([neighbour.userId]);
});

test("a mentor's expertise counts as goals", async () => {
  const mentor = await createMember({
    role: 'mentor',
    goals: ['theatre'],
    profile: { expertise: ['machine-learning'] },
  });
  expect(await listMatchIds(await createMember())).toEqual([mentor.userId]);
});

test('a mentor is suggested a professor', async () => {
  const professor = await createMember({ role: 'professor' });
  expect(await listMatchIds(await createMember({ role: 'mentor' }))).toEqual([professor.userId]);
});

test('the filter keeps one role', async () => {
  const [peer] = await Promise.all([createMember(), createMember({ role: 'mentor' })]);
  expect(await listMatchIds(await createMember(), 'student')).toEqual([peer.userId]);
});

test.each([
  ['skipped', (viewer, other) => viewer.call(skipMatchEndpoint, { userId: other.userId })],
  ['blocked', (viewer, other) => viewer.call(blockUserEndpoint, { userId: other.userId })],
  [
    'blocking the viewer',
    (viewer, other) => other.call(blockUserEndpoint, { userId: viewer.userId }),
  ],
  [
    'already asked',
    (viewer, other) => viewer.call(requestConnectionEndpoint, { userId: other.userId }),
  ],
  ['paused', (_viewer, other) => changeProfile(other, { isPaused: true })],
  ['full', (_viewer, other) => changeProfile(other, { capacity: 1, activeConnectionCount: 1 })],
  ['inactive for 60 days', () => backend.advanceTime(60 * DAY_MS)],
])('someone who is %s is not suggested', async (_state, excludeOther) => {
  const [viewer, other] = await Promise.all([createMember(), createMember({ role: 'mentor' })]);
  await excludeOther(viewer, other);
  expect(await listMatchIds(viewer)).toEqual([]);
});

test('a skip ends after 30 days', async () => {
  const [viewer, other] = await Promise.all([createMember(), createMember()]);
  await viewer.call(skipMatchEndpoint, { userId: other.userId });
  backend.advanceTime(30 * DAY_MS);
  expect(await listMatchIds(viewer)).toEqual([other.userId]);
});

test('someone who has skipped 300 people still gets cards', async () => {
  const viewer = await createMember();
  const template = await getProfile(viewer);
  const profiles = Array.from({ length: 310 }, () => ({ ...template, userId: randomUUID() }));
  await Promise.all([writeProfiles(profiles), writeGoalVectors(profiles)]);
  const userIds = profiles.map(({ userId }) => userId);
  const skippedIds = userIds.slice(0, 300);
  const expiryByUserId = Object.fromEntries(
    skippedIds.map((userId) => [userId, new Date(Date.now() + DAY_MS)]),
  );
  await getSkipLists().doc(viewer.userId).set({ skippedIds, expiryByUserId });
  expect((await listMatchIds(viewer)).sort()).toEqual(userIds.slice(300).sort());
});

test('a minor is suggested only minors and verified mentors', async () => {
  const [minor, verifiedMentor] = await Promise.all([
    createMember({ birthYear: getBirthYear(14) }),
    createMember({ role: 'mentor', profile: VERIFIED }),
    createMember({ role: 'mentor' }),
    createMember(),
  ]);
  expect(await listMatchIds(await createMember({ birthYear: getBirthYear(15) }))).toEqual([
    verifiedMentor.userId,
    minor.userId,
  ]);
});

test('an adult is never suggested a minor', async () => {
  await createMember({ birthYear: getBirthYear(15) });
  expect(await listMatchIds(await createMember({ role: 'mentor', profile: VERIFIED }))).toEqual([]);
});

test('a profile is embedded once per change of its text, never per request', async () => {
  const member = await createMember();
  const embedText = vi.fn(backend.dependencies.model.embedText);
  backend.dependencies.model = { ...backend.dependencies.model, embedText };
  await changeProfile(member, { goals: ['music'] });
  await changeProfile(member, { language: 'pl' });
  await listMatchIds(member);
  expect(embedText).toHaveBeenCalledOnce();
});

test('a new embedding model is applied to everyone by the scheduled job', async () => {
  const [viewer, other] = await Promise.all([createMember(), createMember()]);
  backend.dependencies.model = { ...backend.dependencies.model, embeddingModelName: 'next' };
  await backend.runSchedule();
  expect(await listMatchIds(viewer)).toEqual([other.userId]);
});
