import { addresses } from '../support/addresses';
import { createChat, sendMessage } from '../support/chats';
import { createMember } from '../support/members';
import { getButton, getField, getText, openTab, signIn, typeAndSend } from './support/actions';
import { expect, test } from './support/fixtures';

async function openConversationList(openApp) {
  const chat = await createChat();
  await sendMessage(chat.bob, chat.connectionId, 'Private words');
  const page = await openApp(chat.alice, '/chats');
  await expect(getText(page, 'Private words')).toBeVisible();
  return { ...chat, page };
}

async function pressSignOutFromChat(page) {
  await getButton(page, 'Back').click();
  await openTab(page, 'You');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
}

test('the conversation list is drawn from storage before any network reply', async ({
  openApp,
}) => {
  const { page } = await openConversationList(openApp);
  // A handler that never answers leaves every request pending.
  await page.route(
    (url) => url.origin !== addresses.appUrl,
    () => undefined,
  );
  await page.reload();
  await expect(getText(page, 'Private words')).toBeVisible({ timeout: 20_000 });
});

test('a recent chat that was never opened can be read offline', async ({ openApp }) => {
  const { alice, bob, connectionId } = await createChat();
  await sendMessage(bob, connectionId, 'Earlier words');
  await sendMessage(bob, connectionId, 'Latest words');
  const page = await openApp(alice, '/chats');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Earlier words'));
  await page.context().setOffline(true);
  await getText(page, 'Latest words').click();
  await expect(getText(page, 'Earlier words')).toBeVisible();
});

test('a second account on the device sees nothing of the first', async ({ openApp }) => {
  const { page, alice } = await openConversationList(openApp);
  await getText(page, 'Private words').click();
  await getField(page, 'Message').fill('Private draft');
  await pressSignOutFromChat(page);
  await signIn(page, await createMember());
  await openTab(page, 'Chats');
  await expect(getText(page, 'No chats yet.')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`Private|Abernathy|${alice.userId}`),
  );
});

test('signing out warns about unsent messages', async ({ openApp }) => {
  const { page } = await openConversationList(openApp);
  await getText(page, 'Private words').click();
  await page.context().setOffline(true);
  await typeAndSend(page, 'Unsent');
  await pressSignOutFromChat(page);
  await expect(getText(page, 'Your unsent messages will be lost.')).toBeVisible();
});
