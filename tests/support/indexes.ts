import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { ROOT_DIRECTORY } from '../../dev/runner/childProcess';
import { addresses } from './addresses';

export const INDEX_CONFIG = JSON.parse(
  readFileSync(path.join(ROOT_DIRECTORY, 'firestore.indexes.json'), 'utf8'),
);

/** The emulator enforces no index, but it reports the composite ones that its queries needed. */
export async function findUndeclaredIndexes(projectId: string) {
  const url = `${addresses.firestoreUrl}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The index usage report returned status ${response.status}.`);
  const { reports = [] } = await response.json();
  return reports
    .map(({ index }) => ({
      collectionGroup: index.name.split('/').at(-3),
      queryScope: index.queryScope,
      fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter((index) => !INDEX_CONFIG.indexes.some((declared) => isDeepStrictEqual(declared, index)))
    .map((index) => JSON.stringify(index));
}
