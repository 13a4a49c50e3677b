import { createChat, exchangeMessages, sendMessage } from '../support/chats';
import { getBubble, getButton, getField, getText, typeAndSend } from './support/actions';
import { expect, test } from './support/fixtures';
import { openChat } from './support/openChat';
import { setVisibility } from './support/visibility';

test('older messages load when scrolling up', async ({ openApp }) => {
  const chat = await createChat();
  await exchangeMessages(chat, 65);
  const page = await openApp(chat.alice, `/chat/${chat.connectionId}`);
  await expect(getBubble(page, 'Message 65')).toBeInViewport();
  await page.getByTestId('message-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getBubble(page, 'Message 1')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});

test('the latest message stays in view when a keyboard shrinks the chat', async ({ openApp }) => {
  const chat = await createChat();
  await exchangeMessages(chat, 15);
  const page = await openApp(chat.alice, `/chat/${chat.connectionId}`);
  for (const height of [760, 680, 600, 520]) {
    const { body } = await sendMessage(chat.bob, chat.connectionId, `Sent before ${height}`);
    await expect(getBubble(page, body)).toBeInViewport({ ratio: 0.9 });
    await page.setViewportSize({ width: 390, height });
    await expect(getBubble(page, body)).toBeInViewport({ ratio: 0.9 });
  }
});

test('an identity warning holds the message until it is sent anyway', async ({ openApp }) => {
  const { page } = await openChat(openApp);
  await typeAndSend(page, 'I am Alice');
  await expect(getText(page, 'It seems to include your real name.')).toBeVisible();
  await expect(page.getByTestId('message')).toHaveCount(0);
  await getButton(page, 'Send anyway').click();
  await expect(getBubble(page, 'I am Alice')).toContainText('Sent');
});

test('a draft survives a restart', async ({ openApp }) => {
  const { page } = await openChat(openApp);
  await getField(page, 'Message').fill('Half a thought');
  await page.reload();
  await expect(getField(page, 'Message')).toHaveValue('Half a thought');
});

test('an empty chat offers three openers, and choosing one fills the composer', async ({
  openApp,
}) => {
  const { page } = await openChat(openApp);
  const openers = page.getByTestId('openers').getByRole('button');
  await expect(openers).toHaveCount(3);
  await openers.first().click();
  await expect(getField(page, 'Message')).toHaveValue('Machine learning: what got you interested?');
});

test('Enter during IME composition does not send', async ({ openApp }) => {
  const { page } = await openChat(openApp);
  const input = getField(page, 'Message');
  await input.fill('にほん');
  await input.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await input.fill('日本');
  await input.press('Enter');
  await expect(page.getByTestId('message')).toHaveText([/日本.*Sent/]);
});

test('only a chat in view marks messages read', async ({ openApp }) => {
  const { page, alice, bob, connectionId } = await openChat(openApp);
  const row = getButton(await openApp(alice, '/chats'), new RegExp(`^${bob.pseudonym}`));
  await setVisibility(page, 'hidden');
  await sendMessage(bob, connectionId, 'Are you there?');
  await expect(getBubble(page, 'Are you there?')).toBeAttached();
  await expect(row).toHaveAccessibleName(/Unread: 1/);
  await setVisibility(page, 'visible');
  await expect(row).not.toHaveAccessibleName(/Unread/);
});
