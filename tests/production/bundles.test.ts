import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { FUNCTIONS_BUILD_DIRECTORY, WEB_BUILD_DIRECTORY } from '../support/productionBuild';

function readFiles(directory: string, extension: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

test('the app bundle holds nothing from dev/ or tests/', () => {
  const sourcePaths = readFiles(WEB_BUILD_DIRECTORY, '.js.map').flatMap(
    (text) => JSON.parse(text).sources,
  );
  expect(sourcePaths).toContainEqual(expect.stringContaining('frontend/src/App.tsx'));
  expect(sourcePaths.filter((sourcePath) => /^\/?(dev|tests)\//.test(sourcePath))).toEqual([]);
});

test('the functions bundle holds nothing from dev/ or tests/', () => {
  // esbuild starts each module with a comment that names its path, relative to backend/.
  const bundle = readFiles(FUNCTIONS_BUILD_DIRECTORY, '.js').join('\n');
  expect(bundle).toMatch(/^\/\/ \.\.\/common\//m);
  expect(bundle).not.toMatch(/^\/\/ \.\.\/(dev|tests)\//m);
});
