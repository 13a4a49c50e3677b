import { listNewAchievements, type Achievement } from '@carrel/common/achievements';
import { XP_REASONS, type Progress, type XpReason } from '@carrel/common/entities/progress';
import { getLevel } from '@carrel/common/rules/xp';

export type Celebration =
  | { kind: 'award'; points: number; reasons: XpReason[] }
  | { kind: 'level'; level: number }
  | { kind: 'achievement'; achievement: Achievement };

/** Awards that arrive in one snapshot share one celebration. */
export function listCelebrations(before: Progress, after: Progress): Celebration[] {
  const celebrations: Celebration[] = [];
  if (after.xp > before.xp) {
    const reasons = XP_REASONS.filter(
      (reason) => after.awardCounts[reason] > before.awardCounts[reason],
    );
    celebrations.push({ kind: 'award', points: after.xp - before.xp, reasons });
  }
  const level = getLevel(after.xp);
  if (level > getLevel(before.xp)) celebrations.push({ kind: 'level', level });
  for (const achievement of listNewAchievements(before.awardCounts, after.awardCounts)) {
    celebrations.push({ kind: 'achievement', achievement });
  }
  return celebrations;
}
