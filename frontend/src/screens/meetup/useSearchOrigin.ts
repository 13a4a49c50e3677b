import { getPartnerId, type Connection } from '@carrel/common/entities/connection';
import type { Position } from '@carrel/common/rules/grid';
import { getMidpoint } from '@carrel/common/rules/midpoint';
import { VENUES } from '@carrel/common/venues';
import { useState } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { usePosition } from '../../hooks/usePosition';
import { useAreaRequest } from './useAreaRequest';

export type SearchOrigin = ReturnType<typeof useSearchOrigin>;

function resolveOrigin(
  cityName: string | null,
  ownPosition: Position | null,
  partnerArea: Position | null,
) {
  if (cityName) {
    const venues = VENUES.filter((venue) => venue.cityName === cityName);
    return { kind: 'city', position: getMidpoint(venues) } as const;
  }
  if (!ownPosition) return { kind: 'none', position: null } as const;
  if (!partnerArea) return { kind: 'own', position: ownPosition } as const;
  return { kind: 'midpoint', position: getMidpoint([ownPosition, partnerArea]) } as const;
}

/** The point from which venues are ordered. `visibleArea` is the partner's area from the map. */
export function useSearchOrigin(connection: Connection, visibleArea: Position | null) {
  const partnerId = getPartnerId(connection, useSession().userId);
  const areaRequest = useAreaRequest(connection.id, partnerId);
  const ownPosition = usePosition().position;
  const [cityName, setCityName] = useState<string | null>(null);
  const partnerArea = visibleArea ?? areaRequest?.area ?? null;
  return {
    ...resolveOrigin(cityName, ownPosition, partnerArea),
    areaRequestState: areaRequest?.state,
    cityName,
    setCityName,
  };
}
