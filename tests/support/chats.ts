import { findConnection, getConnections } from '@carrel/backend/models/connections';
import { readDocument, readQuery } from '@carrel/backend/models/database';
import { getMessages } from '@carrel/backend/models/messages';
import { getNotices } from '@carrel/backend/models/notices';
import { countMessage } from '@carrel/backend/tasks/countMessage';
import {
  acceptConnectionEndpoint,
  requestConnectionEndpoint,
} from '@carrel/common/api/connections';
import type { Connection } from '@carrel/common/entities/connection';
import { buildTextMessage, type Message } from '@carrel/common/entities/message';
import type { Language } from '@carrel/common/languages';
import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addresses } from './addresses';
import { backend } from './backend';
import { createMember, type Member, type MemberOptions } from './members';

const TRIGGER_TIMEOUT_MS = 120_000;

export type Chat = Awaited<ReturnType<typeof createChat>>;

export async function getConnection(connectionId: string) {
  return (await findConnection(connectionId)) as Connection;
}

export async function connectMembers(requester: Member, recipient: Member) {
  const { connectionId } = await requester.call(requestConnectionEndpoint, {
    userId: recipient.userId,
  });
  await recipient.call(acceptConnectionEndpoint, { connectionId });
  return connectionId;
}

/** An active connection that `alice` requested and `bob` accepted. */
export async function createChat(aliceOptions: MemberOptions = {}, bobOptions: MemberOptions = {}) {
  const [alice, bob] = await Promise.all([
    createMember({ realName: 'Alice Abernathy', ...aliceOptions }),
    createMember({ realName: 'Bob Brzezinski', ...bobOptions }),
  ]);
  return { alice, bob, connectionId: await connectMembers(alice, bob) };
}

/** Skips the 50 messages, for tests that start after the reveal. */
export async function createRevealedChat(
  aliceOptions: MemberOptions = {},
  bobOptions: MemberOptions = {},
) {
  const chat = await createChat(aliceOptions, bobOptions);
  await getConnections().doc(chat.connectionId).update({ revealedAt: backend.getTime() });
  return chat;
}

/** Stores a message without running its trigger. */
export async function writeMessage(
  sender: { userId: string },
  connectionId: string,
  body: string,
  language: Language = 'en',
) {
  const id = randomUUID();
  const reference = getMessages(connectionId).doc(id);
  await reference.create(
    buildTextMessage(
      { id, connectionId, senderId: sender.userId, body, language },
      FieldValue.serverTimestamp(),
    ),
  );
  return (await readDocument(reference)) as Message;
}

/** Runs the trigger in process, or waits for the emulator's: running both would contend for locks. */
async function completeTrigger(message: Message) {
  if (backend.projectId !== addresses.projectId) return countMessage(backend.getContext(), message);
  const marker = getConnections()
    .doc(message.connectionId)
    .collection('countedMessages')
    .doc(message.id);
  const deadline = Date.now() + TRIGGER_TIMEOUT_MS;
  while (!(await marker.get()).exists) {
    if (Date.now() > deadline)
      throw new Error(`Message ${message.id} was not counted within ${TRIGGER_TIMEOUT_MS} ms.`);
    await sleep(100);
  }
}

export async function sendMessage(...parameters: Parameters<typeof writeMessage>) {
  const message = await writeMessage(...parameters);
  await completeTrigger(message);
  return message;
}

/** Sends "Message 1" to "Message N", alternating between the two members. */
export async function exchangeMessages({ alice, bob, connectionId }: Chat, messageCount: number) {
  const messages = [];
  for (let index = 0; index < messageCount; index++) {
    messages.push(
      await writeMessage(index % 2 === 0 ? alice : bob, connectionId, `Message ${index + 1}`),
    );
  }
  for (const message of messages) await completeTrigger(message);
}

export function listMessages(connectionId: string) {
  return readQuery(getMessages(connectionId).orderBy('sentAt'));
}

export async function listTextBodies(connectionId: string) {
  return (await listMessages(connectionId))
    .filter(({ kind }) => kind === 'text')
    .map(({ body }) => body);
}

export async function listNoticeKinds({ userId }: { userId: string }) {
  return (await readQuery(getNotices().where('userId', '==', userId))).map(({ kind }) => kind);
}
