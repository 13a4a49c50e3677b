import { readDocument } from '@carrel/backend/models/database';
import { getPreferences, getReadMarkers } from '@carrel/backend/models/preferences';
import { createUnsubscribeUrl } from '@carrel/backend/notifications/unsubscribeLink';
import { blockUserEndpoint } from '@carrel/common/api/blocks';
import { HOUR_MS } from '@carrel/common/duration';
import { describe, expect, test, vi } from 'vitest';
import { backend } from '../support/backend';
import {
  createChat,
  createRevealedChat,
  getConnection,
  listNoticeKinds,
  sendMessage,
} from '../support/chats';
import { createMember, type Member } from '../support/members';

const listPushes = ({ userId }: Member) =>
  backend.pushChannel.sentPushes.filter((push) => push.userId === userId);
const listMail = ({ email }: Member) => backend.sentMail.filter(({ to }) => to === email);

async function runScheduleAfterHours(hourCount: number) {
  backend.advanceTime(hourCount * HOUR_MS);
  await backend.runSchedule();
}

describe('inbox and push', () => {
  test('a request and its acceptance each notify the other person', async () => {
    const { alice, bob } = await createChat();
    expect([await listNoticeKinds(bob), await listNoticeKinds(alice)]).toEqual([
      ['connectionRequested'],
      ['connectionAccepted'],
    ]);
  });

  test('several messages make one inbox item', async () => {
    const { alice, bob, connectionId } = await createChat();
    for (const body of ['One', 'Two']) await sendMessage(alice, connectionId, body);
    expect(await listNoticeKinds(bob)).toEqual(['connectionRequested', 'messageReceived']);
  });

  test("a block removes the pair's notices", async () => {
    const { alice, bob } = await createChat();
    await bob.call(blockUserEndpoint, { userId: alice.userId });
    expect(await listNoticeKinds(bob)).toEqual([]);
  });

  test('a notice that is in flight during a block is not kept', async () => {
    const { alice, bob, connectionId } = await createChat();
    const connection = await getConnection(connectionId);
    await bob.call(blockUserEndpoint, { userId: alice.userId });
    await backend.getContext().emitEvent('revealRequested', { connection, actorId: alice.userId });
    expect(await listNoticeKinds(bob)).toEqual([]);
  });

  test('push being down does not fail the action', async () => {
    vi.spyOn(backend.pushChannel, 'send').mockRejectedValue(new Error('unavailable'));
    const { alice } = await createChat();
    expect(await listNoticeKinds(alice)).toEqual(['connectionAccepted']);
  });

  test('the push toggle is obeyed', async () => {
    const { alice, bob, connectionId } = await createChat();
    await getPreferences().doc(bob.userId).update({ pushEnabled: false });
    await sendMessage(alice, connectionId, 'Hello');
    expect(listPushes(bob).map(({ body }) => body)).toEqual([
      `${alice.pseudonym} wants to connect.`,
    ]);
  });
});

test('after a reveal, push and mail still carry no real name and no message text', async () => {
  const { alice, bob, connectionId } = await createRevealedChat();
  await sendMessage(alice, connectionId, 'Confidential');
  await runScheduleAfterHours(2);
  for (const delivered of [listPushes(bob), listMail(bob)]) {
    expect(JSON.stringify(delivered)).toContain(`New message from ${alice.pseudonym}.`);
    expect(JSON.stringify(delivered)).not.toMatch(/Abernathy|Confidential/);
  }
});

describe('digest', () => {
  test('a second digest waits for a day', async () => {
    const { alice, bob, connectionId } = await createChat();
    await runScheduleAfterHours(2);
    await sendMessage(alice, connectionId, 'Hello');
    await runScheduleAfterHours(23);
    expect(listMail(bob)).toHaveLength(1);
    await runScheduleAfterHours(2);
    expect(listMail(bob)).toHaveLength(2);
  });

  test('none is sent when everything is read', async () => {
    const { bob, connectionId } = await createChat();
    await getReadMarkers(bob.userId)
      .doc(connectionId)
      .set({ readCount: 0, readAt: backend.getTime() });
    await runScheduleAfterHours(2);
    expect(listMail(bob)).toEqual([]);
  });

  test('none is sent after a one-click unsubscribe', async () => {
    const { bob } = await createChat();
    await fetch(
      createUnsubscribeUrl(
        { ...backend.dependencies.settings, API_URL: backend.apiUrl },
        bob.userId,
      ),
      { method: 'POST' },
    );
    await runScheduleAfterHours(2);
    expect(listMail(bob)).toEqual([]);
  });

  test('a forged unsubscribe link changes nothing', async () => {
    const { userId } = await createMember();
    const response = await fetch(`${backend.apiUrl}/unsubscribe?userId=${userId}&token=guess`, {
      method: 'POST',
    });
    expect(response.status).toBe(403);
    expect((await readDocument(getPreferences().doc(userId))).digestEnabled).toBe(true);
  });

  test('mail is retried after an SMTP failure', async () => {
    const { alice, bob } = await createChat();
    vi.spyOn(backend.dependencies.mailer, 'sendMail').mockRejectedValueOnce(
      new Error('unavailable'),
    );
    await expect(runScheduleAfterHours(2)).rejects.toThrow('SMTP delivery failed');
    await backend.runDueJobs();
    expect([listMail(alice).length, listMail(bob).length]).toEqual([1, 1]);
  });
});
