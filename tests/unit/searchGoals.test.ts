import { FIELD_BY_GOAL } from '@carrel/common/goals';
import { expect, test } from 'vitest';
import { searchGoals } from '../../frontend/src/utils/searchGoals';
import { readCatalogue } from '../support/catalogues';

function searchInLanguage(language: string, query: string) {
  const catalogue = readCatalogue(language);
  return searchGoals(query, (goal) => [
    catalogue[`goals.${goal}`],
    catalogue[`goalFields.${FIELD_BY_GOAL[goal]}`],
  ]);
}

test.each([
  ['en', 'maths', 'calculus'],
  ['en', 'Programming ', 'learning-to-code'],
  ['en', 'CV', 'resume-writing'],
  ['en', 'machine lerning', 'machine-learning'],
  ['en', 'writing thesis', 'thesis-writing'],
  ['pl', 'fizyki', 'physics'],
  ['pl', 'physics', 'physics'],
  ['ja', '学習', 'machine-learning'],
])('in %s, %j finds %s', (language, query, expectedGoal) => {
  expect(searchInLanguage(language, query)).toContain(expectedGoal);
});

test('an abbreviation does not match inside a word', () => {
  expect(searchInLanguage('en', 'cs')).toEqual(['learning-to-code', 'algorithms']);
});

test('an unknown word finds nothing', () => {
  expect(searchInLanguage('en', 'zzzzz')).toEqual([]);
});
