import { blockUserEndpoint } from '@carrel/common/api/blocks';
import { requestConnectionEndpoint } from '@carrel/common/api/connections';
import { setPhotoEndpoint } from '@carrel/common/api/profiles';
import { requestRevealEndpoint } from '@carrel/common/api/reveal';
import { DIALOGUE } from '../../dev/seed/dialogue';
import { drawPortrait } from '../../dev/seed/portrait';
import { createRandom } from '../../dev/seed/random';
import { createChat, exchangeMessages, sendMessage } from '../support/chats';
import { createAuthUser, createMember, getBirthYear, VERIFIED } from '../support/members';
import { getButton, getField, getText, openTab, typeAndSend } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

test('audit: signed-out screens', async ({ openDevice }) => {
  const page = await openDevice();
  await page.goto('/');
  await expect(getText(page, 'Goals first. Names later.')).toBeVisible();
  await auditScreen(page, 'welcome');
  await getButton(page, 'English').click();
  await auditScreen(page, 'language');
  await getButton(page, 'Close').click();
  await getButton(page, 'Create account').click();
  await auditScreen(page, 'sign-up');
  await getButton(page, 'Privacy').click();
  await auditScreen(page, 'privacy');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgot password?').click();
  await auditScreen(page, 'forgot-password');
});

test('audit: onboarding', async ({ openApp }) => {
  const page = await openApp(await createAuthUser());
  await getField(page, 'Birth year').fill(String(getBirthYear(18)));
  await page.getByRole('radio', { name: 'No', exact: true }).click();
  await page.getByRole('checkbox').click();
  await auditScreen(page, 'onboarding-role');
  await getButton(page, 'Next').click();
  await getField(page, 'Search').fill('oxford');
  await page.getByRole('radio', { name: 'University of Oxford', exact: true }).first().click();
  await auditScreen(page, 'onboarding-university');
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Study partner' }).click();
  await auditScreen(page, 'onboarding-goals');
  await getButton(page, 'Next').click();
  await expect(page.getByTestId('pseudonym')).toBeVisible();
  await auditScreen(page, 'onboarding-avatar');
});

test('audit: matches', async ({ openApp }) => {
  await createMember({
    role: 'mentor',
    universityId: 'ethz.ch',
    goals: ['robotics', 'embedded-systems', 'leadership'],
    about: 'Ten years of building warehouse robots. Happy to review your first project.',
    profile: VERIFIED,
  });
  await createMember({
    goals: ['robotics', 'calculus'],
    about: 'I learn best by explaining things.',
  });
  const page = await openApp(await createMember({ goals: ['robotics', 'embedded-systems'] }));
  const card = page.getByTestId('match-card').first();
  await expect(card).toBeVisible();
  await auditScreen(page, 'matches');
  await card.getByRole('button').first().click();
  await expect(getButton(page, 'About me')).toBeVisible();
  await auditScreen(page, 'person');
  await getButton(page, 'Connect').click();
  await auditScreen(page, 'connect');
});

test('audit: conversations, requests and inbox', async ({ openApp }) => {
  const { alice, bob } = await createChat({}, { role: 'mentor' });
  await (
    await createMember()
  ).call(requestConnectionEndpoint, { userId: alice.userId, note: 'Shall we revise together?' });
  const page = await openApp(alice, '/chats');
  await expect(getText(page, bob.pseudonym)).toBeVisible();
  await auditScreen(page, 'conversations');
  await getButton(page, 'Requests').click();
  await auditScreen(page, 'requests');
  await getButton(page, 'Back').click();
  await getButton(page, /^Notifications/).click();
  await auditScreen(page, 'inbox');
  await getButton(page, `${bob.pseudonym} accepted your request.`).click();
  await expect(page.getByTestId('openers')).toBeVisible();
  await auditScreen(page, 'chat-empty');
  await getButton(page, 'Block or report').click();
  await auditScreen(page, 'safety-menu');
  await getButton(page, 'Close').click();
  await typeAndSend(page, 'Write to alice@example.com');
  await auditScreen(page, 'identity-warning');
});

test('audit: chat and reveal', async ({ openApp }) => {
  const chat = await createChat({ realName: 'Amara Okafor' }, { realName: 'Jonas Berg' });
  const { alice, bob, connectionId } = chat;
  const random = createRandom(7);
  for (const member of [alice, bob])
    await member.call(setPhotoEndpoint, { photoBase64: await drawPortrait(random) });
  await exchangeMessages(chat, 40);
  for (const [index, line] of DIALOGUE.entries())
    await sendMessage(index % 2 === 0 ? bob : alice, connectionId, line);
  const page = await openApp(alice, `/chat/${connectionId}`);
  await expect(page.getByTestId('message').first()).toBeVisible();
  await auditScreen(page, 'chat');
  await getButton(page, 'Reveal').click();
  await getButton(page, 'Request').click();
  await expect(getButton(page, 'Withdraw')).toBeVisible();
  await auditScreen(page, 'reveal-waiting');
  await bob.call(requestRevealEndpoint, { connectionId });
  await expect(page.getByTestId('revealed-name').last().locator('..')).toHaveAttribute(
    'style',
    /rotateY\(0deg\)/,
  );
  await auditScreen(page, 'reveal');
});

test('audit: profile and settings', async ({ openApp }) => {
  const { alice, bob } = await createChat({ role: 'professor', profile: VERIFIED });
  await alice.call(blockUserEndpoint, { userId: bob.userId });
  const page = await openApp(alice);
  await openTab(page, 'You');
  await auditScreen(page, 'you');
  const editors = {
    goals: 'Goals',
    avatar: 'Avatar',
    university: 'University',
    identity: 'Real name and photo',
    preview: 'What others see',
    mentoring: 'Expertise and availability',
  };
  for (const [name, label] of Object.entries(editors)) {
    await getButton(page, label).click();
    await auditScreen(page, `profile-${name}`);
    await getButton(page, 'Back').click();
  }
  await getButton(page, 'Settings').click();
  await expect(page.getByRole('switch', { name: 'Push notifications' })).toBeVisible();
  await auditScreen(page, 'settings');
  await getButton(page, 'Blocked people').click();
  await expect(getButton(page, 'Unblock')).toBeVisible();
  await auditScreen(page, 'blocked-people');
});
