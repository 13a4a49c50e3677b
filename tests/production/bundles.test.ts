import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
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

test(
  'the functions directory installs and loads outside the checkout',
  { timeout: 600_000 },
  () => {
    const directory = mkdtempSync(path.join(tmpdir(), 'carrel-functions-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    cpSync(FUNCTIONS_BUILD_DIRECTORY, directory, { recursive: true });
    execFileSync('npm', ['install', '--prefer-offline', '--no-engine-strict', '--loglevel=error'], {
      cwd: directory,
    });
    const script =
      "import('./index.js').then((functions) => console.log(Object.keys(functions).join()))";
    const output = execFileSync(process.execPath, ['--eval', script], {
      cwd: directory,
      encoding: 'utf8',
    });
    expect(output.trim()).toBe(
      'api,onAuthUserDeleted,onMessageCreated,onProfileWritten,runJob,runSchedule',
    );
  },
);
