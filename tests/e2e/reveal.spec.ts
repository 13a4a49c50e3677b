import { createChat, exchangeMessages, getConnection } from '../support/chats';
import { createMember } from '../support/members';
import { getButton, getText, openTab, typeAndSend } from './support/actions';
import { expect, test } from './support/fixtures';

async function openChatOnBothDevices(openApp, messageCount: number) {
  const chat = await createChat();
  await exchangeMessages(chat, messageCount);
  const [alicePage, bobPage] = await Promise.all(
    [chat.alice, chat.bob].map((member) => openApp(member, `/chat/${chat.connectionId}`)),
  );
  return { ...chat, alicePage, bobPage };
}

async function chooseInRevealDialog(page, action: string) {
  await getButton(page, 'Reveal').click();
  await getButton(page, action).click();
}

test('acceptance 2: an accepted connection shows 0/50 and pseudonyms only', async ({ openApp }) => {
  const alice = await createMember({ goals: ['criminal-law'] });
  const bob = await createMember({ goals: ['criminal-law'] });
  const [alicePage, bobPage] = await Promise.all([openApp(alice), openApp(bob, '/requests')]);
  await getButton(
    alicePage.getByTestId('match-card').filter({ hasText: bob.pseudonym }),
    'Connect',
  ).click();
  await getButton(alicePage, 'Send request').click();
  await getButton(bobPage, 'Accept').click();
  await openTab(alicePage, 'Chats');
  await getText(alicePage, bob.pseudonym).click();

  for (const [page, partner] of [
    [alicePage, bob],
    [bobPage, alice],
  ] as const) {
    await expect(page.getByTestId('reveal-progress')).toHaveText(/\b0\/50/);
    await expect(page.getByTestId('chat-title')).toHaveAccessibleName(partner.pseudonym);
    await expect(page.getByText(partner.realName)).toHaveCount(0);
  }
});

test('acceptance 3: Reveal is disabled at 49 messages and enabled on both devices at 50', async ({
  openApp,
}) => {
  const { alicePage, bobPage } = await openChatOnBothDevices(openApp, 49);
  for (const page of [alicePage, bobPage]) {
    await expect(page.getByTestId('reveal-progress')).toContainText('49/50');
    await expect(getButton(page, 'Reveal')).toBeDisabled();
  }
  await typeAndSend(alicePage, 'Number fifty');
  for (const page of [alicePage, bobPage]) await expect(getButton(page, 'Reveal')).toBeEnabled();
});

test('acceptance 4: both real names appear only when the second person accepts', async ({
  openApp,
}) => {
  const { alice, bob, alicePage, bobPage } = await openChatOnBothDevices(openApp, 50);
  await chooseInRevealDialog(alicePage, 'Request');
  await expect(alicePage.getByRole('dialog').getByText('Waiting for them')).toBeVisible();
  await expect(getText(bobPage, "They're ready to reveal")).toBeVisible();
  await expect(bobPage.getByTestId('chat-title')).toHaveAccessibleName(alice.pseudonym);

  await chooseInRevealDialog(bobPage, 'Accept');
  await expect(alicePage.getByTestId('revealed-name')).toHaveText([alice.realName, bob.realName]);
  await expect(bobPage.getByTestId('revealed-name')).toHaveText([bob.realName, alice.realName]);
});

test('acceptance 5: a withdrawn request reveals nobody', async ({ openApp }) => {
  const { connectionId, alicePage, bobPage } = await openChatOnBothDevices(openApp, 50);
  await chooseInRevealDialog(alicePage, 'Request');
  await getButton(alicePage, 'Withdraw').click();
  await expect(getButton(alicePage, 'Request')).toBeVisible();

  await chooseInRevealDialog(bobPage, 'Request');
  await expect(getButton(bobPage, 'Withdraw')).toBeVisible();
  expect((await getConnection(connectionId)).revealedAt).toBeNull();
});
