import { ApiError, type RateLimit } from '@carrel/common/api/endpoint';
import { SECOND_MS } from '@carrel/common/duration';
import { FieldValue } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { createKeyedHash } from '../utils/keyedHash';
import { getCollection, readDocument } from './database';

interface RateCounter {
  count: number;
  expiresAt: Date;
}

/**
 * Counts one use of `key` in the current fixed window and returns the window's count.
 * Incrementing before reading never admits too many, across instances, without a transaction.
 */
export async function incrementRateCounter(
  { settings, now }: BackendContext,
  key: string,
  windowSeconds: number,
): Promise<number> {
  const windowMs = windowSeconds * SECOND_MS;
  const windowIndex = Math.floor(now.getTime() / windowMs);
  const counterId = createKeyedHash(settings, 'rateLimit', `${key}:${windowIndex}`);
  const reference = getCollection<RateCounter>('rateLimits').doc(counterId);
  const expiresAt = new Date((windowIndex + 1) * windowMs);
  await reference.set({ count: FieldValue.increment(1), expiresAt }, { merge: true });
  const counter = await readDocument(reference);
  return counter?.count ?? 0;
}

/** Counts one use of `key` and returns whether it is within `limit`. */
export async function consumeRateLimit(context: BackendContext, key: string, limit: RateLimit) {
  return (await incrementRateCounter(context, key, limit.windowSeconds)) <= limit.maxCount;
}

export async function enforceRateLimit(context: BackendContext, key: string, limit: RateLimit) {
  if (!(await consumeRateLimit(context, key, limit))) throw new ApiError('rate_limited');
}
