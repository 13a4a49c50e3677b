import { getConnections } from '@carrel/backend/models/connections';
import { blockUserEndpoint } from '@carrel/common/api/blocks';
import {
  partnerIdentityEndpoint,
  requestRevealEndpoint,
  withdrawRevealEndpoint,
} from '@carrel/common/api/reveal';
import { expect, test } from 'vitest';
import { createChat, createRevealedChat, getConnection, writeMessage } from '../support/chats';
import { createMember } from '../support/members';

async function createChatWithMessages(messageCount = 50, aliceOptions = {}) {
  const chat = await createChat(aliceOptions);
  await Promise.all(
    Array.from({ length: messageCount }, () =>
      writeMessage(chat.alice, chat.connectionId, 'Hello'),
    ),
  );
  return chat;
}

test('49 text messages and a system message do not unlock it, whatever the stored count says', async () => {
  const { alice, connectionId } = await createChatWithMessages(49);
  await getConnections().doc(connectionId).update({ messageCount: 50 });
  await expect(alice.call(requestRevealEndpoint, { connectionId })).rejects.toMatchObject({
    code: 'reveal_locked',
  });
});

test('a request needs a real name', async () => {
  const { alice, connectionId } = await createChatWithMessages(50, { realName: '' });
  await expect(alice.call(requestRevealEndpoint, { connectionId })).rejects.toMatchObject({
    code: 'real_name_required',
  });
});

test("one person's requests disclose nobody", async () => {
  const { alice, bob, connectionId } = await createChatWithMessages();
  await alice.call(requestRevealEndpoint, { connectionId });
  await alice.call(requestRevealEndpoint, { connectionId });
  for (const member of [alice, bob])
    expect(await member.call(partnerIdentityEndpoint, { connectionId })).toEqual({
      identity: null,
    });
});

test('simultaneous requests disclose the name and photo only', async () => {
  const { alice, bob, connectionId } = await createChatWithMessages();
  await Promise.all(
    [alice, bob].map((member) => member.call(requestRevealEndpoint, { connectionId })),
  );
  expect(await bob.call(partnerIdentityEndpoint, { connectionId })).toEqual({
    identity: { realName: alice.realName, photoUrl: null },
  });
});

test('in a race, the withdrawal succeeds exactly when no reveal happens', async () => {
  async function runRace() {
    const { alice, bob, connectionId } = await createChatWithMessages();
    await alice.call(requestRevealEndpoint, { connectionId });
    const [withdrawal] = await Promise.allSettled([
      alice.call(withdrawRevealEndpoint, { connectionId }),
      bob.call(requestRevealEndpoint, { connectionId }),
    ]);
    expect(withdrawal.status === 'fulfilled').toBe(
      (await getConnection(connectionId)).revealedAt === null,
    );
  }
  await Promise.all(Array.from({ length: 6 }, runRace));
});

test('a block clears a pending request', async () => {
  const { alice, bob, connectionId } = await createChatWithMessages();
  await alice.call(requestRevealEndpoint, { connectionId });
  await alice.call(blockUserEndpoint, { userId: bob.userId });
  expect((await getConnection(connectionId)).revealRequestedA).toBe(false);
});

test('a block ends identity look-ups', async () => {
  const { alice, bob, connectionId } = await createRevealedChat();
  await alice.call(blockUserEndpoint, { userId: bob.userId });
  expect(await bob.call(partnerIdentityEndpoint, { connectionId })).toEqual({ identity: null });
});

test("a stranger cannot look up a revealed pair's identity", async () => {
  const { connectionId } = await createRevealedChat();
  await expect(
    (await createMember()).call(partnerIdentityEndpoint, { connectionId }),
  ).rejects.toMatchObject({ code: 'not_found' });
});
