import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { backend } from '../support/backend';
import { findUndeclaredIndexes } from '../support/indexes';

beforeAll(() => backend.start());
beforeEach(() => backend.reset());
afterAll(async () => {
  expect(
    await findUndeclaredIndexes(backend.projectId),
    'missing from firestore.indexes.json',
  ).toEqual([]);
});
