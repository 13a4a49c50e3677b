import { getGridId, type NearbyCell } from '@carrel/common/rules/grid';
import type { Query } from 'firebase-admin/firestore';
import { splitIntoGroups } from '../utils/splitIntoGroups';
import { readQuery } from './database';
import type { LocationPing } from './pings';

/** Firestore allows 100 filters and sort orders, and each `in` value repeats this query's seven. */
const MAX_GROUP_SIZE = 14;
/** Reading this many surplus pings is preferred to further round trips. */
const MAX_SURPLUS_COUNT = 30;
const EXACT_RADIUS_KM = 5;

interface PingSearch {
  query: Query<LocationPing>;
  isCandidate: (ping: LocationPing) => boolean;
}

interface GridSearch extends PingSearch {
  field: 'cellId' | 'areaId';
}

async function countUpTo(query: Query<LocationPing>, maxCount: number): Promise<number> {
  return (await query.limit(maxCount).count().get()).data().count;
}

/** Reads a group whole if that fits `limit`; otherwise its nearer half first. A count is one read. */
async function readGroup(search: GridSearch, gridIds: string[], limit: number) {
  const query = search.query.where(search.field, 'in', gridIds);
  const maxCount = limit + MAX_SURPLUS_COUNT;
  if (gridIds.length > 1) {
    const count = await countUpTo(query, maxCount + 1);
    if (count === 0) return [];
    if (count > maxCount) return readInOrder(search, gridIds, limit, Math.ceil(gridIds.length / 2));
  }
  return (await readQuery(query.limit(maxCount))).filter(search.isCandidate);
}

async function readInOrder(
  search: GridSearch,
  gridIds: string[],
  limit: number,
  groupSize = MAX_GROUP_SIZE,
): Promise<LocationPing[]> {
  const pings: LocationPing[] = [];
  for (const group of splitIntoGroups(gridIds, groupSize)) {
    if (pings.length >= limit) break;
    pings.push(...(await readGroup(search, group, limit - pings.length)));
  }
  return pings;
}

function listCellIds(cells: NearbyCell[]): string[] {
  return cells.map((cell) => getGridId(cell.centre));
}

function listAreaIds(cells: NearbyCell[]): string[] {
  return [...new Set(cells.map((cell) => cell.areaId))];
}

/** Reads the areas whole, in two round trips. Returns null if they hold too many pings for `limit`. */
async function readSparseAreas(search: PingSearch, areaIds: string[], limit: number) {
  const maxCount = limit + MAX_SURPLUS_COUNT;
  const queries = splitIntoGroups(areaIds, MAX_GROUP_SIZE).map((group) =>
    search.query.where('areaId', 'in', group),
  );
  const counts = await Promise.all(queries.map((query) => countUpTo(query, maxCount + 1)));
  if (counts.reduce((total, count) => total + count, 0) > maxCount) return null;
  const occupiedQueries = queries.filter((_query, index) => counts[index] !== 0);
  const results = await Promise.all(occupiedQueries.map((query) => readQuery(query)));
  return results.flat().filter(search.isCandidate);
}

/**
 * Reads `cells` (nearest first) until it has at least `limit` candidates, at a cost that does not
 * grow with the ping count. Within EXACT_RADIUS_KM it never skips a nearer ping; beyond that, it
 * takes whole areas, nearest first. The result is unordered.
 */
export async function findNearestPings(search: PingSearch, cells: NearbyCell[], limit: number) {
  const innerAreaIds = listAreaIds(cells.filter((cell) => cell.distanceKm <= EXACT_RADIUS_KM));
  const innerCells = cells.filter((cell) => innerAreaIds.includes(cell.areaId));
  const innerPings =
    (await readSparseAreas(search, innerAreaIds, limit)) ??
    (await readInOrder({ ...search, field: 'cellId' }, listCellIds(innerCells), limit));
  if (innerPings.length >= limit) return innerPings;

  const outerAreaIds = listAreaIds(cells).filter((areaId) => !innerAreaIds.includes(areaId));
  const outerLimit = limit - innerPings.length;
  const outerPings =
    (await readSparseAreas(search, outerAreaIds, outerLimit)) ??
    (await readInOrder({ ...search, field: 'areaId' }, outerAreaIds, outerLimit));
  return [...innerPings, ...outerPings];
}
