import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, openSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { LOOPBACK_HOST } from '../../dev/addresses';
import { ROOT_DIRECTORY, startProcess } from '../../dev/runner/childProcess';
import { getBackendVariables } from '../../dev/runner/environment';
import { FUNCTIONS_BUILD_DIRECTORY } from '../support/productionBuild';
import { findFreeAddresses } from '../support/stack';

const POLL_OPTIONS = { timeout: 60_000 };

const directory = mkdtempSync(path.join(tmpdir(), 'carrel-functions-'));

const readJson = (...segments: string[]) =>
  JSON.parse(readFileSync(path.join(...segments), 'utf8'));

function runNpm(...npmArguments: string[]) {
  const flags = ['--prefer-offline', '--no-engine-strict', '--loglevel=error'];
  execFileSync('npm', [...npmArguments, ...flags], { cwd: directory });
}

function listLockedPackages(projectDirectory: string) {
  return Object.entries(readJson(projectDirectory, 'package-lock.json').packages)
    .filter(([location]) => location !== '')
    .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);
}

beforeAll(() => {
  cpSync(FUNCTIONS_BUILD_DIRECTORY, directory, { recursive: true });
  // Cloud Build runs the same two steps.
  runNpm('ci');
  runNpm('install', '--no-save', '@google-cloud/functions-framework@5.0.5');
}, 600_000);

afterAll(() => rmSync(directory, { recursive: true }));

test('installs only the package versions that the repository locks', () => {
  expect(listLockedPackages(ROOT_DIRECTORY)).toEqual(
    expect.arrayContaining(listLockedPackages(directory)),
  );
});

test('loads every chunk, including those that a cold start skips', () => {
  const chunkNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.js'));
  const script = chunkNames.map((fileName) => `import './${fileName}';`).join('\n');
  expect(() =>
    execFileSync(process.execPath, ['--input-type=module', '--eval', script], { cwd: directory }),
  ).not.toThrow();
});

describe('the manifest that the Firebase CLI discovers', () => {
  let endpoints;

  beforeAll(() => {
    const manifestPath = path.join(directory, 'manifest.json');
    execFileSync(path.join(directory, 'node_modules/.bin/firebase-functions'), {
      cwd: directory,
      env: {
        ...process.env,
        GCLOUD_PROJECT: 'demo-carrel',
        FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
      },
    });
    ({ endpoints } = readJson(manifestPath));
  });

  test('has a public API, a queue, a schedule and three triggers that are retried', () => {
    const retriedTrigger = { eventTrigger: { retry: true } };
    expect(endpoints).toMatchObject({
      api: { httpsTrigger: { invoker: ['public'] } },
      runJob: { taskQueueTrigger: { retryConfig: { maxAttempts: 16 } } },
      runSchedule: { scheduleTrigger: { schedule: 'every 5 minutes' } },
      onAuthUserDeleted: retriedTrigger,
      onMessageCreated: retriedTrigger,
      onProfileWritten: retriedTrigger,
    });
  });

  test('binds the secrets to all six functions', () => {
    const secretNames = Object.values(endpoints).map((endpoint) =>
      endpoint.secretEnvironmentVariables.map(({ key }) => key),
    );
    expect(secretNames).toEqual(Array(6).fill(['SMTP_URL', 'HASH_KEY', 'MODEL_API_KEY']));
  });
});

describe("the API in Google's Functions Framework, which the emulator does not use", () => {
  async function startApi(overrides = {}) {
    const addresses = await findFreeAddresses();
    // The framework's own command would listen on every interface.
    const script = `
      import { http } from '@google-cloud/functions-framework';
      import { getTestServer } from '@google-cloud/functions-framework/testing';
      import { api } from './index.js';
      http('api', api);
      getTestServer('api').listen(${addresses.ports.app}, '${LOOPBACK_HOST}', () => console.log('Listening'));
    `;
    const logPath = path.join(directory, 'api.log');
    const logFile = openSync(logPath, 'w');
    const server = startProcess(process.execPath, ['--input-type=module', '--eval', script], {
      cwd: directory,
      stdio: ['ignore', logFile, logFile],
      env: {
        ...getBackendVariables(addresses),
        GCLOUD_PROJECT: addresses.projectId,
        MODEL_URL: addresses.appUrl,
        MODEL_API_KEY: 'unused',
        CHAT_MODEL: 'unused',
        EMBEDDING_MODEL: 'unused',
        ...overrides,
      },
    });
    onTestFinished(() => server.stop());
    const readLog = () => readFileSync(logPath, 'utf8');
    await expect.poll(readLog, POLL_OPTIONS).toContain('Listening');
    return { url: addresses.appUrl, readLog };
  }

  test('answers a request', async () => {
    const { url } = await startApi();
    expect((await fetch(`${url}/health`)).status).toBe(204);
  });

  test('refuses an oversized body that the framework has already parsed', async () => {
    const { url } = await startApi();
    const response = await fetch(`${url}/settings/get`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ padding: 'x'.repeat(16 * 1024) }),
    });
    expect(await response.json()).toEqual({ error: { code: 'too_large' } });
  });

  test('logs the name of a missing setting', async () => {
    const { url, readLog } = await startApi({ HASH_KEY: '' });
    expect((await fetch(`${url}/health`)).status).toBe(500);
    await expect.poll(readLog, POLL_OPTIONS).toContain('Setting HASH_KEY is missing.');
  });
});
