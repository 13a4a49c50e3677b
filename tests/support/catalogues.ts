import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/runner/childProcess';

function flattenEntries(value, key = ''): [string, string][] {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) =>
    flattenEntries(child, key ? `${key}.${name}` : name),
  );
}

/** A language's strings by their full dotted key. */
export function readCatalogue(language: string) {
  const filePath = path.join(ROOT_DIRECTORY, 'frontend/src/locales', `${language}.json`);
  return Object.fromEntries(flattenEntries(JSON.parse(readFileSync(filePath, 'utf8'))));
}
