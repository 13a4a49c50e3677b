import { getUsers } from '@carrel/backend/models/users';
import { appendFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { beforeAll, expect, test } from 'vitest';
import { ROOT_DIRECTORY } from '../../dev/runner/childProcess';
import { createRandom } from '../../dev/seed/random';
import { addresses } from '../support/addresses';
import { backend } from '../support/backend';
import { createChat, getConnection, listMessages, listTextBodies } from '../support/chats';
import { getProfile } from '../support/members';
import { SimulatedDevice } from '../support/SimulatedDevice';
import { EMULATOR_LOG_PATH } from '../support/stack';

const CHAT_COUNT = 50;
const FIRST_MESSAGE_XP = 5;
const POLL_OPTIONS = { timeout: 600_000, interval: 500 };

const buildBodies = (count: number) =>
  Array.from({ length: count }, (_, index) => `Message ${index}`);

/** The emulator replaces its workers when the bundle changes. */
async function restartFunctions() {
  const countLoads = () =>
    readFileSync(EMULATOR_LOG_PATH, 'utf8').split('Loaded functions definitions').length;
  const loadCount = countLoads();
  appendFileSync(
    path.join(ROOT_DIRECTORY, 'backend/build', addresses.projectId, 'functions/index.js'),
    '\n',
  );
  await expect.poll(countLoads, POLL_OPTIONS).toBeGreaterThan(loadCount);
}

async function sendWithFaults({ device, connectionId, random }, bodies: string[]) {
  for (const body of bodies) {
    await device.sendMessage(connectionId, body);
    // The fault arrives before, during or after the write.
    await sleep(random.nextFloat() * 500);
    const fault = random.pickItem(['none', 'dropConnection', 'restartApp']);
    if (fault !== 'none') await device[fault]();
  }
}

beforeAll(() => backend.start(addresses.projectId));

test('100 people lose, double and reorder nothing through faults, and counts and XP end exact', async () => {
  const bodies = buildBodies(6);
  const senders = [];
  for (let index = 0; index < CHAT_COUNT; index++) {
    const { alice, bob, connectionId } = await createChat();
    for (const { userId } of [alice, bob]) {
      senders.push({
        userId,
        connectionId,
        device: new SimulatedDevice(userId),
        random: createRandom(senders.length),
      });
    }
  }

  await Promise.all(senders.map((sender) => sendWithFaults(sender, bodies.slice(0, 3))));
  await Promise.all([
    restartFunctions(),
    ...senders.map((sender) => sendWithFaults(sender, bodies.slice(3))),
  ]);

  for (const { userId, connectionId, device } of senders) {
    await expect.poll(() => device.outbox.getMessages(), POLL_OPTIONS).toEqual([]);
    await expect
      .poll(() => getConnection(connectionId), POLL_OPTIONS)
      .toMatchObject({ messageCount: 2 * bodies.length });
    await expect
      .poll(() => getProfile({ userId }), POLL_OPTIONS)
      .toMatchObject({ xp: FIRST_MESSAGE_XP });
    await device.stopApp();
  }
  // A second pass, after everything has arrived, catches a late duplicate.
  for (const { userId, connectionId } of senders) {
    const sentMessages = (await listMessages(connectionId)).filter(
      ({ kind, senderId }) => kind === 'text' && senderId === userId,
    );
    expect(sentMessages.map(({ body }) => body)).toEqual(bodies);
    expect((await getConnection(connectionId)).messageCount).toBe(2 * bodies.length);
    expect((await getProfile({ userId })).xp).toBe(FIRST_MESSAGE_XP);
  }
});

test('an outbox of 200 waits through a pause and drains in order', async () => {
  const { alice, connectionId } = await createChat();
  const sendPausedUntil = new Date(Date.now() + 3000);
  await getUsers().doc(alice.userId).update({ sendPausedUntil });
  const device = new SimulatedDevice(alice.userId);
  const bodies = buildBodies(200);
  for (const body of bodies) await device.sendMessage(connectionId, body);

  await expect.poll(() => device.outbox.getMessages().length, POLL_OPTIONS).toBe(0);
  await device.stopApp();
  expect(await listTextBodies(connectionId)).toEqual(bodies);
  const firstMessage = (await listMessages(connectionId)).find(({ kind }) => kind === 'text');
  expect(firstMessage.sentAt.getTime()).toBeGreaterThanOrEqual(sendPausedUntil.getTime());
});
