import type { Profile } from '@carrel/common/entities/profile';
import { isDeepStrictEqual } from 'node:util';
import type { BackendContext } from '../context';
import { getGoalVectors, getIndexFields, syncGoalVector } from '../models/goalVectors';
import { findProfile } from '../models/profiles';
import { enqueueJob, type Job } from './jobs';

const REINDEX_BATCH_SIZE = 500;

export const indexProfileJob: Job<{ userId: string }> = {
  name: 'indexProfile',
  async run(context, { userId }) {
    const profile = await findProfile(userId);
    if (profile) await syncGoalVector(context, profile);
  },
};

/** The model is called from a job, because a slow model must not hold up triggers. */
export async function enqueueIndexingOnChange(
  context: BackendContext,
  { before, after }: { before: Profile | undefined; after: Profile | undefined },
): Promise<void> {
  if (!after) return;
  if (before && isDeepStrictEqual(getIndexFields(context, before), getIndexFields(context, after)))
    return;
  await enqueueJob(context, indexProfileJob, { userId: after.userId });
}

/** Covers what no write announces: an 18th year, inactivity and a new embedding model. */
export async function reindexStaleProfiles(context: BackendContext): Promise<void> {
  const queries = [
    getGoalVectors().where('staleAt', '<=', context.now),
    getGoalVectors().where('modelName', '!=', context.model.embeddingModelName),
  ];
  for (const query of queries) {
    const { docs } = await query.select().limit(REINDEX_BATCH_SIZE).get();
    await Promise.all(docs.map(({ id }) => enqueueJob(context, indexProfileJob, { userId: id })));
  }
}
