import { DateTime } from 'luxon';
import { MINUTE_MS } from '../duration';
import type { OfficeHours } from '../entities/officeHours';

const BOOKING_HORIZON_DAYS = 14;

/** One occurrence of a weekly slot, in epoch milliseconds. */
export interface Slot {
  startsAt: number;
  endsAt: number;
}

function listSlotsOnDay({ weeklySlots, durationMinutes }: OfficeHours, day: DateTime): Slot[] {
  return weeklySlots
    .filter(({ weekday }) => weekday === day.weekday)
    .flatMap(({ hour, minute }) => {
      const start = day.set({ hour, minute });
      // Luxon moves a time that daylight saving skips, which could put it on another slot.
      if (start.hour !== hour || start.minute !== minute) return [];
      return { startsAt: start.toMillis(), endsAt: start.toMillis() + durationMinutes * MINUTE_MS };
    });
}

/** The slots that start after `now` and within the booking horizon, earliest first. */
export function listUpcomingSlots(officeHours: OfficeHours, now: Date): Slot[] {
  const localNow = DateTime.fromJSDate(now, { zone: officeHours.timeZone });
  const days = Array.from({ length: BOOKING_HORIZON_DAYS + 1 }, (_, dayOffset) =>
    localNow.plus({ days: dayOffset }).startOf('day'),
  );
  return days
    .flatMap((day) => listSlotsOnDay(officeHours, day))
    .filter(({ startsAt }) => startsAt > now.getTime())
    .sort((first, second) => first.startsAt - second.startsAt);
}

export function isSlotFree(slot: Slot, bookings: { startsAt: Date; endsAt: Date }[]): boolean {
  return bookings.every(
    ({ startsAt, endsAt }) =>
      endsAt.getTime() <= slot.startsAt || startsAt.getTime() >= slot.endsAt,
  );
}
