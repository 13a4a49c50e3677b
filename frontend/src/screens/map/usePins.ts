import { listPinsEndpoint, PING_LIFETIME_MS, type PinFilters } from '@carrel/common/api/map';
import { MINUTE_MS } from '@carrel/common/duration';
import { isAdult } from '@carrel/common/rules/age';
import { snapToCell, type Position } from '@carrel/common/rules/grid';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { useConnections } from '../../contexts/ConnectionsContext';
import { useEndpointQuery } from '../../hooks/useEndpoint';
import { useIsInView } from '../../hooks/useIsInView';
import { useNow } from '../../hooks/useNow';
import { watchStamp } from '../../services/map';
import {
  MIN_REFRESH_INTERVAL_MS,
  startPinRefresher,
  type PinRefresher,
} from '../../services/pinRefresher';

export type PinsQuery = ReturnType<typeof usePins>;

/** The pins around `position`, kept current while the screen is in view. */
export function usePins(position: Position, filters: PinFilters) {
  const now = useNow();
  const isInView = useIsInView();
  const cell = snapToCell(position);
  const { data, dataUpdatedAt, isPlaceholderData, error, refetch } = useEndpointQuery(
    listPinsEndpoint,
    { ...filters, position: cell },
    {
      enabled: isInView,
      staleTime: MIN_REFRESH_INTERVAL_MS,
      // A reply kept for other filters could hold someone who has since hidden.
      gcTime: 0,
      placeholderData: keepPreviousData,
    },
  );

  // No stamp tells a minor that a mentor has moved, so minors poll more often.
  const pollIntervalMs = isAdult(useAccount().profile, now) ? MINUTE_MS : MIN_REFRESH_INTERVAL_MS;
  const refresherRef = useRef<PinRefresher>(null);
  useEffect(() => {
    if (!isInView) return undefined;
    refresherRef.current = startPinRefresher(() => void refetch(), pollIntervalMs);
    return refresherRef.current.stop;
    // New filters or a new cell load by themselves, which restarts the intervals.
  }, [isInView, refetch, pollIntervalMs, filters, cell.lat, cell.lng]);

  // React Query keeps an unchanged array's identity, so a reload keeps these listeners.
  const stampPaths = isInView ? data?.stampPaths : undefined;
  useEffect(() => {
    const unsubscribers = stampPaths?.map((path) =>
      watchStamp(path, (change) => refresherRef.current?.reportChange(change)),
    );
    // A change between the reply and the listeners' first snapshots would otherwise go unreported.
    if (stampPaths) refresherRef.current?.reportChange({ isUrgent: false });
    return () => unsubscribers?.forEach((unsubscribe) => unsubscribe());
  }, [stampPaths]);

  // The server omits these people too; this removes them from a reply that is already loaded.
  const hiddenIds = (useConnections() ?? [])
    .filter(({ revealedAt, state }) => revealedAt !== null || state === 'blocked')
    .flatMap((connection) => connection.memberIds);
  const isExpired = !isPlaceholderData && now.getTime() - dataUpdatedAt > PING_LIFETIME_MS;
  const pins = data?.pins.filter(({ card }) => !hiddenIds.includes(card.userId));
  return { data: isExpired ? undefined : pins, error, refetch };
}
