import type { MapStamp } from '@carrel/common/api/map';
import { addMilliseconds, DAY_MS } from '@carrel/common/duration';
import type { MapAudience } from '@carrel/common/rules/mapVisibility';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection } from './database';

/** Empty for unverified minors, who must not learn where under-18s are active. */
export function getStampReferences(audience: MapAudience, sectorIds: string[]) {
  if (audience === 'unverifiedMinor') return [];
  const ageGroup = audience === 'adult' ? 'adult' : 'minor';
  const stamps = getCollection<MapStamp>(`mapStamps/${ageGroup}/areas`);
  return sectorIds.map((sectorId) => stamps.doc(sectorId));
}

interface StampUpdate {
  audiences: MapAudience[];
  sectorId: string;
  isUrgent: boolean;
}

/** Tells open maps to reload. A stamp is a hot document, so it stays out of transactions. */
export async function updateStamps({ audiences, sectorId, isUrgent }: StampUpdate, now: Date) {
  const changes = {
    changeCount: FieldValue.increment(1),
    urgentCount: FieldValue.increment(Number(isUrgent)),
    expiresAt: addMilliseconds(now, DAY_MS),
  };
  const references = audiences.flatMap((audience) => getStampReferences(audience, [sectorId]));
  await Promise.all(references.map((reference) => reference.set(changes, { merge: true })));
}
