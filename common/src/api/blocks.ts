import { z } from 'zod';
import { personaSchema } from '../entities/profile';
import { defineEndpoint, documentIdSchema, emptySchema } from './endpoint';

const userReferenceSchema = z.object({ userId: documentIdSchema });

export const blockUserEndpoint = defineEndpoint({
  path: '/blocks/add',
  access: 'member',
  request: userReferenceSchema,
  reply: emptySchema,
  isIdempotent: true,
});

export const unblockUserEndpoint = defineEndpoint({ ...blockUserEndpoint, path: '/blocks/remove' });

const blockedPersonSchema = z.object({
  userId: z.string(),
  persona: personaSchema.nullable(),
});

export type BlockedPerson = z.infer<typeof blockedPersonSchema>;

export const listBlocksEndpoint = defineEndpoint({
  path: '/blocks/list',
  access: 'member',
  request: emptySchema,
  reply: z.object({ people: z.array(blockedPersonSchema) }),
  isIdempotent: true,
});
