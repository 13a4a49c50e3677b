import { MAX_PIN_COUNT, type Pin, type PinRequest } from '@carrel/common/api/map';
import { toPersonCard, type Profile } from '@carrel/common/entities/profile';
import { getDistanceKm, listCellsWithin, snapToCell } from '@carrel/common/rules/grid';
import { canSeePin, getMapAudience } from '@carrel/common/rules/mapVisibility';
import { getBlockedIds } from './blocks';
import { queryConnectionsOf } from './connections';
import { readQuery } from './database';
import { getStampReferences } from './mapStamps';
import { findNearestPings } from './nearestPings';
import { getPings, type LocationPing } from './pings';
import { findProfiles } from './profiles';

async function getBlockedOrRevealedIds(userId: string): Promise<Set<string>> {
  const [blockedIds, revealedConnections] = await Promise.all([
    getBlockedIds(userId),
    readQuery(queryConnectionsOf(userId).where('revealedAt', '!=', null)),
  ]);
  return new Set([...blockedIds, ...revealedConnections.flatMap(({ memberIds }) => memberIds)]);
}

function queryLivePings(viewer: Profile, role: PinRequest['role'], now: Date) {
  const query = getPings()
    .where('audiences', 'array-contains', getMapAudience(viewer, now))
    .where('expiresAt', '>', now)
    // The implicit order is by expiry, which in a full cell would disclose who sent a ping last.
    .orderBy('userId');
  return role === 'everyone' ? query : query.where('role', '==', role);
}

export async function listPins(viewer: Profile, request: PinRequest, now: Date) {
  const origin = snapToCell(request.position);
  const cells = listCellsWithin(origin, request.radiusKm);
  const hiddenIds = await getBlockedOrRevealedIds(viewer.userId);
  const getDistance = (ping: LocationPing) => getDistanceKm(origin, ping.cell);
  const isCandidate = (ping: LocationPing) =>
    ping.userId !== viewer.userId &&
    !hiddenIds.has(ping.userId) &&
    getDistance(ping) <= request.radiusKm;

  const query = queryLivePings(viewer, request.role, now);
  const pings = (await findNearestPings({ query, isCandidate }, cells, MAX_PIN_COUNT))
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, MAX_PIN_COUNT);

  // A ping lags behind its profile, so the current profile is authoritative.
  const profiles = await findProfiles(pings.map((ping) => ping.userId));
  const pins = pings.flatMap((ping): Pin[] => {
    const profile = profiles.find(({ userId }) => userId === ping.userId);
    const isBlockedOrRevealed = hiddenIds.has(ping.userId);
    if (!profile || !canSeePin(viewer, profile, { isBlockedOrRevealed, now })) return [];
    return [{ card: toPersonCard(profile), cell: ping.cell, distanceKm: getDistance(ping) }];
  });

  const sectorIds = [...new Set(cells.map((cell) => cell.sectorId))];
  const stamps = getStampReferences(getMapAudience(viewer, now), sectorIds);
  return { pins, stampPaths: stamps.map((stamp) => stamp.path).sort() };
}
