import type { Notice } from '@carrel/common/entities/notice';
import type { ReadMarker } from '@carrel/common/entities/preferences';
import { doc, limit, orderBy, serverTimestamp, setDoc, where } from 'firebase/firestore';
import { getDatabase } from './firestore';
import { createQuerySource } from './liveSources';

const MAX_NOTICE_COUNT = 50;

export function getNoticesSource(userId: string) {
  return createQuerySource<Notice>({
    key: 'notices',
    path: 'notices',
    constraints: [
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
      limit(MAX_NOTICE_COUNT),
    ],
    isPersisted: true,
  });
}

export function getReadMarkersSource(userId: string) {
  return createQuerySource<ReadMarker & { id: string }>({
    key: 'readMarkers',
    path: `users/${userId}/readMarkers`,
    constraints: [],
    isPersisted: true,
  });
}

export function saveReadMarker(userId: string, markerId: string, readCount = 0): void {
  const reference = doc(getDatabase(), `users/${userId}/readMarkers/${markerId}`);
  // If the write is rejected, the items simply stay unread.
  setDoc(reference, { readCount, readAt: serverTimestamp() }).catch(() => undefined);
}
