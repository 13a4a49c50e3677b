import { logError } from '@carrel/backend/utils/logError';
import { write } from 'firebase-functions/logger';
import { expect, test, vi } from 'vitest';

vi.mock('firebase-functions/logger');

function captureLogEntry(error: unknown) {
  logError('sendMail', error);
  return JSON.stringify(vi.mocked(write).mock.lastCall);
}

test('logs where an error came from', () => {
  expect(captureLogEntry(new Error('Rejected'))).toContain('logError.test.ts');
});

test.each([
  ['its message', new Error('Rejected:\nada@example.com')],
  ['a message that resembles a stack frame', new Error('Write to me\n    at ada@example.com')],
  [
    'a message that was replaced later',
    Object.assign(new Error('Rejected:\nada@example.com'), { message: 'Delivery failed' }),
  ],
  ['its cause', new Error('Rejected', { cause: new Error('ada@example.com') })],
  ['another property', Object.assign(new Error('Rejected'), { rejected: ['ada@example.com'] })],
  ['a thrown string', 'ada@example.com'],
])('omits an address that an error holds in %s', (_location, error) => {
  expect(captureLogEntry(error)).not.toContain('ada@example.com');
});
