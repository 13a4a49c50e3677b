import { findIdentityHint } from '@carrel/common/rules/identityHints';
import { expect, test } from 'vitest';

const SENDER = { realName: 'Zoë van Łukasik', countryCode: 'PL' };

test.each([
  ['mail me: Zoe.L@Example.com', 'email'],
  ['zl (at) example.com', 'email'],
  ['zl at gmail dot com', 'email'],
  ['call +48 601 234 567', 'phone'],
  ['601-234-567', 'phone'],
  ['my number is 07911123456', 'phone'],
  ['(415) 555-2671', 'phone'],
  ['٠٥٠١٢٣٤٥٦٧', 'phone'],
  ['find me @night_owl', 'handle'],
  ['insta: nightowl', 'handle'],
  ['my snap is nightowl', 'handle'],
  ['https://www.linkedin.com/in/someone', 'profileLink'],
  ['instagram.com/nightowl', 'profileLink'],
  ['t.me/nightowl', 'profileLink'],
  ['github.com/nightowl', 'profileLink'],
  ["I'm zoe, by the way", 'realName'],
  ['LUKASIK here', 'realName'],
])('flags %j as %s', (text, expectedHint) => {
  expect(findIdentityHint(text, SENDER)).toBe(expectedHint);
});

test.each([
  'The exam is on 2027-01-15 at 10:30',
  'Due 15.01.2027, or 01/15/2027',
  'Academic year 2026-2027',
  'I take CS 101, MATH-2410 and 6.006',
  'Run main.py, then read README.md',
  'Use @babel/core and @property(x)',
  'See https://github.com/facebook/react/issues/123456789',
  'arxiv.org/abs/1706.03762',
  'pi is 3.14159265358',
  'Instagram is distracting',
  'We rented a van',
])('lets %j pass', (text) => {
  expect(findIdentityHint(text, SENDER)).toBeNull();
});

test('finds a name in a script without spaces', () => {
  expect(findIdentityHint('私は田中です', { realName: '田中 花子', countryCode: 'JP' })).toBe(
    'realName',
  );
});

test('flags nothing as a name when the sender has none', () => {
  expect(findIdentityHint('!!!', { realName: '', countryCode: null })).toBeNull();
});
