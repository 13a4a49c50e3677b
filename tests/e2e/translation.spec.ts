import { createChat, sendMessage, writeMessage } from '../support/chats';
import { getBubble, getButton, getText } from './support/actions';
import { expect, test } from './support/fixtures';

const TRANSLATE_URL = '**/messages/translate';

test('acceptance 7: "Hola" is shown in English, with a toggle back to the original', async ({
  openApp,
}) => {
  const { alice, bob, connectionId } = await createChat({ language: 'es' });
  const [alicePage, bobPage] = await Promise.all(
    [alice, bob].map((member) => openApp(member, `/chat/${connectionId}`)),
  );
  // Alice's labels are Spanish, so her composer is located by role alone.
  await alicePage.getByRole('textbox').fill('Hola');
  await alicePage.getByRole('textbox').press('Enter');

  await expect(getBubble(bobPage, 'Hello')).toContainText('Translated · Stand-in');
  await getButton(bobPage, 'Show original').click();
  await expect(getBubble(bobPage, 'Hola')).toBeVisible();
  await getButton(bobPage, 'Show translation').click();
  await expect(getBubble(bobPage, 'Hello')).toBeVisible();
});

test('the original is shown while its translation is pending', async ({ openApp }) => {
  const { alice, bob, connectionId } = await createChat({ language: 'es' });
  const page = await openApp(bob, `/chat/${connectionId}`);
  await page.route(TRANSLATE_URL, () => undefined);
  await Promise.all([
    page.waitForRequest(TRANSLATE_URL),
    sendMessage(alice, connectionId, 'Hola', 'es'),
  ]);
  await expect(getBubble(page, 'Hola')).toBeVisible();
});

test('a failed translation is marked as unavailable and retried later', async ({ openApp }) => {
  const { alice, bob, connectionId } = await createChat({ language: 'es' });
  const page = await openApp(bob, `/chat/${connectionId}`);
  await page.route(TRANSLATE_URL, (route) => route.abort(), { times: 1 });
  await writeMessage(alice, connectionId, 'Hola', 'es');
  await expect(getBubble(page, 'Hola')).toContainText('Translation unavailable');
  await expect(getBubble(page, 'Hello')).toBeVisible({ timeout: 60_000 });
});

test('a message on an older page is translated', async ({ openApp }) => {
  const { alice, bob, connectionId } = await createChat({ language: 'es' });
  await writeMessage(alice, connectionId, 'Gracias', 'es');
  await Promise.all(
    Array.from({ length: 30 }, () => writeMessage(alice, connectionId, 'Hola', 'es')),
  );
  const page = await openApp(bob, `/chat/${connectionId}`);
  await page.getByTestId('message-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(getText(page, 'Thank you')).toBeVisible({ timeout: 1000 });
  }).toPass();
});
