import { z } from 'zod';
import { MAX_REQUEST_NOTE_LENGTH } from '../limits';
import { createTextSchema } from '../text';
import { defineEndpoint, documentIdSchema, emptySchema } from './endpoint';

export const connectionReferenceSchema = z.object({ connectionId: documentIdSchema });

export const requestNoteSchema = createTextSchema(MAX_REQUEST_NOTE_LENGTH);

export const requestConnectionEndpoint = defineEndpoint({
  path: '/connections/request',
  access: 'member',
  request: z.object({ userId: documentIdSchema, note: requestNoteSchema.default('') }),
  reply: z.object({ connectionId: z.string(), isActive: z.boolean() }),
  errors: ['person_unavailable', 'capacity_reached'],
  rateLimit: { maxCount: 100, windowSeconds: 86_400 },
  isIdempotent: true,
});

export const acceptConnectionEndpoint = defineEndpoint({
  path: '/connections/accept',
  access: 'member',
  request: connectionReferenceSchema,
  reply: emptySchema,
  errors: ['request_closed', 'person_unavailable', 'capacity_reached'],
  isIdempotent: true,
});

/** Declines a received request, or withdraws a sent one. */
export const dismissRequestEndpoint = defineEndpoint({
  path: '/connections/dismiss',
  access: 'member',
  request: connectionReferenceSchema,
  reply: emptySchema,
  errors: ['request_closed'],
});

export const leaveConnectionEndpoint = defineEndpoint({
  path: '/connections/leave',
  access: 'member',
  request: connectionReferenceSchema,
  reply: emptySchema,
  isIdempotent: true,
});
