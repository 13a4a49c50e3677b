import type { Profile } from '@carrel/common/entities/profile';
import { snapToArea, type Position } from '@carrel/common/rules/grid';
import { getCollection, readDocument } from './database';

/** `locationPings/{userId}`: the latest position of a visible person. No client reads it. */
interface LocationPing extends Position {
  userId: string;
  cell: Position;
  updatedAt: Date;
  expiresAt: Date;
}

const getPings = () => getCollection<LocationPing>('locationPings');

/** The centre of the person's 5 km area, or null unless they are on the map now. */
export async function findVisibleArea(profile: Profile, now: Date): Promise<Position | null> {
  if (!profile.mapVisible || profile.status !== 'active') return null;
  const ping = await readDocument(getPings().doc(profile.userId));
  return ping && ping.expiresAt > now ? snapToArea(ping.cell) : null;
}
