import { findConnectionBetween } from '@carrel/backend/models/connections';
import { findProfiles } from '@carrel/backend/models/profiles';
import {
  acceptConnectionEndpoint,
  requestConnectionEndpoint,
} from '@carrel/common/api/connections';
import { getAgeGroup } from '@carrel/common/rules/visibility';
import type { PersonClient } from '../personClient';
import type { Scenario } from '../scenario';

/** Pairs of indexes into an age group's students. Low indexes recur, so that the totals differ. */
// prettier-ignore
const CHAT_PAIRS = {
  adult: [[0, 1], [0, 2], [0, 3], [0, 4], [0, 5], [1, 2], [1, 3], [1, 6], [2, 7]],
  minor: [[0, 1], [0, 2]],
} as const;

async function exchangeGreetings(first: PersonClient, second: PersonClient): Promise<void> {
  if (await findConnectionBetween(first.userId, second.userId)) return;
  const { connectionId } = await first.call(requestConnectionEndpoint, { userId: second.userId });
  await second.call(acceptConnectionEndpoint, { connectionId });
  for (const person of [first, second]) await person.sendMessage(connectionId, 'Hello', 'en');
}

/** Fills both age groups' leaderboards with XP that simulated students earn by chatting. */
export const progressScenario: Scenario = {
  async seed({ people, getPerson }) {
    const simulatedIds = people
      .filter(({ isSimulated }) => isSimulated)
      .map(({ userId }) => userId);
    const students = (await findProfiles(simulatedIds)).filter(
      ({ role, status, xp }) => role === 'student' && status === 'active' && xp === 0,
    );
    for (const [ageGroup, pairs] of Object.entries(CHAT_PAIRS)) {
      const group = students.filter((student) => getAgeGroup(student, new Date()) === ageGroup);
      for (const pair of pairs) {
        const [first, second] = pair.map((index) => group[index]);
        if (first && second)
          await exchangeGreetings(getPerson(first.userId), getPerson(second.userId));
      }
    }
  },
};
