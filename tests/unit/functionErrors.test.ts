import { createFunctions } from '@carrel/backend/app';
import { write } from 'firebase-functions/logger';
import { inspect } from 'node:util';
import { expect, test, vi } from 'vitest';

vi.mock('firebase-functions/logger');

const PRIVATE_TEXT = 'ada@example.com';
const snapshot = { data: () => ({}) };

const EVENTS = {
  runJob: { data: { name: 'sendMail' } },
  runSchedule: {},
  onMessageCreated: { data: snapshot },
  onProfileWritten: { data: { before: snapshot, after: snapshot }, params: {} },
  onAuthUserDeleted: { uid: 'ada' },
};

// Every handler starts by creating its context.
vi.mock('@carrel/backend/dispatch', () => ({
  runQueuedJob: vi.fn(),
  runScheduledJobs: vi.fn(),
  createContext() {
    throw new RangeError(PRIVATE_TEXT);
  },
}));

const functions = createFunctions({ secretNames: [], createDependencies: vi.fn() });
const backgroundFunctionNames = Object.keys(functions).filter((name) => name !== 'api');

test.each(backgroundFunctionNames)(
  "%s logs a failure and rejects, both without the error's message",
  async (name) => {
    vi.mocked(write).mockClear();
    const rejection = await functions[name].run(EVENTS[name]).catch((error) => error);
    expect(rejection).toBeInstanceOf(Error);
    expect(write).toHaveBeenCalledWith(expect.objectContaining({ errorName: 'RangeError' }));
    expect(inspect([rejection, vi.mocked(write).mock.calls], { depth: null })).not.toContain(
      PRIVATE_TEXT,
    );
  },
);
