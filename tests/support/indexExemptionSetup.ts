import { CollectionReference, Query } from 'firebase-admin/firestore';
import { afterAll, expect, vi } from 'vitest';
import { INDEX_CONFIG } from './indexes';

// The emulator's index report omits single-field indexes, so a query on a field that is exempt
// from them would fail only in production. This records the first field of each backend query.
const unindexedFields = new Set<string>();

function isUnindexed(collectionId: string, queriedPath: string) {
  const isInCollection = ({ collectionGroup }) => collectionGroup === collectionId;
  const isExempt = INDEX_CONFIG.fieldOverrides
    .filter(isInCollection)
    .some(
      ({ fieldPath, indexes }) =>
        indexes.length === 0 && `${queriedPath}.`.startsWith(`${fieldPath}.`),
    );
  const isInCompositeIndex = INDEX_CONFIG.indexes
    .filter(isInCollection)
    .some(({ fields }) => fields.some(({ fieldPath }) => fieldPath === queriedPath));
  return isExempt && !isInCompositeIndex;
}

for (const method of ['where', 'orderBy'] as const) {
  const addConstraint = Query.prototype[method];
  vi.spyOn(Query.prototype, method).mockImplementation(function (fieldPath, ...parameters) {
    const isFirstConstraint = this instanceof CollectionReference;
    if (isFirstConstraint && isUnindexed(this.id, String(fieldPath))) {
      const isBackendQuery = new Error().stack.includes('/backend/src/');
      if (isBackendQuery) unindexedFields.add(`${this.id}.${fieldPath}`);
    }
    return addConstraint.call(this, fieldPath, ...parameters);
  });
}

afterAll(() => {
  expect([...unindexedFields], 'queried, but exempt in firestore.indexes.json').toEqual([]);
});
