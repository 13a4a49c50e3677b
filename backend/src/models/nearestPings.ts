import { getGridId, type NearbyCell } from '@carrel/common/rules/grid';
import type { Query } from 'firebase-admin/firestore';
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
  for (let start = 0; start < gridIds.length && pings.length < limit; start += groupSize) {
    const group = gridIds.slice(start, start + groupSize);
    pings.push(...(await readGroup(search, group, limit - pings.length)));
  }
  return pings;
}

function listAreaIds(cells: NearbyCell[]): string[] {
  return [...new Set(cells.map((cell) => cell.areaId))];
}

/** Reads the areas whole if they hold few people, and otherwise cell by cell. */
async function readAreasExactly(search: PingSearch, cells: NearbyCell[], limit: number) {
  const query = search.query.where('areaId', 'in', listAreaIds(cells));
  const maxCount = limit + MAX_SURPLUS_COUNT;
  if ((await countUpTo(query, maxCount + 1)) <= maxCount)
    return (await readQuery(query)).filter(search.isCandidate);
  const cellIds = cells.map((cell) => getGridId(cell.centre));
  return readInOrder({ ...search, field: 'cellId' }, cellIds, limit);
}

/**
 * Reads `cells` (nearest first) until it has at least `limit` candidates, at a cost that does not
 * grow with the ping count. Within EXACT_RADIUS_KM it never skips a nearer ping; beyond that, it
 * takes whole areas, nearest first. The result is unordered.
 */
export async function findNearestPings(search: PingSearch, cells: NearbyCell[], limit: number) {
  const innerAreaIds = listAreaIds(cells.filter((cell) => cell.distanceKm <= EXACT_RADIUS_KM));
  const outerAreaIds = listAreaIds(cells).filter((areaId) => !innerAreaIds.includes(areaId));
  const innerCells = cells.filter((cell) => innerAreaIds.includes(cell.areaId));
  const innerPings = await readAreasExactly(search, innerCells, limit);
  const outerSearch: GridSearch = { ...search, field: 'areaId' };
  const outerPings = await readInOrder(outerSearch, outerAreaIds, limit - innerPings.length);
  return [...innerPings, ...outerPings];
}
