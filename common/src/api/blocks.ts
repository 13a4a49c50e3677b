import { z } from 'zod';
import { personaSchema } from '../entities/profile';
import { defineEndpoint, documentIdSchema, emptySchema } from './endpoint';

/** One of the two is required. A professor knows an undecided applicant only by `applicationId`. */
export const personReferenceSchema = z.object({
  userId: documentIdSchema.optional(),
  applicationId: documentIdSchema.optional(),
});

export type PersonReference = z.infer<typeof personReferenceSchema>;

export const blockUserEndpoint = defineEndpoint({
  path: '/blocks/add',
  access: 'member',
  request: personReferenceSchema,
  reply: emptySchema,
  isIdempotent: true,
});

export const unblockUserEndpoint = defineEndpoint({
  ...blockUserEndpoint,
  path: '/blocks/remove',
  request: z.object({ userId: documentIdSchema }),
});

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
