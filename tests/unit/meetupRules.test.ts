import { findStartTimeError, isCheckInOpen } from '@carrel/common/rules/meetups';
import { expect, test } from 'vitest';

test.each([
  ['09:59:59.999', false],
  ['10:00:00.000', true],
  ['14:00:00.000', true],
  ['14:00:00.001', false],
])('check-in for a meetup at noon is open at %s: %s', (time, expected) => {
  const startsAt = new Date('2030-06-01T12:00:00Z');
  expect(isCheckInOpen(startsAt, new Date(`2030-06-01T${time}Z`))).toBe(expected);
});

test.each([
  ['07:59:59.999', 'meetup_hours_invalid'],
  ['08:00:00.000', null],
  ['22:00:00.000', null],
  ['22:00:00.001', 'meetup_hours_invalid'],
])('a start at %s in a zone with a half-hour offset has the error %s', (time, expected) => {
  const startsAt = new Date(`2030-06-02T${time}+05:30`);
  const now = new Date('2030-06-01T00:00:00Z');
  expect(findStartTimeError(startsAt, 'Asia/Kolkata', now)).toBe(expected);
});
