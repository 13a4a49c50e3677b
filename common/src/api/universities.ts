import { z } from 'zod';
import { defineEndpoint } from './endpoint';

/** A university's id is its main mail domain. */
export const universityIdSchema = z.string().min(1).max(120);

const universitySchema = z.object({
  id: universityIdSchema,
  name: z.string(),
  /** Empty when the domain has no country suffix. */
  countryCode: z.string(),
});

export type University = z.infer<typeof universitySchema>;

export const searchUniversitiesEndpoint = defineEndpoint({
  path: '/universities/search',
  access: 'signedIn',
  request: z.object({ query: z.string().trim().min(1).max(200) }),
  reply: z.object({ universities: z.array(universitySchema) }),
  isIdempotent: true,
});
