import { getAdultFrom, isAdult, needsBirthdayAnswer } from '@carrel/common/rules/age';
import { expect, test } from 'vitest';

const NOW = new Date('2030-06-01');

test.each([
  [2018, false],
  [2017, true],
  [2016, false],
  [2012, true],
  [2011, false],
])('in 2030, birth year %i needs the birthday question: %s', (birthYear, expected) => {
  expect(needsBirthdayAnswer(birthYear, 13, NOW)).toBe(expected);
});

test('a confirmed 18th birthday makes a person an adult at once', () => {
  expect(
    isAdult({ adultFrom: getAdultFrom({ birthYear: 2012, hasHadBirthday: true }, NOW) }, NOW),
  ).toBe(true);
});

test('without confirmation, adulthood starts in the following year', () => {
  expect(getAdultFrom({ birthYear: 2012, hasHadBirthday: false }, NOW)).toEqual(
    new Date('2031-01-01'),
  );
});

test('confirming an earlier birthday does not bring adulthood forward', () => {
  expect(getAdultFrom({ birthYear: 2017, hasHadBirthday: true }, NOW)).toEqual(
    new Date('2036-01-01'),
  );
});
