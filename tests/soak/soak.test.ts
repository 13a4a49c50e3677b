import { getConnections } from '@carrel/backend/models/connections';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createRandom } from '../../dev/seed/random';
import { addresses } from '../support/addresses';
import { backend } from '../support/backend';
import { createChat, getConnection, listMessages } from '../support/chats';
import { getProfile } from '../support/members';
import { SimulatedDevice } from '../support/SimulatedDevice';
import { deleteCrashPlan, listInterruptedWorkIds, requestCrash } from './crashPlan';

const CHAT_COUNT = 50;
const BODIES = Array.from({ length: 6 }, (_, index) => `Message ${index}`);
// Each chat's last message is its 50th, so one lost count also loses XP.
const EXPECTED_MESSAGE_COUNT = 50;
const INITIAL_MESSAGE_COUNT = EXPECTED_MESSAGE_COUNT - 2 * BODIES.length;
// 5 for a first message and 20 for reaching 50 messages.
const EXPECTED_XP = 25;

const CRASHING_FUNCTIONS = ['onMessageCreated', 'runJob'];
// From before a handler's first write to after its last.
const CRASH_DELAYS_MS = [0, 15, 30, 60, 60_000];
const WAIT_OPTIONS = { timeout: 300_000, interval: 500 };

const senders = [];

async function createSenders() {
  for (let index = 0; index < CHAT_COUNT; index++) {
    const { alice, bob, connectionId } = await createChat();
    await getConnections().doc(connectionId).update({ messageCount: INITIAL_MESSAGE_COUNT });
    for (const { userId } of [alice, bob]) {
      const device = new SimulatedDevice(userId);
      senders.push({ userId, connectionId, device, random: createRandom(senders.length) });
    }
  }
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

async function crashWorkers(functionName: string) {
  for (const delayMs of CRASH_DELAYS_MS) requestCrash(functionName, delayMs);
  await vi.waitUntil(
    () => listInterruptedWorkIds(functionName).length === CRASH_DELAYS_MS.length,
    WAIT_OPTIONS,
  );
}

/** The tasks emulator retries an interrupted job by itself. */
async function redeliverInterruptedEvents() {
  for (const documentPath of listInterruptedWorkIds('onMessageCreated')) {
    const query = new URLSearchParams({ documentPath });
    const response = await fetch(`${addresses.functionsUrl}/redeliverMessage?${query}`);
    expect(response.status).toBe(204);
  }
}

/** Waits for lower bounds only; the tests check that nothing exceeds them. */
async function waitUntilSettled({ userId, connectionId, device }) {
  await vi.waitFor(async () => {
    expect(device.outbox.getMessages()).toEqual([]);
    const { messageCount } = await getConnection(connectionId);
    expect(messageCount, 'messageCount').toBeGreaterThanOrEqual(EXPECTED_MESSAGE_COUNT);
    expect((await getProfile({ userId })).xp, 'xp').toBeGreaterThanOrEqual(EXPECTED_XP);
  }, WAIT_OPTIONS);
  await device.stopApp();
}

beforeAll(async () => {
  await backend.start(addresses.projectId);
  await createSenders();
  await Promise.all(senders.map((sender) => sendWithFaults(sender, BODIES.slice(0, 3))));
  await Promise.all([
    ...CRASHING_FUNCTIONS.map(crashWorkers),
    ...senders.map((sender) => sendWithFaults(sender, BODIES.slice(3))),
  ]);
  await redeliverInterruptedEvents();
  for (const sender of senders) await waitUntilSettled(sender);
});

afterAll(deleteCrashPlan);

test('no message is lost, doubled or reordered', async () => {
  for (const { userId, connectionId } of senders) {
    const sentMessages = (await listMessages(connectionId)).filter(
      ({ kind, senderId }) => kind === 'text' && senderId === userId,
    );
    expect(sentMessages.map(({ body }) => body)).toEqual(BODIES);
  }
});

test('every message count is exact', async () => {
  for (const { userId, connectionId } of senders) {
    expect(await getConnection(connectionId)).toMatchObject({
      messageCount: EXPECTED_MESSAGE_COUNT,
      sentCounts: { [userId]: BODIES.length },
    });
  }
});

test("every person's XP is exact", async () => {
  for (const sender of senders) expect((await getProfile(sender)).xp).toBe(EXPECTED_XP);
});
