import {
  bookSlotEndpoint,
  listSlotsEndpoint,
  setOfficeHoursEndpoint,
} from '@carrel/common/api/officeHours';
import type { OfficeHours } from '@carrel/common/entities/officeHours';
import { createChat } from './chats';
import type { Member } from './members';

export const TUESDAY_OFFICE_HOURS: OfficeHours = {
  timeZone: 'Europe/Warsaw',
  durationMinutes: 30,
  weeklySlots: [{ weekday: 2, hour: 15, minute: 0 }],
};

/** A student connected with a professor who offers `officeHours`. */
export async function createOfficeHoursChat(officeHours = TUESDAY_OFFICE_HOURS) {
  const {
    alice: student,
    bob: professor,
    connectionId,
  } = await createChat({}, { role: 'professor' });
  await professor.call(setOfficeHoursEndpoint, officeHours);
  return { student, professor, connectionId };
}

/** The last slot is at least a week away, whenever the test runs. */
export async function bookLastSlot(student: Member, connectionId: string) {
  const { slots } = await student.call(listSlotsEndpoint, { connectionId });
  const { startsAt } = slots[slots.length - 1];
  return (await student.call(bookSlotEndpoint, { connectionId, startsAt })).bookingId;
}
