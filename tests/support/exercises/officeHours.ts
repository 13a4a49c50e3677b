import {
  cancelBookingEndpoint,
  ownOfficeHoursEndpoint,
  setOfficeHoursEndpoint,
} from '@carrel/common/api/officeHours';
import { bookLastSlot, TUESDAY_OFFICE_HOURS } from '../officeHours';
import type { Participants } from './participants';

/** Leaves the professor's schedule and one booking. */
export async function exerciseOfficeHours({ student, professor, connectionId }: Participants) {
  await professor.call(setOfficeHoursEndpoint, TUESDAY_OFFICE_HOURS);
  await professor.call(ownOfficeHoursEndpoint, {});
  await professor.call(cancelBookingEndpoint, {
    bookingId: await bookLastSlot(student, connectionId),
  });
  await bookLastSlot(student, connectionId);
}
