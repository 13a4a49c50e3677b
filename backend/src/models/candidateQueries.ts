import type { Profile } from '@carrel/common/entities/profile';
import { getAgeGroup } from '@carrel/common/rules/visibility';
import { FieldPath } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { readQuery } from './database';
import { getGoalVectors } from './goalVectors';
import { CANDIDATE_FIELDS, type Candidate, type CandidateQuery } from './matchCandidates';

/** Exclusive bounds on the user id. */
export interface IdRange {
  afterId?: string;
  beforeId?: string;
}

type ReadPage = (query: CandidateQuery, range: IdRange) => Promise<Candidate[]>;

export function createPageReader({ model, now }: BackendContext, viewer: Profile): ReadPage {
  return async ({ roles, goalKeys, language, universityId, limit }, { afterId, beforeId }) => {
    let query = getGoalVectors()
      .where('goalKeys', 'array-contains-any', goalKeys)
      .where('role', 'in', roles)
      .where(`isSuggestedTo.${getAgeGroup(viewer, now)}`, '==', true)
      .where('modelName', '==', model.embeddingModelName)
      .orderBy(FieldPath.documentId());
    if (language) query = query.where('language', '==', language);
    if (universityId) query = query.where('universityId', '==', universityId);
    if (afterId) query = query.startAfter(afterId);
    if (beforeId) query = query.endBefore(beforeId);
    return (await readQuery(query.select(...CANDIDATE_FIELDS).limit(limit))) as Candidate[];
  };
}

/**
 * Reads from the viewer's own id and wraps around, so that different viewers sample different
 * people. Paging continues past excluded people, so exclusions never exhaust the sample.
 */
export async function runCandidateQuery(
  query: CandidateQuery,
  {
    viewerId,
    excludedIds,
    readPage,
  }: { viewerId: string; excludedIds: Set<string>; readPage: ReadPage },
): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  let excludedCount = 0;
  for (const initialRange of [{ afterId: viewerId }, { beforeId: viewerId }]) {
    let range: IdRange = initialRange;
    while (candidates.length < query.limit) {
      const limit = query.limit - candidates.length + excludedCount;
      const page = await readPage({ ...query, limit }, range);
      const eligible = page.filter(({ userId }) => !excludedIds.has(userId));
      candidates.push(...eligible);
      excludedCount += page.length - eligible.length;
      if (page.length < limit) break;
      range = { ...range, afterId: page.at(-1)?.userId };
    }
  }
  return candidates;
}
