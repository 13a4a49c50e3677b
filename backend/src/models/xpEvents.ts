import { listNewAchievements } from '@carrel/common/achievements';
import type { UserAchievement, XpEvent, XpReason } from '@carrel/common/entities/progress';
import { applyAward } from '@carrel/common/rules/xp';
import type { BackendContext } from '../context';
import { createKeyedHash } from '../utils/keyedHash';
import { getCollection, readDocument } from './database';
import { updateProgress } from './progressUpdates';

export interface Award {
  userId: string;
  reason: XpReason;
  /** The id of the connection, call, meetup or coach session that earned the award. */
  causeId: string;
}

export const getXpEvents = () => getCollection<XpEvent>('xpEvents');
export const getUserAchievements = () => getCollection<UserAchievement>('userAchievements');

/** Idempotent. The event, the totals and any new achievements commit together. */
export function awardXp(context: BackendContext, { userId, reason, causeId }: Award) {
  // Hashed because a connection id contains the partner's id, which must not outlive their purge.
  const id = createKeyedHash(context.settings, 'xpEvent', `${userId}:${reason}:${causeId}`);
  const eventReference = getXpEvents().doc(id);

  return updateProgress(context, userId, async ({ progress: before, profile, batch }) => {
    if (profile.status !== 'active' || (await readDocument(eventReference))) return null;
    const after = applyAward(before, reason, context.now);
    const createdAt = after.lastAwardedAt;
    batch.create(eventReference, { id, userId, reason, points: after.xp - before.xp, createdAt });
    for (const achievement of listNewAchievements(before.awardCounts, after.awardCounts)) {
      batch.set(getUserAchievements().doc(`${userId}_${achievement.id}`), {
        userId,
        achievementId: achievement.id,
        unlockedAt: createdAt,
      });
    }
    return after;
  });
}
