import { z } from 'zod';
import { personCardSchema } from '../entities/profile';
import { scoreBreakdownSchema } from '../rules/matchScore';
import { defineEndpoint, documentIdSchema, emptySchema } from './endpoint';

export const MATCH_FILTERS = ['everyone', 'student', 'mentor', 'professor'] as const;
export type MatchFilter = (typeof MATCH_FILTERS)[number];

const matchSchema = z.object({
  card: personCardSchema,
  score: z.number(),
  breakdown: scoreBreakdownSchema,
});

export type Match = z.infer<typeof matchSchema>;

export const listMatchesEndpoint = defineEndpoint({
  path: '/matches/list',
  access: 'member',
  request: z.object({ filter: z.enum(MATCH_FILTERS) }),
  reply: z.object({ matches: z.array(matchSchema) }),
  errors: ['model_unavailable'],
  isIdempotent: true,
  timeoutMs: 60_000,
});

export const skipMatchEndpoint = defineEndpoint({
  path: '/matches/skip',
  access: 'member',
  request: z.object({ userId: documentIdSchema }),
  reply: emptySchema,
  isIdempotent: true,
});
