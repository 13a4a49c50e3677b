import { acceptConnectionEndpoint } from '@carrel/common/api/connections';
import { requestRevealEndpoint } from '@carrel/common/api/reveal';
import { getConnectionId } from '@carrel/common/entities/connection';
import type { Locator } from '@playwright/test';
import { getAuth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import { exchangeMessages, sendMessage } from '../support/chats';
import { createMember, PASSWORD } from '../support/members';
import { getButton, getField } from './support/actions';
import { expect, test } from './support/fixtures';
import { openChat } from './support/openChat';

const MAX_TAB_COUNT = 150;

async function focusWithTab(control: Locator) {
  await expect(control).toBeEnabled();
  for (let count = 0; count < MAX_TAB_COUNT; count++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`Tab did not reach ${control} in ${MAX_TAB_COUNT} presses.`);
}

async function activateControl(control: Locator, key = 'Enter') {
  await focusWithTab(control);
  await control.page().keyboard.press(key);
}

async function typeInto(field: Locator, text: string) {
  await focusWithTab(field);
  await field.page().keyboard.type(text);
}

test('the keyboard alone gets from sign-up to a reveal', async ({ openDevice }) => {
  const bob = await createMember({ goals: ['fashion-design'] });
  const email = `${randomUUID()}@example.com`;
  const page = await openDevice();
  const pressButton = (name: string | RegExp) => activateControl(getButton(page, name));
  await page.goto('/');

  await pressButton('Create account');
  await typeInto(getField(page, 'E-mail'), email);
  await typeInto(getField(page, 'Password'), `${PASSWORD}\n`);
  await typeInto(getField(page, 'Birth year'), '2000');
  await activateControl(page.getByRole('checkbox'), 'Space');
  await pressButton('Next');
  await typeInto(getField(page, 'Search'), 'eth zurich');
  await activateControl(page.getByRole('radio').first(), 'Space');
  await pressButton('Next');
  await typeInto(getField(page, 'Search'), 'fashion');
  await activateControl(page.getByRole('checkbox', { name: 'Fashion design' }));
  await pressButton('Next');
  await pressButton('Finish');

  await activateControl(
    getButton(page.getByTestId('match-card').filter({ hasText: bob.pseudonym }), 'Connect'),
  );
  await pressButton('Send request');
  await expect(page.getByRole('dialog')).toBeHidden();
  const alice = { userId: (await getAuth().getUserByEmail(email)).uid };
  const connectionId = getConnectionId(alice.userId, bob.userId);
  await bob.call(acceptConnectionEndpoint, { connectionId });
  await exchangeMessages({ alice, bob, connectionId }, 49);
  await activateControl(page.getByRole('tab', { name: /^Chats/ }));
  await pressButton(new RegExp(`^${bob.pseudonym}`));
  await typeInto(getField(page, 'Message'), 'Number fifty\n');

  await pressButton('Reveal');
  await pressButton('Real name and photo');
  await typeInto(getField(page, 'Real name'), 'Alice Abernathy');
  await pressButton('Save');
  await bob.call(requestRevealEndpoint, { connectionId });
  await pressButton('Reveal');
  await pressButton('Accept');
  await expect(page.getByRole('log')).toContainText(`You revealed who you are. · ${bob.realName}`);
});

test('a new message is announced', async ({ openApp }) => {
  const { page, bob, connectionId } = await openChat(openApp);
  await sendMessage(bob, connectionId, 'Good morning');
  await expect(page.getByRole('log')).toContainText(`${bob.pseudonym}: Good morning`);
});

test('a dialog holds the focus', async ({ openApp }) => {
  const { page } = await openChat(openApp);
  await activateControl(getButton(page, 'Block or report'));
  for (let count = 0; count < 8; count++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
});
