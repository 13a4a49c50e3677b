import { deleteQueryResults } from '@carrel/backend/models/database';
import { buildOpening, getOpenings } from '@carrel/backend/models/openings';
import { listRankedOpeningsEndpoint, type NewOpening } from '@carrel/common/api/openings';
import { DAY_MS } from '@carrel/common/duration';
import type { GoalId } from '@carrel/common/goals';
import { beforeEach, expect, test } from 'vitest';
import { createRandom } from '../../dev/seed/random';
import { backend } from '../support/backend';
import { createMember } from '../support/members';
import { writeOpenings } from '../support/openingPopulation';
import {
  buildNewOpening,
  createProfessor,
  OPENING_DURATION_MS,
  readAllPages,
} from '../support/openings';

const GOALS: GoalId[] = ['physics', 'calculus', 'robotics', 'algorithms', 'history'];

beforeEach(() => deleteQueryResults(getOpenings()));

async function storeOpenings(overridesList: Partial<NewOpening>[]) {
  const { userId } = await createProfessor();
  const openings = overridesList.map((overrides) =>
    buildOpening(userId, buildNewOpening(overrides), backend.getTime()),
  );
  await writeOpenings(openings);
}

async function listRankedTitles(goals: GoalId[]) {
  const student = await createMember({ goals });
  const openings = await readAllPages((cursor) =>
    student.call(listRankedOpeningsEndpoint, { cursor }),
  );
  return openings.map(({ title }) => title);
}

test('more shared goals rank first, then a shared field, then the rest', async () => {
  const worstFirst: Partial<NewOpening>[] = [
    { title: 'unrelated', goals: ['music'] },
    { title: 'same field', goals: ['astronomy'] },
    ...[1, 2, 3, 4, 5].map((count) => ({ title: `${count} shared`, goals: GOALS.slice(0, count) })),
  ];
  await storeOpenings(
    worstFirst.map((fields, index) => ({ ...fields, deadline: Date.now() + (index + 1) * DAY_MS })),
  );
  expect(await listRankedTitles(GOALS)).toEqual(worstFirst.map(({ title }) => title).toReversed());
});

test('among equal fits, the earlier deadline ranks first', async () => {
  await storeOpenings(
    [3, 1, 2].map((days) => ({ title: `${days} days`, deadline: Date.now() + days * DAY_MS })),
  );
  expect(await listRankedTitles(['machine-learning'])).toEqual(['1 days', '2 days', '3 days']);
});

test('a student without goals still sees openings', async () => {
  await storeOpenings([{ title: 'any' }]);
  expect(await listRankedTitles([])).toEqual(['any']);
});

test('paging returns each of 150 openings with one deadline exactly once', async () => {
  const { pickItem } = createRandom(1);
  const candidateGoals: GoalId[] = [...GOALS, 'astronomy', 'music', 'nursing'];
  const deadline = Date.now() + DAY_MS;
  const titles = Array.from({ length: 150 }, (_, index) => `opening ${index}`);
  const pickGoals = () =>
    Array.from({ length: pickItem([1, 3, 5]) }, () => pickItem(candidateGoals));
  await storeOpenings(
    titles.map((title) => ({ title, deadline, goals: [...new Set(pickGoals())] })),
  );
  expect((await listRankedTitles(GOALS)).toSorted()).toEqual(titles.toSorted());
});

test('a cursor from before the deadline returns no expired opening', async () => {
  await storeOpenings(Array.from({ length: 15 }, () => ({})));
  const student = await createMember();
  const { nextCursor: cursor } = await student.call(listRankedOpeningsEndpoint, {});
  expect(cursor).not.toBeNull();
  backend.advanceTime(OPENING_DURATION_MS);
  expect(await student.call(listRankedOpeningsEndpoint, { cursor })).toEqual({
    items: [],
    nextCursor: null,
  });
});
