import { z } from 'zod';
import { MINUTE_MS } from '../duration';
import { personCardSchema } from '../entities/profile';
import { positionSchema } from '../rules/grid';
import { defineEndpoint, documentIdSchema, emptySchema } from './endpoint';
import { MATCH_FILTERS } from './matches';

export const RADIUS_OPTIONS_KM = [1, 5, 25] as const;
export const MAX_PIN_COUNT = 100;
export const PING_LIFETIME_MS = 15 * MINUTE_MS;
export const PING_DECIMAL_COUNT = 3;

const pinFiltersSchema = z.object({
  role: z.enum(MATCH_FILTERS),
  radiusKm: z.literal(RADIUS_OPTIONS_KM),
});

export type PinFilters = z.infer<typeof pinFiltersSchema>;

/** A pin carries no time, and nothing that depends on where in its cell the person is. */
const pinSchema = z.object({
  card: personCardSchema,
  cell: positionSchema,
  /** Between the centres of the viewer's cell and `cell`. */
  distanceKm: z.number(),
});

export type Pin = z.infer<typeof pinSchema>;

/** Refused with `forbidden` unless the caller's `mapVisible` is on. */
export const sendPingEndpoint = defineEndpoint({
  path: '/map/ping',
  access: 'member',
  request: z.object({ position: positionSchema }),
  reply: emptySchema,
  rateLimit: { maxCount: 30, windowSeconds: 60 },
});

export const listPinsEndpoint = defineEndpoint({
  path: '/map/pins',
  access: 'member',
  request: pinFiltersSchema.extend({ position: positionSchema }),
  reply: z.object({
    pins: z.array(pinSchema),
    /** The documents that change when these pins may have changed. */
    stampPaths: z.array(z.string()),
  }),
  rateLimit: { maxCount: 150, windowSeconds: 600 },
  isIdempotent: true,
});

export type PinRequest = z.infer<typeof listPinsEndpoint.request>;

/** `mapStamps/{ageGroup}/areas/{sectorId}`: read by that age group. It names nobody. */
export interface MapStamp {
  changeCount: number;
  /** Counts the changes that open maps must load at once, such as a block. */
  urgentCount: number;
  expiresAt: Date;
}

/** The members of the caller's own university: the map's fallback without a position. */
export const listUniversityMembersEndpoint = defineEndpoint({
  path: '/map/university',
  access: 'member',
  request: z.object({ role: z.enum(MATCH_FILTERS), afterUserId: documentIdSchema.optional() }),
  reply: z.object({ cards: z.array(personCardSchema), hasMore: z.boolean() }),
  rateLimit: { maxCount: 60, windowSeconds: 600 },
  isIdempotent: true,
});

export type UniversityMembersRequest = z.infer<typeof listUniversityMembersEndpoint.request>;
