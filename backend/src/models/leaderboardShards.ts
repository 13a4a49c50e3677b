import { LEADERBOARD_SIZE } from '@carrel/common/api/progress';
import type { Profile } from '@carrel/common/entities/profile';
import {
  LEADERBOARD_PERIODS,
  type LeaderboardPeriod,
  type Progress,
} from '@carrel/common/entities/progress';
import { isAdult } from '@carrel/common/rules/age';
import { getAudiences, type AgeGroup } from '@carrel/common/rules/visibility';
import { getWeekEnd, getWeekIndex } from '@carrel/common/rules/xp';
import { FieldValue, getFirestore, type WriteBatch } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { getCollection, readQuery } from './database';
import { getProgressDocuments } from './progress';
import { isWriteConflict } from './writeConflict';
import {
  buildHistogramChanges,
  countPeopleAbove,
  getHistogramFieldMask,
  type XpHistogram,
} from './xpHistogram';

const SHARD_COUNT = 8;
const REBUILT_LEADER_COUNT = LEADERBOARD_SIZE + 10;
export const MAX_LEADER_COUNT = 2 * REBUILT_LEADER_COUNT;
const MAX_EMPTY_BUCKET_COUNT = 200;
const XP_FIELDS = { week: 'weekXp', allTime: 'xp' } as const;

/** One partition of a leaderboard's people. Partitioning spreads the writes over documents. */
export interface LeaderboardShard extends XpHistogram {
  /** XP by user id, for at least the shard's top LEADERBOARD_SIZE people. */
  leaders: Record<string, number>;
  expiresAt: Date | null;
}

interface LeaderboardKey {
  audience: AgeGroup;
  /** Null for the world. */
  universityId: string | null;
  period: LeaderboardPeriod;
  /** Any instant in the period. */
  time: Date;
}

export const getLeaderboardShards = () => getCollection<LeaderboardShard>('leaderboardShards');

function getShardId({ audience, universityId, period, time }: LeaderboardKey, shardIndex: number) {
  const periodId = period === 'week' ? `week${getWeekIndex(time)}` : period;
  return [audience, universityId ?? 'world', periodId, shardIndex].join('_');
}

/** Reads the leaders, and only the part of each histogram that ranks `rankedXp`. */
export async function readShards(
  key: LeaderboardKey,
  rankedXp: number,
): Promise<LeaderboardShard[]> {
  const references = Array.from({ length: SHARD_COUNT }, (_, shardIndex) =>
    getLeaderboardShards().doc(getShardId(key, shardIndex)),
  );
  const fieldMask = ['leaders', 'expiresAt', ...getHistogramFieldMask(rankedXp)];
  const snapshots = await getFirestore().getAll(...references, { fieldMask });
  return snapshots.flatMap((snapshot) => (snapshot.data() as LeaderboardShard | undefined) ?? []);
}

/** Returns `progress` with the shards in which its owner belongs at `now`. */
export function assignShards(progress: Progress, profile: Profile, now: Date): Progress {
  const shardIndex = createHash('sha256').update(profile.userId).digest().readUInt8() % SHARD_COUNT;
  const universityIds = [...new Set([null, profile.universityId])];

  function listShardIds(period: LeaderboardPeriod): string[] {
    if (!progress.isListed || progress[XP_FIELDS[period]] === 0) return [];
    return getAudiences(profile, now).flatMap((audience) =>
      universityIds.map((universityId) =>
        getShardId({ audience, universityId, period, time: progress.lastAwardedAt }, shardIndex),
      ),
    );
  }

  return {
    ...progress,
    shardIds: { week: listShardIds('week'), allTime: listShardIds('allTime') },
    staleAt: isAdult(profile, now) ? null : profile.adultFrom,
  };
}

/** Moves a person from the shards and XP in `before` to those in `after`, with no read. */
export function writeShardChanges(batch: WriteBatch, before: Progress, after: Progress): void {
  for (const period of LEADERBOARD_PERIODS) {
    for (const shardId of listAffectedShardIds(period, before, after)) {
      const getListedXp = (progress: Progress) =>
        progress.shardIds[period].includes(shardId) ? progress[XP_FIELDS[period]] : null;
      const oldXp = getListedXp(before);
      const newXp = getListedXp(after);
      if (oldXp === newXp) continue;

      const { lastAwardedAt } = newXp === null ? before : after;
      const changes = {
        ...buildHistogramChanges(oldXp, newXp),
        leaders: { [after.userId]: newXp ?? FieldValue.delete() },
        expiresAt: period === 'week' ? getWeekEnd(lastAwardedAt) : null,
      };
      batch.set(getLeaderboardShards().doc(shardId), changes, { merge: true });
    }
  }
}

function listAffectedShardIds(period: LeaderboardPeriod, before: Progress, after: Progress) {
  return [...new Set([...before.shardIds[period], ...after.shardIds[period]])];
}

/** True if the shard has grown too large, or if departures have left a gap among its leaders. */
function needsRebuild(shard: LeaderboardShard): boolean {
  const leaderXps = Object.values(shard.leaders).sort((first, second) => second - first);
  const cutoffXp = leaderXps[LEADERBOARD_SIZE - 1] ?? 0;
  const emptyBuckets = Object.values(shard.buckets ?? {}).filter(
    (personCount) => personCount === 0,
  );
  return (
    leaderXps.length > MAX_LEADER_COUNT ||
    emptyBuckets.length > MAX_EMPTY_BUCKET_COUNT ||
    leaderXps.filter((xp) => xp > cutoffXp).length < countPeopleAbove([shard], cutoffXp)
  );
}

async function rebuildShardIfNeeded(shardId: string, period: LeaderboardPeriod, now: Date) {
  const snapshot = await getLeaderboardShards().doc(shardId).get();
  const shard = snapshot.data();
  if (!shard || (shard.expiresAt && shard.expiresAt <= now) || !needsRebuild(shard)) return;

  const xpField = XP_FIELDS[period];
  const leaders = await readQuery(
    getProgressDocuments()
      .where(`shardIds.${period}`, 'array-contains', shardId)
      .orderBy(xpField, 'desc')
      .limit(REBUILT_LEADER_COUNT),
  );
  const buckets = Object.entries(shard.buckets ?? {}).filter(
    ([, personCount]) => personCount !== 0,
  );
  const changes = {
    leaders: Object.fromEntries(leaders.map((leader) => [leader.userId, leader[xpField]])),
    buckets: Object.fromEntries(buckets),
  };
  try {
    await snapshot.ref.update(changes, { lastUpdateTime: snapshot.updateTime });
  } catch (error) {
    // The conflicting writer runs this check too.
    if (!isWriteConflict(error)) throw error;
  }
}

/** Call after the batch of `writeShardChanges` has committed. */
export async function maintainShards(before: Progress, after: Progress, now: Date): Promise<void> {
  await Promise.all(
    LEADERBOARD_PERIODS.flatMap((period) =>
      listAffectedShardIds(period, before, after).map((shardId) =>
        rebuildShardIfNeeded(shardId, period, now),
      ),
    ),
  );
}
