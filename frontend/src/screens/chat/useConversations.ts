import {
  getPartnerId,
  isOpenRequest,
  isWithdrawnRequestTo,
  type Connection,
} from '@carrel/common/entities/connection';
import { useConnections } from '../../contexts/ConnectionsContext';
import { useInbox } from '../../contexts/InboxContext';
import { useSession } from '../../contexts/SessionContext';
import { useNow } from '../../hooks/useNow';

export function getReceivedCount(connection: Connection, userId: string): number {
  return connection.sentCounts[getPartnerId(connection, userId)] ?? 0;
}

function getLastActivityAt(connection: Connection): Date {
  return connection.lastMessage?.sentAt ?? connection.acceptedAt ?? connection.createdAt;
}

/** Splits the member's connections into chats, latest first, and requests. */
export function useConversations() {
  const { userId } = useSession();
  const connections = useConnections();
  const { readMarkers } = useInbox();
  const now = useNow();

  function getUnreadCount(connection: Connection): number {
    if (!readMarkers || connection.state !== 'active') return 0;
    return Math.max(
      0,
      getReceivedCount(connection, userId) - (readMarkers[connection.id]?.readCount ?? 0),
    );
  }

  const requests = connections?.filter((connection) => isOpenRequest(connection, now)) ?? [];
  const withdrawnRequests =
    connections?.filter((connection) => isWithdrawnRequestTo(connection, userId, now)) ?? [];
  return {
    conversations: connections
      ?.filter((connection) => connection.acceptedAt !== null)
      .sort(
        (first, second) => getLastActivityAt(second).getTime() - getLastActivityAt(first).getTime(),
      )
      .map((connection) => ({ connection, unreadCount: getUnreadCount(connection) })),
    receivedRequests: requests.filter((request) => request.userB === userId),
    sentRequests: requests.filter((request) => request.userA === userId),
    withdrawnRequests,
    hasRequests: requests.length + withdrawnRequests.length > 0,
  };
}
