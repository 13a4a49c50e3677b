import {
  bookSlotEndpoint,
  cancelBookingEndpoint,
  listSlotsEndpoint,
  ownOfficeHoursEndpoint,
  setOfficeHoursEndpoint,
} from '@carrel/common/api/officeHours';
import { defineRoute } from '../http/route';
import { bookSlot, cancelBooking, listPartnerSlots } from '../models/bookings';
import { findOfficeHours, setOfficeHours } from '../models/officeHours';

export const officeHoursRoutes = [
  defineRoute(ownOfficeHoursEndpoint, async ({ caller }) => ({
    officeHours: (await findOfficeHours(caller.userId)) ?? null,
  })),
  defineRoute(setOfficeHoursEndpoint, ({ caller, input }) => setOfficeHours(caller, input)),
  defineRoute(listSlotsEndpoint, async ({ context, caller, input }) => ({
    slots: await listPartnerSlots(context, caller, input.connectionId),
  })),
  defineRoute(bookSlotEndpoint, async ({ context, caller, input }) => ({
    bookingId: await bookSlot(context, caller, input),
  })),
  defineRoute(cancelBookingEndpoint, ({ context, caller, input }) =>
    cancelBooking(context, caller.userId, input.bookingId),
  ),
];
