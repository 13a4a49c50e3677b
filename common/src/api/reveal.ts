import { z } from 'zod';
import { identitySchema } from '../entities/identity';
import { connectionReferenceSchema } from './connections';
import { defineEndpoint, emptySchema } from './endpoint';

export const requestRevealEndpoint = defineEndpoint({
  path: '/reveal/request',
  access: 'member',
  request: connectionReferenceSchema,
  reply: emptySchema,
  errors: ['connection_inactive', 'reveal_locked', 'real_name_required'],
});

export const withdrawRevealEndpoint = defineEndpoint({
  path: '/reveal/withdraw',
  access: 'member',
  request: connectionReferenceSchema,
  reply: emptySchema,
  errors: ['already_revealed'],
  isIdempotent: true,
});

export const partnerIdentityEndpoint = defineEndpoint({
  path: '/reveal/identity',
  access: 'member',
  request: connectionReferenceSchema,
  reply: z.object({ identity: identitySchema.nullable() }),
  rateLimit: { maxCount: 600, windowSeconds: 60 },
  isIdempotent: true,
});
