import type { Profile } from '@carrel/common/entities/profile';
import { FIELD_BY_GOAL, getAllGoals } from '@carrel/common/goals';
import { getInactiveFrom } from '@carrel/common/rules/availability';
import { getScoreBreakdown, getSimilarity, getTotalScore } from '@carrel/common/rules/matchScore';
import { FieldPath } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { BackendContext } from '../context';
import { getCollection, readDocument, readDocuments, readQuery, runTransaction } from './database';
import { getSortKeysByBucketId } from './goalIndex';
import { consumeModelAllowance } from './modelAllowance';
import { findProfile } from './profiles';

/** `goalVectors/{userId}`: all that matching needs to find and score a profile. */
export interface GoalVector {
  traits: Pick<Profile, 'userId' | 'role' | 'universityId' | 'language'>;
  /** Firestore indexes each key of a map by itself, which makes one sorted index per bucket. */
  sortKeysByBucketId: Record<string, string>;
  /** When the passing of time alone changes the profile's buckets. */
  staleAt: Date | null;
  modelName: string;
  textHash: string;
  /** 32-bit floats, which decode much faster than an array of Firestore numbers. */
  embedding: Uint8Array;
}

export interface BucketQuery {
  bucketId: string;
  direction: 'asc' | 'desc';
  afterSortKey: string;
  limit: number;
}

export const getGoalVectors = () => getCollection<GoalVector>('goalVectors');

export function getEmbeddingText(profile: Profile): string {
  const goalLines = getAllGoals(profile)
    .sort()
    .map((goal) => `${goal.replaceAll('-', ' ')} (${FIELD_BY_GOAL[goal]})`);
  return [...goalLines, profile.about, profile.interests].filter(Boolean).join('\n');
}

export function encodeEmbedding(values: number[]): Uint8Array {
  return Buffer.from(Float32Array.from(values).buffer);
}

export function decodeEmbedding(bytes: Uint8Array): Float32Array {
  // The copy aligns the bytes, which Float32Array requires.
  return new Float32Array(new Uint8Array(bytes).buffer);
}

export function getIndexFields(
  { model, now }: BackendContext,
  profile: Profile,
): Omit<GoalVector, 'embedding'> {
  const futureTimes = [profile.adultFrom, getInactiveFrom(profile)]
    .filter((date) => date > now)
    .map(Number);
  const { userId, role, universityId, language } = profile;
  return {
    traits: { userId, role, universityId, language },
    sortKeysByBucketId: getSortKeysByBucketId(profile, now),
    staleAt: futureTimes.length > 0 ? new Date(Math.min(...futureTimes)) : null,
    modelName: model.embeddingModelName,
    textHash: createHash('sha256').update(getEmbeddingText(profile)).digest('hex'),
  };
}

export async function deleteGoalVector(userId: string): Promise<void> {
  await getGoalVectors().doc(userId).delete();
}

export function readBucket({ bucketId, direction, afterSortKey, limit }: BucketQuery) {
  const sortKeyPath = new FieldPath('sortKeysByBucketId', bucketId);
  return readQuery(
    getGoalVectors().orderBy(sortKeyPath, direction).startAfter(afterSortKey).limit(limit),
  );
}

async function embedProfile(context: BackendContext, profile: Profile): Promise<Uint8Array> {
  await consumeModelAllowance(context, profile.userId, 'embedding');
  return encodeEmbedding(await context.model.embedText(getEmbeddingText(profile)));
}

/** Brings the stored vector up to date with `profile`. Calls the model only if its text changed. */
export async function syncGoalVector(
  context: BackendContext,
  profile: Profile,
): Promise<GoalVector | null> {
  const reference = getGoalVectors().doc(profile.userId);
  const stored = await readDocument(reference);
  if (profile.status !== 'active' || getAllGoals(profile).length === 0) {
    if (stored) await deleteGoalVector(profile.userId);
    return null;
  }
  const fields = getIndexFields(context, profile);
  const embedding =
    stored?.textHash === fields.textHash && stored.modelName === fields.modelName
      ? stored.embedding
      : await embedProfile(context, profile);
  const goalVector = { ...fields, embedding };
  if (isDeepStrictEqual(goalVector, stored)) return goalVector;
  await runTransaction(async (transaction) => {
    // If the profile changed during the model call, the job for that change writes instead.
    const latest = await findProfile(profile.userId, transaction);
    if (latest && isDeepStrictEqual(getIndexFields(context, latest), fields))
      transaction.set(reference, goalVector);
  });
  return goalVector;
}

export async function getStoredMatchScore(first: Profile, second: Profile): Promise<number> {
  const [firstVector, secondVector] = await readDocuments(
    [first, second].map(({ userId }) => getGoalVectors().doc(userId)),
  );
  const similarity =
    firstVector && secondVector && firstVector.modelName === secondVector.modelName
      ? getSimilarity(
          decodeEmbedding(firstVector.embedding),
          decodeEmbedding(secondVector.embedding),
        )
      : 0;
  return getTotalScore(getScoreBreakdown(first, second, similarity));
}
