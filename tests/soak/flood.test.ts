import { findUser, getUsers } from '@carrel/backend/models/users';
import { buildTextMessage } from '@carrel/common/entities/message';
import { doc, serverTimestamp, terminate, writeBatch } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { addresses } from '../support/addresses';
import { backend } from '../support/backend';
import { createChat, listMessages, listTextBodies } from '../support/chats';
import { openClientDatabase } from '../support/clientDatabase';
import { SimulatedDevice } from '../support/SimulatedDevice';

const POLL_OPTIONS = { timeout: 600_000, interval: 500 };

/** Writes under the rules but without the outbox, as a modified client would. */
function writeMessageBatch(senderId: string, connectionId: string, messageCount: number) {
  const database = openClientDatabase(senderId);
  onTestFinished(() => terminate(database));
  const batch = writeBatch(database);
  for (let index = 0; index < messageCount; index++) {
    const id = randomUUID();
    batch.set(
      doc(database, 'connections', connectionId, 'messages', id),
      buildTextMessage(
        { id, connectionId, senderId, body: 'Flood', language: 'en' },
        serverTimestamp(),
      ),
    );
  }
  return batch.commit();
}

beforeAll(() => backend.start(addresses.projectId));

test('after a flood of direct writes, the trigger pauses the sender and the rules deny the next', async () => {
  const { alice, connectionId } = await createChat();
  await writeMessageBatch(alice.userId, connectionId, 101);
  await expect
    .poll(() => findUser(alice.userId), POLL_OPTIONS)
    .toMatchObject({ sendPausedUntil: expect.any(Date) });
  await expect(writeMessageBatch(alice.userId, connectionId, 1)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('an outbox of 200 waits through a pause and drains in order', async () => {
  const { alice, connectionId } = await createChat();
  const sendPausedUntil = new Date(Date.now() + 3000);
  await getUsers().doc(alice.userId).update({ sendPausedUntil });
  const device = new SimulatedDevice(alice.userId);
  const bodies = Array.from({ length: 200 }, (_, index) => `Message ${index}`);
  for (const body of bodies) await device.sendMessage(connectionId, body);

  await expect.poll(() => device.outbox.getMessages().length, POLL_OPTIONS).toBe(0);
  await device.stopApp();
  expect(await listTextBodies(connectionId)).toEqual(bodies);
  const firstMessage = (await listMessages(connectionId)).find(({ kind }) => kind === 'text');
  expect(firstMessage.sentAt.getTime()).toBeGreaterThanOrEqual(sendPausedUntil.getTime());
});
