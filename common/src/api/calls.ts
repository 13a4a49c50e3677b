import { z } from 'zod';
import { CALL_MODES } from '../entities/call';
import { connectionReferenceSchema } from './connections';
import { defineEndpoint, documentIdSchema, emptySchema } from './endpoint';

const callReferenceSchema = z.object({ callId: documentIdSchema });

/** Returns the pair's open call if there is one, and answers it if the partner is the caller. */
export const startCallEndpoint = defineEndpoint({
  path: '/calls/start',
  access: 'member',
  request: connectionReferenceSchema.extend({ mode: z.enum(CALL_MODES) }),
  reply: callReferenceSchema,
  errors: ['connection_inactive', 'partner_busy', 'already_in_call'],
  rateLimit: { maxCount: 20, windowSeconds: 600 },
});

export const acceptCallEndpoint = defineEndpoint({
  path: '/calls/accept',
  access: 'member',
  request: callReferenceSchema,
  reply: emptySchema,
  errors: ['call_closed', 'connection_inactive'],
  isIdempotent: true,
});

/** Cancels an outgoing call, declines an incoming one, or hangs up an answered one. */
export const endCallEndpoint = defineEndpoint({
  path: '/calls/end',
  access: 'member',
  request: callReferenceSchema,
  reply: emptySchema,
  isIdempotent: true,
});

export const callHeartbeatEndpoint = defineEndpoint({
  path: '/calls/heartbeat',
  access: 'member',
  request: callReferenceSchema,
  reply: emptySchema,
  isIdempotent: true,
});
