import { getBlocks, MAX_BLOCK_COUNT } from '@carrel/backend/models/blocks';
import { createBatch } from '@carrel/backend/models/database';
import {
  blockUserEndpoint,
  listBlocksEndpoint,
  unblockUserEndpoint,
} from '@carrel/common/api/blocks';
import { leaveConnectionEndpoint, requestConnectionEndpoint } from '@carrel/common/api/connections';
import { beforeAll, describe, expect, test } from 'vitest';
import { createChat, getConnection, type Chat } from '../support/chats';
import { createMember, getBirthYear } from '../support/members';

const UNAVAILABLE = { code: 'person_unavailable' };

test('a connection is blocked while either block stands, and then ended', async () => {
  const { alice, bob, connectionId } = await createChat();
  await alice.call(blockUserEndpoint, { userId: bob.userId });
  await bob.call(blockUserEndpoint, { userId: alice.userId });
  await alice.call(unblockUserEndpoint, { userId: bob.userId });
  expect((await getConnection(connectionId)).state).toBe('blocked');
  await bob.call(unblockUserEndpoint, { userId: alice.userId });
  expect((await getConnection(connectionId)).state).toBe('ended');
});

test('a blocked stranger cannot send a request', async () => {
  const [alice, bob] = await Promise.all([createMember(), createMember()]);
  await alice.call(blockUserEndpoint, { userId: bob.userId });
  await expect(bob.call(requestConnectionEndpoint, { userId: alice.userId })).rejects.toMatchObject(
    UNAVAILABLE,
  );
});

test('blocking and unblocking does not let someone who was left ask again', async () => {
  const { alice, bob, connectionId } = await createChat();
  await alice.call(leaveConnectionEndpoint, { connectionId });
  await bob.call(blockUserEndpoint, { userId: alice.userId });
  await bob.call(unblockUserEndpoint, { userId: alice.userId });
  await expect(bob.call(requestConnectionEndpoint, { userId: alice.userId })).rejects.toMatchObject(
    UNAVAILABLE,
  );
});

test("blocking a minor's id tells an adult nothing about them", async () => {
  const [adult, minor] = await Promise.all([
    createMember(),
    createMember({ birthYear: getBirthYear(15) }),
  ]);
  await adult.call(blockUserEndpoint, { userId: minor.userId });
  expect(await adult.call(listBlocksEndpoint, {})).toEqual({
    people: [{ userId: minor.userId, persona: null }],
  });
});

describe('with a full block list', () => {
  let chat: Chat;

  beforeAll(async () => {
    chat = await createChat();
    const blockerId = chat.alice.userId;
    const batch = createBatch();
    for (let index = 0; index < MAX_BLOCK_COUNT; index++)
      batch.set(getBlocks().doc(`${blockerId}_${index}`), { blockerId }, { merge: true });
    await batch.commit();
  });

  test('a stranger cannot be blocked', async () => {
    const { userId } = await createMember();
    await expect(chat.alice.call(blockUserEndpoint, { userId })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('a chat partner can still be blocked', async () => {
    await chat.alice.call(blockUserEndpoint, { userId: chat.bob.userId });
    expect((await getConnection(chat.connectionId)).state).toBe('blocked');
  });
});
