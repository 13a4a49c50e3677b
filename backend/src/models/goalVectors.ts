import type { Profile } from '@carrel/common/entities/profile';
import { FIELD_BY_GOAL, getAllGoals } from '@carrel/common/goals';
import { getInactiveFrom, isSuggestible } from '@carrel/common/rules/availability';
import {
  getScoreBreakdown,
  getSimilarity,
  getTotalScore,
  type MatchTraits,
} from '@carrel/common/rules/matchScore';
import { getAudiences, type AgeGroup } from '@carrel/common/rules/visibility';
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { BackendContext } from '../context';
import { getCollection, readDocument, readDocuments, runTransaction } from './database';
import { getGoalKeyTiers } from './goalKeys';
import { findProfile } from './profiles';

/** `goalVectors/{userId}`: a profile's embedding, and the fields that candidate queries filter on. */
export interface GoalVector extends MatchTraits {
  userId: string;
  goalKeys: string[];
  isSuggestedTo: Record<AgeGroup, boolean>;
  /** When the passing of time alone changes `isSuggestedTo`. */
  staleAt: Date | null;
  modelName: string;
  textHash: string;
  /** 32-bit floats, which decode much faster than an array of Firestore numbers. */
  embedding: Uint8Array;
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
  const { userId, role, universityId, language } = profile;
  const audiences = isSuggestible(profile, now) ? getAudiences(profile, now) : [];
  const futureTimes = [profile.adultFrom, getInactiveFrom(profile)]
    .filter((date) => date > now)
    .map(Number);
  return {
    userId,
    role,
    universityId,
    language,
    goalKeys: getGoalKeyTiers(profile).flat(),
    isSuggestedTo: { adult: audiences.includes('adult'), minor: audiences.includes('minor') },
    staleAt: futureTimes.length > 0 ? new Date(Math.min(...futureTimes)) : null,
    modelName: model.embeddingModelName,
    textHash: createHash('sha256').update(getEmbeddingText(profile)).digest('hex'),
  };
}

/** Brings the stored vector up to date with `profile`. Calls the model only if its text changed. */
export async function syncGoalVector(
  context: BackendContext,
  profile: Profile,
): Promise<GoalVector | null> {
  const reference = getGoalVectors().doc(profile.userId);
  const stored = await readDocument(reference);
  if (profile.status !== 'active' || getAllGoals(profile).length === 0) {
    if (stored) await reference.delete();
    return null;
  }
  const fields = getIndexFields(context, profile);
  const embedding =
    stored?.textHash === fields.textHash && stored.modelName === fields.modelName
      ? stored.embedding
      : encodeEmbedding(await context.model.embedText(getEmbeddingText(profile)));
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
  const references = [first, second].map(({ userId }) => getGoalVectors().doc(userId));
  const [firstVector, secondVector] = await readDocuments(references);
  const similarity =
    firstVector && secondVector && firstVector.modelName === secondVector.modelName
      ? getSimilarity(
          decodeEmbedding(firstVector.embedding),
          decodeEmbedding(secondVector.embedding),
        )
      : 0;
  return getTotalScore(getScoreBreakdown(first, second, similarity));
}
