import type { Connection } from '@carrel/common/entities/connection';
import { useEffect } from 'react';
import { useInbox } from '../../contexts/InboxContext';
import { useSession } from '../../contexts/SessionContext';
import { useIsInView } from '../../hooks/useIsInView';
import { saveReadMarker } from '../../services/inbox';
import { getReceivedCount } from './useConversations';

/** Marks the chat and its notices read, but only while the person can see the chat. */
export function useReadMarker(connection: Connection): void {
  const { userId } = useSession();
  const isInView = useIsInView();
  const receivedCount = getReceivedCount(connection, userId);
  const isRevealed = connection.revealedAt !== null;
  const latestNotice = useInbox().notices?.find(
    ({ connectionId, kind }) => connectionId === connection.id && kind !== 'messageReceived',
  );
  const latestNoticeTime = latestNotice?.createdAt.getTime();

  useEffect(() => {
    if (isInView) saveReadMarker(userId, connection.id, receivedCount);
  }, [isInView, userId, connection.id, receivedCount, isRevealed, latestNoticeTime]);
}
