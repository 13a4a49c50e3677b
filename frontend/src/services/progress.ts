import type { Progress, UserAchievement, XpEvent } from '@carrel/common/entities/progress';
import { limit, orderBy, where } from 'firebase/firestore';
import { createDocumentSource, createQuerySource } from './liveSources';

const RECENT_EVENT_COUNT = 10;

export function getProgressSource(userId: string) {
  return createDocumentSource<Progress>({ path: `progress/${userId}`, isPersisted: true });
}

export function getXpEventsSource(userId: string) {
  return createQuerySource<XpEvent>({
    key: 'xpEvents',
    path: 'xpEvents',
    constraints: [
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
      limit(RECENT_EVENT_COUNT),
    ],
    isPersisted: true,
  });
}

export function getUserAchievementsSource(userId: string) {
  return createQuerySource<UserAchievement>({
    key: 'userAchievements',
    path: 'userAchievements',
    constraints: [where('userId', '==', userId)],
    isPersisted: true,
  });
}
