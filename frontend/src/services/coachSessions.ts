import type { CoachKind, CoachSession } from '@carrel/common/entities/coachSession';
import { limit, orderBy, where } from 'firebase/firestore';
import { createQuerySource } from './liveSources';

/** Emits the latest sessions of one kind, newest first. */
export function getCoachHistorySource(userId: string, kind: CoachKind, maxCount: number) {
  return createQuerySource<CoachSession>({
    key: `coachHistory/${kind}/${maxCount}`,
    path: 'coachSessions',
    constraints: [
      where('userId', '==', userId),
      where('kind', '==', kind),
      orderBy('createdAt', 'desc'),
      limit(maxCount),
    ],
  });
}

/** A query for at most one session, because the rules deny a listener on a missing document. */
export function getCoachSessionSource(userId: string, sessionId: string) {
  return createQuerySource<CoachSession>({
    key: `coachSessions/${sessionId}`,
    path: 'coachSessions',
    constraints: [where('userId', '==', userId), where('id', '==', sessionId)],
  });
}
