import { buildTextMessage } from '@carrel/common/entities/message';
import { beforeEach, expect, test, vi } from 'vitest';
import { Outbox } from '../../frontend/src/services/outbox';
import { createMemoryStorage } from '../support/memoryStorage';

const neverResolve = () => new Promise<never>(() => undefined);

function buildMessage(id: string, connectionId = 'chat', sentAt = new Date()) {
  return buildTextMessage(
    { id, connectionId, senderId: 'alice', body: `Text ${id}`, language: 'en' },
    sentAt,
  );
}

function startOutbox(deliver, storage = createMemoryStorage()) {
  const outbox = new Outbox(storage, deliver);
  outbox.flush();
  return outbox;
}

const getDeliveredIds = (deliver) => deliver.mock.calls.map(([message]) => message.id);

beforeEach(() => void vi.useFakeTimers());

test('sends one message at a time per chat, and chats independently', async () => {
  const deliver = vi.fn(neverResolve);
  const outbox = startOutbox(deliver);
  for (const message of [buildMessage('1'), buildMessage('2'), buildMessage('3', 'other')])
    await outbox.add(message);
  expect(getDeliveredIds(deliver)).toEqual(['1', '3']);
});

test('retries under the same id before sending the next message', async () => {
  const deliver = vi.fn().mockRejectedValueOnce(new Error('timeout')).mockResolvedValue('sent');
  const outbox = startOutbox(deliver);
  await Promise.all([outbox.add(buildMessage('1')), outbox.add(buildMessage('2'))]);
  await vi.runAllTimersAsync();
  expect(getDeliveredIds(deliver)).toEqual(['1', '1', '2']);
});

test('a refused message fails and keeps its text', async () => {
  const outbox = startOutbox(async () => 'refused');
  await outbox.add(buildMessage('1'));
  await vi.runAllTimersAsync();
  expect(outbox.getMessages()).toMatchObject([{ status: 'failed', body: 'Text 1' }]);
});

test('a failed message can be retried', async () => {
  const outbox = startOutbox(vi.fn().mockResolvedValueOnce('refused').mockResolvedValue('sent'));
  await outbox.add(buildMessage('1'));
  await vi.runAllTimersAsync();
  await outbox.add(outbox.getMessages()[0]);
  await vi.runAllTimersAsync();
  expect(outbox.getMessages()).toEqual([]);
});

test('after a restart it sends in the order of typing, although the clock went back', async () => {
  const storage = createMemoryStorage();
  const outbox = startOutbox(neverResolve, storage);
  await outbox.add(buildMessage('b', 'chat', new Date(60_000)));
  await outbox.add(buildMessage('a', 'chat', new Date(30_000)));
  const deliver = vi.fn().mockResolvedValue('sent');
  startOutbox(deliver, storage);
  await vi.runAllTimersAsync();
  expect(getDeliveredIds(deliver)).toEqual(['b', 'a']);
});

test('a message that cannot be stored is not accepted', async () => {
  const outbox = startOutbox(neverResolve, {
    ...createMemoryStorage(),
    write: () => Promise.reject(new Error('disk full')),
  });
  await expect(outbox.add(buildMessage('1'))).rejects.toThrow('disk full');
  expect(outbox.getMessages()).toEqual([]);
});
