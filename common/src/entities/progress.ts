export const XP_REASONS = [
  'firstMessage',
  'fiftyMessages',
  'reveal',
  'call',
  'meetup',
  'coachSession',
] as const;

export type XpReason = (typeof XP_REASONS)[number];

export type AwardCounts = Record<XpReason, number>;

export const LEADERBOARD_PERIODS = ['week', 'allTime'] as const;

export type LeaderboardPeriod = (typeof LEADERBOARD_PERIODS)[number];

/** `progress/{userId}`: read by its owner, written by the server. */
export interface Progress {
  userId: string;
  xp: number;
  lastAwardedAt: Date;
  /** The XP of the UTC day that contains `lastAwardedAt`. */
  dayXp: number;
  /** The XP of the UTC week that contains `lastAwardedAt`. */
  weekXp: number;
  /** Includes awards that the daily cap reduced to zero points. */
  awardCounts: AwardCounts;
  /** False once the owner has left the leaderboards. */
  isListed: boolean;
  /** The leaderboard shards that count the owner. */
  shardIds: Record<LeaderboardPeriod, string[]>;
  /** When `shardIds` becomes outdated without a write: the start of a minor's adulthood. */
  staleAt: Date | null;
}

/** `xpEvents/{id}`: read by its owner. The id is a hash of the award's cause. */
export interface XpEvent {
  id: string;
  userId: string;
  reason: XpReason;
  points: number;
  createdAt: Date;
}

/** `userAchievements/{userId}_{achievementId}`: read by its owner. */
export interface UserAchievement {
  userId: string;
  achievementId: string;
  unlockedAt: Date;
}

/** The state of a person who has no progress document yet. */
export function buildEmptyProgress(userId: string): Progress {
  return {
    userId,
    xp: 0,
    lastAwardedAt: new Date(0),
    dayXp: 0,
    weekXp: 0,
    awardCounts: {
      firstMessage: 0,
      fiftyMessages: 0,
      reveal: 0,
      call: 0,
      meetup: 0,
      coachSession: 0,
    },
    isListed: true,
    shardIds: { week: [], allTime: [] },
    staleAt: null,
  };
}
