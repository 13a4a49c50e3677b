import { ACHIEVEMENTS, listNewAchievements } from '@carrel/common/achievements';
import { DAY_MS } from '@carrel/common/duration';
import { buildEmptyProgress, XP_REASONS } from '@carrel/common/entities/progress';
import {
  applyAward,
  getDayEnd,
  getDayXp,
  getLevel,
  getLevelStartXp,
  getWeekEnd,
  getWeekXp,
} from '@carrel/common/rules/xp';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const EMPTY_PROGRESS = buildEmptyProgress('alice');
const SUNDAY_END = new Date('2027-01-10T23:59:59.999Z');
const MONDAY_START = new Date('2027-01-11T00:00:00Z');

describe('levels', () => {
  test.each([
    [0, 1],
    [49, 1],
    [50, 2],
    [199, 2],
    [200, 3],
    [450, 4],
    [5000, 11],
  ])('%i XP is level %i', (xp, expectedLevel) => {
    expect(getLevel(xp)).toBe(expectedLevel);
  });

  test('a level starts at the lowest XP that reaches it', () => {
    fc.assert(
      fc.property(fc.integer({ min: 2, max: 1000 }), (level) => {
        const startXp = getLevelStartXp(level);
        expect([getLevel(startXp - 1), getLevel(startXp)]).toEqual([level - 1, level]);
      }),
      { seed: 1 },
    );
  });
});

describe('days and weeks', () => {
  const progress = applyAward(EMPTY_PROGRESS, 'meetup', SUNDAY_END);

  test("the day's XP resets at midnight UTC", () => {
    expect([getDayXp(progress, SUNDAY_END), getDayXp(progress, MONDAY_START)]).toEqual([50, 0]);
  });

  test("the week's XP resets on Monday", () => {
    expect([getWeekXp(progress, SUNDAY_END), getWeekXp(progress, MONDAY_START)]).toEqual([50, 0]);
  });

  test("the week's XP accumulates from Monday to Sunday", () => {
    const mondayProgress = applyAward(EMPTY_PROGRESS, 'call', new Date('2027-01-04T00:00:00Z'));
    expect(applyAward(mondayProgress, 'reveal', SUNDAY_END).weekXp).toBe(45);
  });

  test('a day ends at the next midnight', () => {
    expect(getDayEnd(new Date('2027-01-10T00:00:00Z'))).toEqual(MONDAY_START);
  });

  test('a week ends on the next Monday', () => {
    expect(getWeekEnd(new Date('2027-01-04T00:00:00Z'))).toEqual(MONDAY_START);
  });

  test('no day exceeds 200 XP, in whatever order awards commit', () => {
    const awardArbitrary = fc.record({
      reason: fc.constantFrom(...XP_REASONS),
      offsetMs: fc.integer({ min: -DAY_MS, max: DAY_MS }),
    });
    fc.assert(
      fc.property(fc.array(awardArbitrary, { minLength: 30, maxLength: 60 }), (awards) => {
        const xpByDate: Record<number, number> = {};
        let before = EMPTY_PROGRESS;
        for (const { reason, offsetMs } of awards) {
          const after = applyAward(before, reason, new Date(MONDAY_START.getTime() + offsetMs));
          const date = after.lastAwardedAt.getUTCDate();
          xpByDate[date] = (xpByDate[date] ?? 0) + after.xp - before.xp;
          before = after;
        }
        expect(Math.max(...Object.values(xpByDate))).toBeLessThanOrEqual(200);
      }),
      { seed: 1 },
    );
  });
});

describe('achievements', () => {
  test('there are at least 16 distinct achievements', () => {
    expect(new Set(ACHIEVEMENTS.map(({ id }) => id)).size).toBeGreaterThanOrEqual(16);
  });

  test('a count that jumps unlocks every threshold that it crosses', () => {
    const before = { ...EMPTY_PROGRESS.awardCounts, reveal: 1 };
    const achievements = listNewAchievements(before, { ...before, reveal: 10 });
    expect(achievements.map(({ id }) => id)).toEqual(['familiarFace', 'openBook']);
  });
});
