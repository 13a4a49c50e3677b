import type { Match, MatchFilter } from '@carrel/common/api/matches';
import { addMilliseconds, DAY_MS } from '@carrel/common/duration';
import { isLapsedRequest } from '@carrel/common/entities/connection';
import { toPersonCard, type Profile } from '@carrel/common/entities/profile';
import { MAX_MATCH_COUNT } from '@carrel/common/limits';
import { isSuggestible } from '@carrel/common/rules/availability';
import { getScoreBreakdown, getSimilarity, getTotalScore } from '@carrel/common/rules/matchScore';
import { canSee } from '@carrel/common/rules/visibility';
import type { BackendContext } from '../context';
import { getBlockedIds } from './blocks';
import { queryConnectionsOf } from './connections';
import { readQuery } from './database';
import { decodeEmbedding, readBucket, syncGoalVector, type GoalVector } from './goalVectors';
import { findCandidates } from './matchCandidates';
import { findProfiles, updateProfile } from './profiles';
import { getSkippedIds } from './skips';

export function rankCandidates(viewer: GoalVector, candidates: GoalVector[]) {
  const viewerEmbedding = decodeEmbedding(viewer.embedding);
  return candidates
    .map((candidate) => {
      const similarity = getSimilarity(viewerEmbedding, decodeEmbedding(candidate.embedding));
      const breakdown = getScoreBreakdown(viewer.traits, candidate.traits, similarity);
      return { userId: candidate.traits.userId, breakdown, score: getTotalScore(breakdown) };
    })
    .sort((first, second) => second.score - first.score);
}

/** The app opens on Matches, so this request doubles as the activity signal: one write a day. */
async function recordActivity(profile: Profile, now: Date): Promise<void> {
  if (addMilliseconds(profile.lastActiveAt, DAY_MS) < now)
    await updateProfile(profile.userId, { lastActiveAt: now });
}

export async function listMatches(
  context: BackendContext,
  viewer: Profile,
  filter: MatchFilter,
): Promise<Match[]> {
  const { now } = context;
  const viewerId = viewer.userId;
  const [viewerVector, skippedIds, blockedIds, connections] = await Promise.all([
    syncGoalVector(context, viewer),
    getSkippedIds(viewerId, now),
    getBlockedIds(viewerId),
    readQuery(queryConnectionsOf(viewerId)),
    recordActivity(viewer, now),
  ]);
  if (!viewerVector) return [];

  const connectedIds = connections
    .filter((connection) => !isLapsedRequest(connection, now))
    .flatMap((connection) => connection.memberIds);
  const excludedIds = new Set([viewerId, ...skippedIds, ...blockedIds, ...connectedIds]);
  const vectors = await findCandidates({ viewer, filter, excludedIds, now, readBucket });
  const candidates = vectors.filter(({ modelName }) => modelName === viewerVector.modelName);

  // The index lags behind profiles, so each top-ranked candidate is checked against its current profile.
  const ranking = rankCandidates(viewerVector, candidates);
  const matches: Match[] = [];
  while (matches.length < MAX_MATCH_COUNT && ranking.length > 0) {
    const entries = ranking.splice(0, MAX_MATCH_COUNT - matches.length);
    const profiles = await findProfiles(entries.map((entry) => entry.userId));
    for (const { userId, score, breakdown } of entries) {
      const profile = profiles.find((candidate) => candidate.userId === userId);
      const isBlocked = blockedIds.has(userId);
      if (profile && canSee(viewer, profile, { isBlocked, now }) && isSuggestible(profile, now)) {
        matches.push({ card: toPersonCard(profile), score, breakdown });
      }
    }
  }
  return matches;
}
