import { getScoreBreakdown, getSimilarity, getTotalScore } from '@carrel/common/rules/matchScore';
import { expect, test } from 'vitest';

const STUDENT = { role: 'student', universityId: 'mit.edu', language: 'en' } as const;
const MENTOR = { role: 'mentor', universityId: null, language: 'es' } as const;

test.each([
  ['every term', STUDENT, { ...STUDENT, role: 'professor' }, 1, 100],
  ['half the similarity, and roles', STUDENT, MENTOR, 0.5, 50],
  ['two students', STUDENT, STUDENT, 0, 20],
  ['a mentor and a professor with no university', MENTOR, { ...MENTOR, role: 'professor' }, 0, 10],
] as const)('scores %s', (_name, first, second, similarity, expectedScore) => {
  expect(getTotalScore(getScoreBreakdown(first, second, similarity))).toBe(expectedScore);
});

test.each([
  [[3, 4], [6, 8], 1],
  [[1, 0], [3, 4], 0.6],
  [[1, 0], [-1, 0], 0],
  [[0, 0], [1, 1], 0],
])('the similarity of %j and %j is %d', (first, second, expected) => {
  expect(getSimilarity(first, second)).toBeCloseTo(expected);
});
