import { findUser } from '@carrel/backend/models/users';
import { countMessage } from '@carrel/backend/tasks/countMessage';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { backend } from '../support/backend';
import { createChat, getConnection, listMessages, writeMessage } from '../support/chats';

async function runTriggersTwiceShuffled(messageCount: number) {
  const { alice, bob, connectionId } = await createChat();
  await Promise.all(
    Array.from({ length: messageCount }, (_, index) =>
      writeMessage(index % 3 === 0 ? alice : bob, connectionId, `Text ${index}`),
    ),
  );
  const messages = await listMessages(connectionId);
  const deliveries = [...messages, ...messages];
  const [shuffled] = fc.sample(fc.shuffledSubarray(deliveries, { minLength: deliveries.length }), {
    seed: 2027,
    numRuns: 1,
  });
  await Promise.all(shuffled.map((message) => countMessage(backend.getContext(), message)));
  return { alice, bob, messages, connection: await getConnection(connectionId) };
}

test('only text messages are counted, exactly once, under repeated and shuffled triggers', async () => {
  const { alice, bob, connection } = await runTriggersTwiceShuffled(30);
  expect(connection).toMatchObject({
    messageCount: 30,
    sentCounts: { [alice.userId]: 10, [bob.userId]: 20 },
  });
});

test('the preview ends as the latest message under shuffled triggers', async () => {
  const { messages, connection } = await runTriggersTwiceShuffled(10);
  expect(connection.lastMessage).toEqual(messages.at(-1));
});

test('the 101st message in a minute pauses its sender', async () => {
  const { alice, connectionId } = await createChat();
  const message = await writeMessage(alice, connectionId, 'Flood');
  for (let index = 0; index < 100; index++)
    await countMessage(backend.getContext(), { ...message, id: `message-${index}` });
  expect((await findUser(alice.userId)).sendPausedUntil).toBeNull();
  await countMessage(backend.getContext(), message);
  expect((await findUser(alice.userId)).sendPausedUntil).toBeInstanceOf(Date);
});
