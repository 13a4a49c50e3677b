import { blockUserEndpoint } from '@carrel/common/api/blocks';
import { addresses } from '../support/addresses';
import { listTextBodies, sendMessage } from '../support/chats';
import { getBubble, getButton, getText, typeAndSend } from './support/actions';
import { expect, test } from './support/fixtures';
import { openChat } from './support/openChat';

const FIRESTORE_REQUESTS = `${addresses.firestoreUrl}/**`;

test('acceptance 11: an offline message is pending, then sent once with no tap', async ({
  openApp,
}) => {
  const { page, connectionId } = await openChat(openApp);
  await page.context().setOffline(true);
  await expect(getText(page, "You're offline.")).toBeVisible();
  await typeAndSend(page, 'From the tunnel');
  await expect(getBubble(page, 'From the tunnel')).toContainText('Pending');

  await page.context().setOffline(false);
  await expect(getBubble(page, 'From the tunnel')).toContainText('Sent');
  expect(await listTextBodies(connectionId)).toEqual(['From the tunnel']);
});

test('unsent messages survive a restart and keep their order', async ({ openApp }) => {
  const { page, connectionId } = await openChat(openApp);
  await page.route(FIRESTORE_REQUESTS, (route) => route.abort());
  for (const text of ['First', 'Second', 'Third']) await typeAndSend(page, text);
  await page.reload();
  await expect(getBubble(page, 'Third')).toContainText('Pending');

  await page.unroute(FIRESTORE_REQUESTS);
  await expect.poll(() => listTextBodies(connectionId)).toEqual(['First', 'Second', 'Third']);
});

test('a lost acknowledgement sends once', async ({ openApp }) => {
  const { page, connectionId } = await openChat(openApp);
  await page.context().setOffline(true);
  await typeAndSend(page, 'Only once');
  await expect(getBubble(page, 'Only once')).toContainText('Pending');
  const storageWhilePending = await page.evaluate(() => ({ ...localStorage }));
  await page.context().setOffline(false);
  await expect(getBubble(page, 'Only once')).toContainText('Sent');

  // The app restarts as if the write had arrived but its acknowledgement had not.
  await page.addInitScript((entries) => Object.assign(localStorage, entries), storageWhilePending);
  await page.reload();
  await typeAndSend(page, 'Next');
  await expect(page.getByTestId('message')).toHaveText([/Only once.*Sent/, /Next.*Sent/]);
  expect(await listTextBodies(connectionId)).toEqual(['Only once', 'Next']);
});

test('a refused message is shown as failed, with its text and a retry', async ({ openApp }) => {
  const { page, alice, bob } = await openChat(openApp);
  await page.context().setOffline(true);
  await typeAndSend(page, 'Too late');
  await bob.call(blockUserEndpoint, { userId: alice.userId });
  await page.context().setOffline(false);
  await expect(getBubble(page, 'Too late')).toContainText('Not sent');
  await expect(getButton(page, 'Try again')).toBeVisible();
});

test('a device clock 30 s slow keeps the order', async ({ openApp }) => {
  const { page, bob, connectionId } = await openChat(openApp);
  await page.clock.setSystemTime(Date.now() - 30_000);
  await sendMessage(bob, connectionId, 'Question');
  await typeAndSend(page, 'Answer');
  await expect(page.getByTestId('message')).toHaveText([/Question/, /Answer.*Sent/]);
});
