import { buildEmptyProgress, type XpReason } from '@carrel/common/entities/progress';
import { applyAward } from '@carrel/common/rules/xp';
import { expect, test } from 'vitest';
import { listCelebrations } from '../../frontend/src/screens/progress/celebrations';

const NOW = new Date('2027-01-08T12:00:00Z');

function buildProgress(...reasons: XpReason[]) {
  return reasons.reduce(
    (progress, reason) => applyAward(progress, reason, NOW),
    buildEmptyProgress('alice'),
  );
}

test('an award precedes the level and the achievement that it brings', () => {
  expect(listCelebrations(buildProgress(), buildProgress('meetup'))).toMatchObject([
    { kind: 'award', points: 50 },
    { kind: 'level', level: 2 },
    { kind: 'achievement', achievement: { id: 'inPerson' } },
  ]);
});

test('awards in one snapshot share one celebration', () => {
  const before = buildProgress('firstMessage', 'call');
  const after = buildProgress('firstMessage', 'call', 'firstMessage', 'call');
  expect(listCelebrations(before, after)).toEqual([
    { kind: 'award', points: 20, reasons: ['firstMessage', 'call'] },
  ]);
});

test('an award with no points is not celebrated', () => {
  const cappedProgress = buildProgress('meetup', 'meetup', 'meetup', 'meetup');
  expect(listCelebrations(cappedProgress, applyAward(cappedProgress, 'meetup', NOW))).toEqual([]);
});
