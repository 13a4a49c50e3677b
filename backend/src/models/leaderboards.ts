import { ApiError } from '@carrel/common/api/endpoint';
import {
  LEADERBOARD_SIZE,
  type Leaderboard,
  type LeaderboardEntry,
  type LeaderboardSelection,
} from '@carrel/common/api/progress';
import { toPersona } from '@carrel/common/entities/connection';
import type { Profile } from '@carrel/common/entities/profile';
import { canSee, getAgeGroup } from '@carrel/common/rules/visibility';
import { getWeekXp } from '@carrel/common/rules/xp';
import type { BackendContext } from '../context';
import { getBlockedIds } from './blocks';
import { readShards, type LeaderboardShard } from './leaderboardShards';
import { findProfiles } from './profiles';
import { getProgress } from './progress';
import { countPeopleAbove } from './xpHistogram';

type UnrankedEntry = Omit<LeaderboardEntry, 'rank'>;

const compareByXp = (first: { xp: number }, second: { xp: number }) => second.xp - first.xp;

/** Shards follow a ban or a birthday with a delay, so the current profiles decide who is shown. */
async function partitionLeaders(
  shards: LeaderboardShard[],
  { viewer, blockedIds, now }: { viewer: Profile; blockedIds: Set<string>; now: Date },
) {
  const leaders = shards
    .flatMap((shard) => Object.entries(shard.leaders))
    .map(([userId, xp]) => ({ userId, xp }))
    .filter(({ userId }) => userId !== viewer.userId)
    .sort((first, second) => compareByXp(first, second) || (first.userId < second.userId ? -1 : 1));
  const hiddenLeaders = leaders.filter(({ userId }) => blockedIds.has(userId));
  const candidates = leaders
    .filter(({ userId }) => !blockedIds.has(userId))
    .slice(0, LEADERBOARD_SIZE);

  const profiles = await findProfiles(candidates.map(({ userId }) => userId));
  const visibleEntries: UnrankedEntry[] = [];
  for (const candidate of candidates) {
    const profile = profiles.find(({ userId }) => userId === candidate.userId);
    if (profile && canSee(viewer, profile, { isBlocked: false, now })) {
      visibleEntries.push({ ...toPersona(profile), xp: candidate.xp, isOwn: false });
    } else {
      hiddenLeaders.push(candidate);
    }
  }
  return { visibleEntries, hiddenLeaders };
}

/** Equal XP shares a rank. Hidden people leave no gap, because a gap would disclose a block. */
function rankEntries(entries: UnrankedEntry[]): LeaderboardEntry[] {
  const topEntries = [...entries].sort(compareByXp).slice(0, LEADERBOARD_SIZE);
  return topEntries.map((entry) => ({
    ...entry,
    rank: topEntries.findIndex(({ xp }) => xp === entry.xp) + 1,
  }));
}

export async function getLeaderboard(
  { now }: BackendContext,
  viewer: Profile,
  { period, scope }: LeaderboardSelection,
): Promise<Leaderboard> {
  if (scope === 'university' && !viewer.universityId) throw new ApiError('university_required');
  const universityId = scope === 'university' ? viewer.universityId : null;
  const audience = getAgeGroup(viewer, now);
  const [progress, blockedIds] = await Promise.all([
    getProgress(viewer.userId),
    getBlockedIds(viewer.userId),
  ]);
  const ownXp = period === 'week' ? getWeekXp(progress, now) : progress.xp;
  const shards = await readShards({ audience, universityId, period, time: now }, ownXp);
  const { visibleEntries, hiddenLeaders } = await partitionLeaders(shards, {
    viewer,
    blockedIds,
    now,
  });

  if (!progress.isListed || ownXp === 0)
    return { entries: rankEntries(visibleEntries), ownEntry: null };

  const ownEntry = { ...toPersona(viewer), xp: ownXp, isOwn: true };
  const entries = rankEntries([ownEntry, ...visibleEntries]);
  const hiddenCount = hiddenLeaders.filter(({ xp }) => xp > ownXp).length;
  const rank =
    entries.find(({ isOwn }) => isOwn)?.rank ?? countPeopleAbove(shards, ownXp) - hiddenCount + 1;
  return { entries, ownEntry: { ...ownEntry, rank } };
}
