import { addMilliseconds, SECOND_MS } from '@carrel/common/duration';
import type { Message } from '@carrel/common/entities/message';
import { EDITABLE_PROFILE_FIELDS, type Profile } from '@carrel/common/entities/profile';
import { isDeepStrictEqual } from 'node:util';
import type { BackendContext } from '../context';
import { incrementRateCounter } from './rateLimits';
import { getUsers } from './users';

const MAX_WRITES_PER_MINUTE = 100;
const BASE_PAUSE_MS = 20 * SECOND_MS;

/**
 * Direct writes bypass the API, so their rate limit is a pause that the rules enforce. It grows by
 * a second per excess write, because a batch can hold many. Returns whether it paused.
 */
async function countDirectWrite(
  context: BackendContext,
  userId: string,
  pauseField: 'sendPausedUntil' | 'editPausedUntil',
  writtenAt: Date,
): Promise<boolean> {
  const key = `${pauseField}:${userId}`;
  const count = await incrementRateCounter({ ...context, now: writtenAt }, key, 60);
  const excessCount = count - MAX_WRITES_PER_MINUTE;
  if (excessCount <= 0) return false;
  const pausedUntil = addMilliseconds(context.now, BASE_PAUSE_MS + excessCount * SECOND_MS);
  await getUsers()
    .doc(userId)
    .update({ [pauseField]: pausedUntil });
  return true;
}

/** The window follows the send time, so a trigger backlog neither hides nor invents a flood. */
export function pauseFloodingSender(context: BackendContext, { senderId, sentAt }: Message) {
  return countDirectWrite(context, senderId, 'sendPausedUntil', sentAt);
}

/** One edit can rewrite each of the person's connections. The server's own writes do not count. */
export async function pauseFloodingEditor(
  context: BackendContext,
  before: Profile,
  after: Profile,
) {
  if (EDITABLE_PROFILE_FIELDS.every((field) => isDeepStrictEqual(before[field], after[field])))
    return;
  await countDirectWrite(context, after.userId, 'editPausedUntil', context.now);
}
