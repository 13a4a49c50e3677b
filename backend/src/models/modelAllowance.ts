import { ApiError } from '@carrel/common/api/endpoint';
import { DAY_MS, SECOND_MS } from '@carrel/common/duration';
import type { BackendContext } from '../context';
import { consumeRateLimit } from './rateLimits';

/** Model calls per person and UTC day. Separate, so that using the coach never stops translation. */
export const DAILY_CALL_LIMITS = { translation: 2000, coach: 100, embedding: 100 };

export async function consumeModelAllowance(
  context: BackendContext,
  userId: string,
  purpose: keyof typeof DAILY_CALL_LIMITS,
): Promise<void> {
  const limit = { maxCount: DAILY_CALL_LIMITS[purpose], windowSeconds: DAY_MS / SECOND_MS };
  if (!(await consumeRateLimit(context, `model:${purpose}:${userId}`, limit)))
    throw new ApiError('allowance_used');
}
