import { readQuery } from '@carrel/backend/models/database';
import { updateProgress } from '@carrel/backend/models/progressUpdates';
import { awardXp, getXpEvents } from '@carrel/backend/models/xpEvents';
import type { XpReason } from '@carrel/common/entities/progress';
import { randomUUID } from 'node:crypto';
import { backend } from './backend';
import { createMember, type MemberOptions } from './members';

/** Grants the awards in order, each for a new cause. */
export async function grantAwards({ userId }: { userId: string }, ...reasons: XpReason[]) {
  for (const reason of reasons)
    await awardXp(backend.getContext(), { userId, reason, causeId: randomUUID() });
}

export function listXpEvents({ userId }: { userId: string }) {
  return readQuery(getXpEvents().where('userId', '==', userId).orderBy('createdAt', 'desc'));
}

/** Sets this week's and the total XP without events, for tests that need only a leaderboard rank. */
export function setXp({ userId }: { userId: string }, xp: number) {
  const context = backend.getContext();
  return updateProgress(context, userId, ({ progress }) => ({
    ...progress,
    xp,
    weekXp: xp,
    lastAwardedAt: context.now,
  }));
}

export async function createMemberWithXp(xp: number, options?: MemberOptions) {
  const member = await createMember(options);
  await setXp(member, xp);
  return member;
}
