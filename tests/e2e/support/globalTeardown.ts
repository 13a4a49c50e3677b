import { expect } from '@playwright/test';
import { addresses } from '../../support/addresses';
import { findUndeclaredIndexes } from '../../support/indexes';

export default async function checkIndexes() {
  expect(
    await findUndeclaredIndexes(addresses.projectId),
    'missing from firestore.indexes.json',
  ).toEqual([]);
}
