import type { WeeklySlot } from '@carrel/common/entities/officeHours';
import { SystemZone } from 'luxon';

export function getDeviceTimeZone(): string {
  return SystemZone.instance.name;
}

export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

/** A local date with the slot's weekday and time, for formatters and pickers. */
export function toSampleDate({ weekday, hour, minute }: WeeklySlot): Date {
  // 1 January 2024 was a Monday.
  return new Date(2024, 0, weekday, hour, minute);
}
