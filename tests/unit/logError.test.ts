import { logError } from '@carrel/backend/utils/logError';
import { write } from 'firebase-functions/logger';
import { expect, test, vi } from 'vitest';

vi.mock('firebase-functions/logger');

test('logs where an error came from, but not what its message quotes', () => {
  logError('sendMail', new Error('Rejected:\nada@example.com'));
  const entry = JSON.stringify(vi.mocked(write).mock.lastCall);
  expect(entry).toContain('logError.test.ts');
  expect(entry).not.toContain('ada@example.com');
});
