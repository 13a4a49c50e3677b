import { z } from 'zod';
import { personaSchema } from '../entities/profile';
import { LEADERBOARD_PERIODS } from '../entities/progress';
import { defineEndpoint, emptySchema } from './endpoint';

export const LEADERBOARD_SCOPES = ['world', 'university'] as const;
export const LEADERBOARD_SIZE = 30;

const leaderboardSelectionSchema = z.object({
  period: z.enum(LEADERBOARD_PERIODS),
  scope: z.enum(LEADERBOARD_SCOPES),
});

export type LeaderboardSelection = z.infer<typeof leaderboardSelectionSchema>;

/** It has no user id, so a leaderboard cannot be used to contact or look up anyone. */
const leaderboardEntrySchema = personaSchema.extend({
  rank: z.number(),
  xp: z.number(),
  isOwn: z.boolean(),
});

export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;

const leaderboardSchema = z.object({
  entries: z.array(leaderboardEntrySchema),
  /** Null if the caller has left the leaderboards or has no XP in the period. */
  ownEntry: leaderboardEntrySchema.nullable(),
});

export type Leaderboard = z.infer<typeof leaderboardSchema>;

export const leaderboardEndpoint = defineEndpoint({
  path: '/progress/leaderboard',
  access: 'member',
  request: leaderboardSelectionSchema,
  reply: leaderboardSchema,
  errors: ['university_required'],
  rateLimit: { maxCount: 60, windowSeconds: 60 },
  isIdempotent: true,
});

export const setListingEndpoint = defineEndpoint({
  path: '/progress/listing',
  access: 'member',
  request: z.object({ isListed: z.boolean() }),
  reply: emptySchema,
  rateLimit: { maxCount: 60, windowSeconds: 3600 },
  isIdempotent: true,
});
