import { z } from 'zod';
import { officeHoursSchema } from '../entities/officeHours';
import { connectionReferenceSchema } from './connections';
import { defineEndpoint, documentIdSchema, emptySchema } from './endpoint';

export const ownOfficeHoursEndpoint = defineEndpoint({
  path: '/office-hours/own',
  access: 'member',
  request: emptySchema,
  reply: z.object({ officeHours: officeHoursSchema.nullable() }),
  isIdempotent: true,
});

export const setOfficeHoursEndpoint = defineEndpoint({
  path: '/office-hours/set',
  access: 'member',
  request: officeHoursSchema,
  reply: emptySchema,
  rateLimit: { maxCount: 60, windowSeconds: 3600 },
  isIdempotent: true,
});

/** The partner's free slots. */
export const listSlotsEndpoint = defineEndpoint({
  path: '/office-hours/slots',
  access: 'member',
  request: connectionReferenceSchema,
  reply: z.object({ slots: z.array(z.object({ startsAt: z.number(), endsAt: z.number() })) }),
  errors: ['connection_inactive'],
  isIdempotent: true,
});

export const bookSlotEndpoint = defineEndpoint({
  path: '/bookings/create',
  access: 'member',
  request: connectionReferenceSchema.extend({ startsAt: z.int() }),
  reply: z.object({ bookingId: z.string() }),
  errors: ['connection_inactive', 'slot_unavailable', 'already_booked', 'booking_conflict'],
  rateLimit: { maxCount: 30, windowSeconds: 3600 },
});

export const cancelBookingEndpoint = defineEndpoint({
  path: '/bookings/cancel',
  access: 'member',
  request: z.object({ bookingId: documentIdSchema }),
  reply: emptySchema,
  rateLimit: { maxCount: 100, windowSeconds: 3600 },
});
