import { IANAZone } from 'luxon';
import { z } from 'zod';

/** ISO numbering: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export const SLOT_DURATIONS_MINUTES = [15, 30, 45, 60] as const;
export const MAX_WEEKLY_SLOT_COUNT = 30;

const MINUTES_PER_WEEK = 7 * 24 * 60;

const weeklySlotSchema = z.object({
  weekday: z.literal(WEEKDAYS),
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
});

export type WeeklySlot = z.infer<typeof weeklySlotSchema>;

export function getMinuteOfWeek({ weekday, hour, minute }: WeeklySlot): number {
  return ((weekday - 1) * 24 + hour) * 60 + minute;
}

export function hasOverlappingSlots(weeklySlots: WeeklySlot[], durationMinutes: number): boolean {
  return weeklySlots.some((slot, index) =>
    weeklySlots.slice(index + 1).some((otherSlot) => {
      const gapMinutes = Math.abs(getMinuteOfWeek(slot) - getMinuteOfWeek(otherSlot));
      // A slot late on Sunday can run into Monday.
      return Math.min(gapMinutes, MINUTES_PER_WEEK - gapMinutes) < durationMinutes;
    }),
  );
}

/** `officeHours/{userId}`: server-only, because `timeZone` says where its owner lives. */
export const officeHoursSchema = z
  .object({
    timeZone: z
      .string()
      .max(64)
      .refine((timeZone) => IANAZone.isValidZone(timeZone)),
    durationMinutes: z.literal(SLOT_DURATIONS_MINUTES),
    /** Wall-clock times in `timeZone`. */
    weeklySlots: z.array(weeklySlotSchema).max(MAX_WEEKLY_SLOT_COUNT),
  })
  .refine(
    ({ weeklySlots, durationMinutes }) => !hasOverlappingSlots(weeklySlots, durationMinutes),
    'slotsOverlap',
  );

export type OfficeHours = z.infer<typeof officeHoursSchema>;
