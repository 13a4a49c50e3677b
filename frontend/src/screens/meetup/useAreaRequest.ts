import type { AreaRequest } from '@carrel/common/entities/meetup';
import { useSession } from '../../contexts/SessionContext';
import { useLiveData } from '../../hooks/useLiveData';
import { useNow } from '../../hooks/useNow';
import { getAreaRequestsSource } from '../../services/meetups';

/** The unexpired request for the area of `recipientId`. */
export function useAreaRequest(connectionId: string, recipientId: string): AreaRequest | undefined {
  const now = useNow();
  return useLiveData(getAreaRequestsSource(useSession().userId))?.find(
    (request) =>
      request.connectionId === connectionId &&
      request.recipientId === recipientId &&
      request.expiresAt > now,
  );
}
