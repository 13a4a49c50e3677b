import { PAGE_SIZE } from '@carrel/backend/models/paging';
import { setModeratorEndpoint } from '@carrel/common/api/moderation';
import { randomUUID } from 'node:crypto';
import { createChat, writeMessage } from '../support/chats';
import {
  BAN,
  createCase,
  createDecidedCase,
  createModerator,
  WARNING,
} from '../support/moderation';
import { getBubble, getButton, getField, getText, openTab, typeAndSend } from './support/actions';
import { expect, test } from './support/fixtures';

test('a report is followed through to a ban across three browsers', async ({ openApp }) => {
  const { alice, bob, connectionId } = await createChat();
  const reportNote = `Case ${randomUUID()}`;
  await writeMessage(alice, connectionId, 'Something private');
  const reporterPage = await openApp(alice, `/chat/${connectionId}`);
  const targetPage = await openApp(bob, `/chat/${connectionId}`);
  const moderatorPage = await openApp(await createModerator());

  await test.step('the reporter attaches one message', async () => {
    await typeAndSend(targetPage, 'I will find out where you live');
    await expect(getBubble(reporterPage, 'I will find out where you live')).toBeVisible();
    await getButton(reporterPage, 'Block or report').click();
    await getButton(reporterPage, 'Report').click();
    await reporterPage.getByRole('radio', { name: 'Unsafe behaviour' }).click();
    await getField(reporterPage, 'Note (optional)').fill(reportNote);
    await reporterPage.getByRole('checkbox', { name: 'where you live' }).click();
    await getButton(reporterPage, 'Send report').click();
    await expect(getText(reporterPage, 'This chat has ended.')).toBeVisible();
  });

  await test.step('the moderator reads only that message, and bans', async () => {
    await openTab(moderatorPage, 'You');
    await getButton(moderatorPage, 'Reports').click();
    await getText(moderatorPage, reportNote).click();
    await expect(getText(moderatorPage, 'I will find out where you live')).toBeVisible();
    await expect(getText(moderatorPage, 'Something private')).toBeHidden();
    await getButton(moderatorPage, 'Ban').click();
    await getField(moderatorPage, 'Note (optional)').fill('Threats are not allowed.');
    await getButton(moderatorPage.getByRole('dialog'), 'Ban').click();
    await expect(moderatorPage.getByText(reportNote)).toHaveCount(0);
  });

  await test.step('the target sees why, and the reporter hears the outcome', async () => {
    await expect(getText(targetPage, 'A moderator has banned this account.')).toBeVisible();
    await expect(getText(targetPage, 'Threats are not allowed.')).toBeVisible();
    await getButton(reporterPage, 'Back').click();
    await getButton(reporterPage, /^Notifications/).click();
    await expect(getText(reporterPage, 'A moderator acted on your report.')).toBeVisible();
  });
});

test('a moderator reads a report in translation, and in the original again', async ({
  openApp,
}) => {
  const { reportId } = await createCase({}, { note: 'Hola' });
  const page = await openApp(await createModerator(), `/moderation/reports/${reportId}`);
  await getButton(page, 'Show translation').click();
  await expect(getText(page, 'Hello')).toBeVisible();
  await getButton(page, 'Show original').click();
  await expect(getText(page, 'Hola')).toBeVisible();
});

test('lifting a ban returns the person to the app', async ({ openApp }) => {
  const moderator = await createModerator();
  const note = `Case ${randomUUID()}`;
  const { target } = await createDecidedCase(moderator, { ...BAN, note });
  const targetPage = await openApp(target);
  await expect(getText(targetPage, note)).toBeVisible();

  const moderatorPage = await openApp(moderator, '/moderation/bans');
  const banCard = moderatorPage.getByTestId('ban-card').filter({ hasText: note });
  await getButton(banCard, 'Lift ban').click();
  await getButton(moderatorPage.getByRole('dialog'), 'Lift ban').click();
  await expect(targetPage.getByRole('tab', { name: 'Matches' })).toBeVisible();
});

test('the Reports screen is open to a member only while they have the role', async ({
  openApp,
}) => {
  const { alice: moderator, bob: member } = await createChat({ isModerator: true });
  const memberPage = await openApp(member, '/moderation/reports');
  const refusal = getText(memberPage, "Your account can't do this.");
  await expect(refusal).toBeVisible();

  const moderatorPage = await openApp(moderator, '/moderation/moderators');
  await getButton(moderatorPage, `Add moderator · ${member.pseudonym}`).click();
  await getButton(moderatorPage, 'Add moderator').click();
  await expect(memberPage.getByTestId('paged-list')).toBeVisible();

  await moderator.call(setModeratorEndpoint, { userId: member.userId, isModerator: false });
  await expect(refusal).toBeVisible();
});

test('scrolling the audit log loads its next page', async ({ openApp }) => {
  const moderator = await createModerator();
  const note = `Case ${randomUUID()}`;
  const { target } = await createDecidedCase(moderator, { ...WARNING, note });
  for (let index = 0; index < PAGE_SIZE; index++) {
    const isModerator = index % 2 === 0;
    await moderator.call(setModeratorEndpoint, { userId: target.userId, isModerator });
  }
  const page = await openApp(moderator, '/moderation/audit-log');
  await page.getByTestId('paged-list').hover();
  const scrollAndFindNote = async () => {
    await page.mouse.wheel(0, 500);
    return getText(page, note).isVisible();
  };
  await expect.poll(scrollAndFindNote).toBe(true);
});
