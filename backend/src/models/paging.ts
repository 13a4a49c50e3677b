import type { Page } from '@carrel/common/api/endpoint';
import type { Query } from 'firebase-admin/firestore';
import { readQuery } from './database';

export const PAGE_SIZE = 20;

/** Unique and in time order. As a cursor, it stays valid after its document is deleted. */
export function createSortKey(createdAt: Date, id: string): string {
  return `${createdAt.toISOString()}_${id}`;
}

/**
 * Reads one page of `query`, which must be ordered by `sortKey`. Excluded documents affect neither
 * the page length nor the cursor, so the caller cannot detect them.
 */
export async function readPage<Entity extends { sortKey: string }>(
  query: Query<Entity>,
  cursor: string | null,
  isIncluded: (entity: Entity) => boolean = () => true,
): Promise<Page<Entity>> {
  const entities: Entity[] = [];
  let batchCursor = cursor;
  do {
    const batchQuery = batchCursor === null ? query : query.startAfter(batchCursor);
    const batch = await readQuery(batchQuery.limit(PAGE_SIZE + 1));
    entities.push(...batch.filter(isIncluded));
    batchCursor = batch[PAGE_SIZE]?.sortKey ?? null;
  } while (batchCursor !== null && entities.length <= PAGE_SIZE);

  const items = entities.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && entities.length > PAGE_SIZE ? lastItem.sortKey : null };
}
