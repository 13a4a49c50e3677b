import type { Preferences, ReadMarker, ReadMarkersById } from '@carrel/common/entities/preferences';
import { getCollection } from './database';

export const getPreferences = () => getCollection<Preferences>('preferences');

export const getReadMarkers = (userId: string) =>
  getCollection<ReadMarker>(`users/${userId}/readMarkers`);

export async function getReadMarkersById(userId: string): Promise<ReadMarkersById> {
  const { docs } = await getReadMarkers(userId).get();
  return Object.fromEntries(docs.map((document) => [document.id, document.data()]));
}
