import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/runner/childProcess';

/** Every collection path in the backend's source, with "x" for each variable segment. */
export function findCollectionPaths() {
  const directory = path.join(ROOT_DIRECTORY, 'backend/src');
  const source = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n');
  const matches = source.matchAll(/getCollection(?:<[^(]*>)?\(\s*['`]([^'`]+)['`]/g);
  return [
    ...new Set(
      [...matches].map(([, collectionPath]) => collectionPath.replace(/\$\{[^}]+\}/g, 'x')),
    ),
  ];
}
