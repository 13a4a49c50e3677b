import { ApiError, type RateLimit } from '@carrel/common/api/endpoint';
import { SECOND_MS } from '@carrel/common/duration';
import type { BackendContext } from '../context';
import { consumeRateLimit } from '../models/rateLimits';

const exhaustedWindowKeys = new Set<string>();

/**
 * The shared counter decides. Once it has refused `key`, this instance refuses the rest of the
 * window from memory, because a flood of writes to one document would be billed and would contend.
 */
export async function enforceRequestLimit(context: BackendContext, key: string, limit: RateLimit) {
  const windowMs = limit.windowSeconds * SECOND_MS;
  const windowKey = `${key}:${Math.floor(context.now.getTime() / windowMs)}`;
  if (exhaustedWindowKeys.has(windowKey)) throw new ApiError('rate_limited');
  if (await consumeRateLimit(context, key, limit)) return;
  exhaustedWindowKeys.add(windowKey);
  setTimeout(() => exhaustedWindowKeys.delete(windowKey), windowMs).unref();
  throw new ApiError('rate_limited');
}
