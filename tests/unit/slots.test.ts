import { DAY_MS } from '@carrel/common/duration';
import {
  hasOverlappingSlots,
  WEEKDAYS,
  type OfficeHours,
  type WeeklySlot,
} from '@carrel/common/entities/officeHours';
import { listUpcomingSlots } from '@carrel/common/rules/slots';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const PROPERTY_OPTIONS = { seed: 1500, numRuns: 500 };
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
const timeZoneArbitrary = fc.constantFrom(
  'Europe/Warsaw',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
);
const weeklySlotArbitrary = fc.record({
  weekday: fc.constantFrom(...WEEKDAYS),
  hour: fc.nat(23),
  minute: fc.nat(59),
});
const timeArbitrary = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2029-01-01'),
  noInvalidDate: true,
});

function listStartTimes(timeZone: string, weeklySlot: WeeklySlot, now: Date) {
  const officeHours: OfficeHours = { timeZone, durationMinutes: 30, weeklySlots: [weeklySlot] };
  return listUpcomingSlots(officeHours, now).map(({ startsAt }) => new Date(startsAt));
}

/** Uses Intl, so that the expected value does not come from the library under test. */
function readWallClock(time: Date, timeZone: string) {
  const text = time.toLocaleString('en-GB', {
    timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
  const [weekdayName, hour, minute] = text.split(/\W+/);
  return {
    weekday: WEEKDAY_NAMES.indexOf(weekdayName) + 1,
    hour: Number(hour),
    minute: Number(minute),
  };
}

describe('listUpcomingSlots', () => {
  test("every slot has the weekly slot's wall-clock time in the host's time zone", () => {
    fc.assert(
      fc.property(
        timeZoneArbitrary,
        weeklySlotArbitrary,
        timeArbitrary,
        (timeZone, weeklySlot, now) => {
          const startTimes = listStartTimes(timeZone, weeklySlot, now);
          expect(startTimes).not.toHaveLength(0);
          for (const time of startTimes) expect(readWallClock(time, timeZone)).toEqual(weeklySlot);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('every slot is in the future and within the booking horizon', () => {
    fc.assert(
      fc.property(
        timeZoneArbitrary,
        weeklySlotArbitrary,
        timeArbitrary,
        (timeZone, weeklySlot, now) => {
          for (const time of listStartTimes(timeZone, weeklySlot, now)) {
            expect(time.getTime()).toBeGreaterThan(now.getTime());
            expect(time.getTime()).toBeLessThan(now.getTime() + 16 * DAY_MS);
          }
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('a time that daylight saving skips is not offered that week', () => {
    expect(
      listStartTimes('Europe/Warsaw', { weekday: 7, hour: 2, minute: 30 }, new Date('2027-03-22')),
    ).toEqual([new Date('2027-04-04T00:30Z')]);
  });

  test('a time that daylight saving repeats is offered once', () => {
    expect(
      listStartTimes('Europe/Warsaw', { weekday: 7, hour: 2, minute: 30 }, new Date('2027-10-25')),
    ).toEqual([new Date('2027-10-31T00:30Z'), new Date('2027-11-07T01:30Z')]);
  });
});

describe('hasOverlappingSlots', () => {
  const MONDAY_MIDNIGHT: WeeklySlot = { weekday: 1, hour: 0, minute: 0 };

  test.each<[string, WeeklySlot, boolean]>([
    ['an identical slot', MONDAY_MIDNIGHT, true],
    ['a slot that starts a minute before the end', { weekday: 1, hour: 0, minute: 29 }, true],
    ['a slot that starts at the end', { weekday: 1, hour: 0, minute: 30 }, false],
    ['a Sunday slot that runs into Monday', { weekday: 7, hour: 23, minute: 45 }, true],
  ])('%s', (_name, otherSlot, expected) => {
    expect(hasOverlappingSlots([MONDAY_MIDNIGHT, otherSlot], 30)).toBe(expected);
  });
});
