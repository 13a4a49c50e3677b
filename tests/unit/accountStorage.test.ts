import { beforeEach, expect, test, vi } from 'vitest';
import { openAccountStorage } from '../../frontend/src/services/accountStorage';

const CAPACITY = 1000;

const storedTexts = vi.hoisted(() => new Map());

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getAllKeys: async () => [...storedTexts.keys()],
    multiGet: async (keys) => keys.map((key) => [key, storedTexts.get(key)]),
    multiRemove: async (keys) => keys.forEach((key) => storedTexts.delete(key)),
    async setItem(key, text) {
      if ([...storedTexts.values(), text].join('').length > CAPACITY)
        throw new Error('The database is full.');
      storedTexts.set(key, text);
    },
  },
}));

async function readAfterRestart(key) {
  return (await openAccountStorage('alice')).read(key);
}

beforeEach(() => storedTexts.clear());

test.each([
  ['a nested date', [{ lastMessage: { sentAt: new Date(1_800_000_000_123) } }]],
  ['text that looks like a date', { body: '2027-01-08T12:00:00.000Z' }],
  ['text that looks like a stored date', '{"$date":"2027-01-08T12:00:00.000Z"}'],
  ['null', null],
  ['undefined', undefined],
])('%s is unchanged after a restart', async (_name, value) => {
  await (await openAccountStorage('alice')).write('entry', value);
  expect(await readAfterRestart('entry')).toEqual(value);
});

test('an unsent message replaces cached data when the storage is full', async () => {
  const storage = await openAccountStorage('alice');
  await storage.write('messages/chat', 'c'.repeat(900));
  await storage.write('outbox/message', 'm'.repeat(200));
  expect(await readAfterRestart('outbox/message')).toBe('m'.repeat(200));
});

test('a write rejects and keeps the outbox when unsent text alone fills the storage', async () => {
  const storage = await openAccountStorage('alice');
  await storage.write('outbox/first', 'f'.repeat(900));
  await expect(storage.write('outbox/second', 's'.repeat(200))).rejects.toThrow();
  expect(await readAfterRestart('outbox/first')).toBe('f'.repeat(900));
});
