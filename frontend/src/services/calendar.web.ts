import type { CalendarEvent } from './calendar';
import { exportTextFile } from './fileExport';

/** Downloads `event` as an iCalendar file. */
export async function addToCalendar(event: CalendarEvent): Promise<void> {
  const { default: createCalendar } = await import('ical-generator');
  const { title, startsAt, endsAt, location } = event;
  const calendar = createCalendar({
    events: [{ summary: title, start: startsAt, end: endsAt, location }],
  });
  await exportTextFile({
    name: 'carrel.ics',
    mimeType: 'text/calendar',
    text: calendar.toString(),
  });
}
