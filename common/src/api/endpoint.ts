import { z } from 'zod';
import { MAX_PHOTO_BYTES } from '../limits';

/**
 * public: no token. signedIn: a valid token, also before onboarding or while banned.
 * member: an active profile. moderator: a member with the claim and the server-written role.
 */
export type AccessLevel = 'public' | 'signedIn' | 'member' | 'moderator';

export interface RateLimit {
  maxCount: number;
  windowSeconds: number;
}

/** The errors that any endpoint can return. An endpoint's own codes have status 409. */
export const STATUS_BY_GENERAL_ERROR = {
  invalid_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
} as const;

export interface Endpoint<
  Request extends z.ZodType = z.ZodType,
  Reply extends z.ZodType = z.ZodType,
  Access extends AccessLevel = AccessLevel,
> {
  /** Every endpoint is a POST with a JSON body, which keeps parameters out of access logs. */
  path: `/${string}`;
  access: Access;
  request: Request;
  reply: Reply;
  /** Keys under `errors` in the locale catalogues. */
  errors?: readonly string[];
  rateLimit?: RateLimit;
  maxBodyBytes?: number;
  /** Set when repeating the request is harmless, so that the client retries network failures. */
  isIdempotent?: boolean;
  timeoutMs?: number;
}

export type ReplyEnvelope<Data> = { data: Data } | { error: { code: string } };

/** A page can be short or empty before the end; only a null `nextCursor` marks the end. */
export interface Page<Item, Cursor = string> {
  items: Item[];
  nextCursor: Cursor | null;
}

export function defineEndpoint<
  Request extends z.ZodType,
  Reply extends z.ZodType,
  Access extends AccessLevel,
>(endpoint: Endpoint<Request, Reply, Access>) {
  return endpoint;
}

/** An expected failure. Only `code` crosses the network; the app translates it. */
export class ApiError extends Error {
  constructor(readonly code: string) {
    super(`Request failed with code "${code}".`);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export const emptySchema = z.object({});

/** One Firestore path segment: no slash, no dot and no reserved leading underscore. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

export const PHOTO_UPLOAD_OPTIONS = {
  // Base64 adds a third; the remainder is room for the other fields.
  maxBodyBytes: Math.ceil((MAX_PHOTO_BYTES * 4) / 3) + 1024,
  rateLimit: { maxCount: 20, windowSeconds: 3600 },
  timeoutMs: 90_000,
};
