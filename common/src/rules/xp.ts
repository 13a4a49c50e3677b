import { DAY_MS } from '../duration';
import type { Progress, XpReason } from '../entities/progress';

export const POINTS_BY_REASON: Record<XpReason, number> = {
  firstMessage: 5,
  fiftyMessages: 20,
  reveal: 30,
  call: 15,
  meetup: 50,
  coachSession: 10,
};

export const DAILY_XP_CAP = 200;

const LEVEL_XP_FACTOR = 50;
const DAYS_PER_WEEK = 7;
// The Unix epoch is a Thursday.
const DAYS_FROM_MONDAY_TO_EPOCH = 3;

export function getLevel(xp: number): number {
  return Math.floor(Math.sqrt(xp / LEVEL_XP_FACTOR)) + 1;
}

export function getLevelStartXp(level: number): number {
  return LEVEL_XP_FACTOR * (level - 1) ** 2;
}

function getDayIndex(time: Date): number {
  return Math.floor(time.getTime() / DAY_MS);
}

/** Weeks start on Monday at 00:00 UTC. */
export function getWeekIndex(time: Date): number {
  return Math.floor((getDayIndex(time) + DAYS_FROM_MONDAY_TO_EPOCH) / DAYS_PER_WEEK);
}

export function getWeekEnd(time: Date): Date {
  return new Date(((getWeekIndex(time) + 1) * DAYS_PER_WEEK - DAYS_FROM_MONDAY_TO_EPOCH) * DAY_MS);
}

export function getDayEnd(time: Date): Date {
  return new Date((getDayIndex(time) + 1) * DAY_MS);
}

export function getDayXp(progress: Progress, now: Date): number {
  return getDayIndex(now) > getDayIndex(progress.lastAwardedAt) ? 0 : progress.dayXp;
}

export function getWeekXp(progress: Progress, now: Date): number {
  return getWeekIndex(now) > getWeekIndex(progress.lastAwardedAt) ? 0 : progress.weekXp;
}

/** An award that crosses the daily cap is reduced to the remainder. */
export function applyAward(progress: Progress, reason: XpReason, now: Date): Progress {
  const dayXp = getDayXp(progress, now);
  const points = Math.min(POINTS_BY_REASON[reason], DAILY_XP_CAP - dayXp);
  return {
    ...progress,
    xp: progress.xp + points,
    // Never decreases, so awards that commit out of order around midnight cannot reset the cap.
    lastAwardedAt: now > progress.lastAwardedAt ? now : progress.lastAwardedAt,
    dayXp: dayXp + points,
    weekXp: getWeekXp(progress, now) + points,
    awardCounts: { ...progress.awardCounts, [reason]: progress.awardCounts[reason] + 1 },
  };
}
