import type { Profile } from '@carrel/common/entities/profile';
import { getAudiences } from '@carrel/common/rules/visibility';
import { isDeepStrictEqual } from 'node:util';
import type { BackendContext } from '../context';
import { getProgressDocuments } from '../models/progress';
import { syncListing } from '../models/progressUpdates';
import { enqueueJob, type Job } from './jobs';

const STALE_BATCH_SIZE = 500;

export const syncListingJob: Job<{ userId: string }> = {
  name: 'syncListing',
  run: (context, { userId }) => syncListing(context, userId),
};

export async function enqueueListingSyncOnChange(
  context: BackendContext,
  { before, after }: { before: Profile | undefined; after: Profile | undefined },
): Promise<void> {
  if (!before || !after || after.xp === 0) return;
  const hasSameLeaderboards =
    before.universityId === after.universityId &&
    isDeepStrictEqual(getAudiences(before, context.now), getAudiences(after, context.now));
  if (!hasSameLeaderboards) await enqueueJob(context, syncListingJob, { userId: after.userId });
}

/** Moves people whose adulthood has started to the adults' leaderboards. */
export async function syncStaleListings(context: BackendContext): Promise<void> {
  const query = getProgressDocuments().where('staleAt', '<=', context.now);
  const { docs } = await query.select().limit(STALE_BATCH_SIZE).get();
  await Promise.all(docs.map(({ id }) => enqueueJob(context, syncListingJob, { userId: id })));
}
