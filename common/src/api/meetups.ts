import { z } from 'zod';
import { positionSchema } from '../rules/grid';
import { ELIGIBILITY_ERRORS } from '../rules/meetups';
import { sixDigitCodeSchema } from '../sixDigitCode';
import { connectionReferenceSchema } from './connections';
import { defineEndpoint, documentIdSchema, emptySchema } from './endpoint';

const meetupReferenceSchema = z.object({ meetupId: documentIdSchema });

/** Confirms that the pair may meet, and returns the partner's 5 km area if they are on the map. */
export const planMeetupEndpoint = defineEndpoint({
  path: '/meetups/plan',
  access: 'member',
  request: connectionReferenceSchema,
  reply: z.object({ partnerArea: positionSchema.nullable() }),
  errors: ELIGIBILITY_ERRORS,
  rateLimit: { maxCount: 60, windowSeconds: 3600 },
  isIdempotent: true,
});

export const requestAreaEndpoint = defineEndpoint({
  path: '/meetups/request-area',
  access: 'member',
  request: connectionReferenceSchema,
  reply: emptySchema,
  errors: ELIGIBILITY_ERRORS,
  rateLimit: { maxCount: 20, windowSeconds: 3600 },
  isIdempotent: true,
});

/** A null `position` declines the request. */
export const answerAreaRequestEndpoint = defineEndpoint({
  path: '/meetups/answer-area',
  access: 'member',
  request: connectionReferenceSchema.extend({ position: positionSchema.nullable() }),
  reply: emptySchema,
  errors: [...ELIGIBILITY_ERRORS, 'request_closed'],
});

export const proposeMeetupEndpoint = defineEndpoint({
  path: '/meetups/propose',
  access: 'member',
  request: connectionReferenceSchema.extend({ venueId: z.string().max(200), startsAt: z.int() }),
  reply: meetupReferenceSchema,
  errors: [
    ...ELIGIBILITY_ERRORS,
    'venue_unknown',
    'meetup_date_invalid',
    'meetup_next_year',
    'meetup_hours_invalid',
    'meetup_exists',
  ],
  rateLimit: { maxCount: 20, windowSeconds: 3600 },
});

export const acceptMeetupEndpoint = defineEndpoint({
  path: '/meetups/accept',
  access: 'member',
  request: meetupReferenceSchema,
  reply: emptySchema,
  errors: [...ELIGIBILITY_ERRORS, 'request_closed'],
  isIdempotent: true,
});

export const declineMeetupEndpoint = defineEndpoint({
  path: '/meetups/decline',
  access: 'member',
  request: meetupReferenceSchema,
  reply: emptySchema,
  errors: ['request_closed'],
  isIdempotent: true,
});

export const cancelMeetupEndpoint = defineEndpoint({
  ...declineMeetupEndpoint,
  path: '/meetups/cancel',
});

export const completeMeetupEndpoint = defineEndpoint({
  ...declineMeetupEndpoint,
  path: '/meetups/complete',
});

export const checkInEndpoint = defineEndpoint({
  path: '/meetups/check-in',
  access: 'member',
  request: meetupReferenceSchema.extend({ code: sixDigitCodeSchema }),
  reply: emptySchema,
  errors: [
    ...ELIGIBILITY_ERRORS,
    'request_closed',
    'check_in_closed',
    'check_in_locked',
    'check_in_own_code',
    'check_in_wrong_code',
  ],
  rateLimit: { maxCount: 30, windowSeconds: 3600 },
});
