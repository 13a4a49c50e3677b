import { ApiError, type RateLimit } from '@carrel/common/api/endpoint';
import { PING_DECIMAL_COUNT, PING_LIFETIME_MS } from '@carrel/common/api/map';
import { addMilliseconds, MINUTE_MS } from '@carrel/common/duration';
import type { Profile } from '@carrel/common/entities/profile';
import type { MemberRole } from '@carrel/common/entities/user';
import { isAdult } from '@carrel/common/rules/age';
import {
  getGridId,
  roundPosition,
  snapToArea,
  snapToCell,
  snapToSector,
  type Position,
} from '@carrel/common/rules/grid';
import {
  getPinAudiences,
  isSharingLocation,
  type MapAudience,
} from '@carrel/common/rules/mapVisibility';
import type { Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { deleteQueryResults, getCollection, readDocument, runTransaction } from './database';
import { updateStamps } from './mapStamps';
import { findProfile } from './profiles';
import { consumeRateLimit } from './rateLimits';

const CELL_LOCK_MS = 2 * MINUTE_MS;

/** An urgent stamp reloads every open map in a sector, so one member may cause only a few. */
const URGENT_STAMP_LIMIT: RateLimit = { maxCount: 10, windowSeconds: 3600 };

/** `locationPings/{userId}`: the latest position of a visible person. No client reads it. */
export interface LocationPing extends Position {
  userId: string;
  role: MemberRole;
  audiences: MapAudience[];
  /** All that others learn derives from this centre, never from `lat` and `lng`. */
  cell: Position;
  cellId: string;
  areaId: string;
  /** `cell` is sampled at intervals, so that the moment it changes is not the moment of a crossing. */
  cellLockedUntil: Date;
  updatedAt: Date;
  expiresAt: Date;
}

export const getPings = () => getCollection<LocationPing>('locationPings');

function getSectorId(ping: LocationPing): string {
  return getGridId(snapToSector(ping.cell));
}

async function findLivePing(userId: string, now: Date, transaction?: Transaction) {
  const ping = await readDocument(getPings().doc(userId), transaction);
  return ping && ping.expiresAt > now ? ping : undefined;
}

export function buildPing(
  profile: Profile,
  position: Position,
  now: Date,
  previous?: LocationPing,
): LocationPing {
  const { cell, cellLockedUntil } =
    previous && previous.cellLockedUntil > now
      ? previous
      : { cell: snapToCell(position), cellLockedUntil: addMilliseconds(now, CELL_LOCK_MS) };
  return {
    ...roundPosition(position, PING_DECIMAL_COUNT),
    userId: profile.userId,
    role: profile.role,
    audiences: getPinAudiences(profile, now),
    cell,
    cellId: getGridId(cell),
    areaId: getGridId(snapToArea(cell)),
    cellLockedUntil,
    updatedAt: now,
    expiresAt: addMilliseconds(now, PING_LIFETIME_MS),
  };
}

export async function recordPing(sender: Profile, position: Position, now: Date): Promise<void> {
  const { previous, ping } = await runTransaction(async (transaction) => {
    // Read again, so that a request in flight cannot restore a ping that the switch has deleted.
    const profile = await findProfile(sender.userId, transaction);
    if (!profile || !isSharingLocation(profile)) throw new ApiError('forbidden');
    const previous = await findLivePing(sender.userId, now, transaction);
    const ping = buildPing(profile, position, now, previous);
    transaction.set(getPings().doc(sender.userId), ping);
    return { previous, ping };
  });
  if (previous?.cellId === ping.cellId) return;
  // One stamp per move. Other sectors and the other age group see it at their next poll.
  const audience = isAdult(sender, now) ? 'adult' : 'verifiedMinor';
  await updateStamps({ audiences: [audience], sectorId: getSectorId(ping), isUrgent: false }, now);
}

function announcePinChange(ping: LocationPing, isUrgent: boolean, now: Date): Promise<void> {
  return updateStamps({ audiences: ping.audiences, sectorId: getSectorId(ping), isUrgent }, now);
}

/** Decides by the current profile, because the trigger that calls it can arrive late. */
export async function deletePingIfHidden(userId: string, now: Date): Promise<void> {
  const [profile, ping] = await Promise.all([
    findProfile(userId),
    readDocument(getPings().doc(userId)),
  ]);
  if (!ping || (profile && isSharingLocation(profile))) return;
  await getPings().doc(userId).delete();
  await announcePinChange(ping, profile?.status !== 'active', now);
}

/** Makes the open maps around `userId` reload, because one of them may no longer show this pin. */
export async function announceHiddenPin(context: BackendContext, userId: string): Promise<void> {
  const ping = await findLivePing(userId, context.now);
  if (!ping) return;
  const isUrgent = await consumeRateLimit(context, `urgentStamp:${userId}`, URGENT_STAMP_LIMIT);
  await announcePinChange(ping, isUrgent, context.now);
}

export function deleteExpiredPings({ now }: BackendContext): Promise<void> {
  return deleteQueryResults(getPings().where('expiresAt', '<=', now));
}

/** The centre of the person's 5 km area, or null unless they are on the map now. */
export async function findVisibleArea(profile: Profile, now: Date): Promise<Position | null> {
  if (!isSharingLocation(profile)) return null;
  const ping = await findLivePing(profile.userId, now);
  return ping ? snapToArea(ping.cell) : null;
}
