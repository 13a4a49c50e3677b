import { setRealNameEndpoint } from '@carrel/common/api/profiles';
import * as logger from 'firebase-functions/logger';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { backend } from '../support/backend';
import { createParticipants, exerciseEveryEndpoint } from '../support/exercises';
import { postJson } from '../support/postJson';

const PRIVATE_FIELDS = {
  realName: 'Ada Lovelace',
  email: 'ada@example.com',
  lat: 51.507351,
  body: 'Meet me at the library',
};

const LOG_METHODS = ['debug', 'info', 'log', 'warn', 'error'] as const;

function listLogCalls() {
  const logFunctions = LOG_METHODS.flatMap((method) => [console[method], logger[method]]);
  return [logger.write, ...logFunctions].flatMap(
    (logFunction) => vi.mocked(logFunction).mock.calls,
  );
}

beforeEach(() => {
  for (const method of LOG_METHODS) vi.spyOn(console, method);
  vi.clearAllMocks();
});

test('successful requests, jobs and the schedule log nothing', { timeout: 300_000 }, async () => {
  await exerciseEveryEndpoint(await createParticipants());
  await backend.runSchedule();
  expect(listLogCalls()).toEqual([]);
});

test('an error that quotes its request is logged without any of it', async () => {
  const { path } = setRealNameEndpoint;
  const interceptor = vi
    .spyOn(backend, 'interceptRequest')
    .mockImplementation((request) =>
      Promise.reject(new Error(JSON.stringify(request.body, null, 4))),
    );
  onTestFinished(() => interceptor.mockRestore());
  await postJson(path, PRIVATE_FIELDS);
  const logText = JSON.stringify(listLogCalls());
  expect(logText).toContain(path);
  for (const value of Object.values(PRIVATE_FIELDS)) expect(logText).not.toContain(String(value));
});
