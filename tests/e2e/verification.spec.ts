import sharp from 'sharp';
import { createMember } from '../support/members';
import { createModerator } from '../support/moderation';
import { createUniversityAddress, extractEmailCode } from '../support/verification';
import { getButton, getField, getText } from './support/actions';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/mail';

test('a code sent over SMTP verifies the university', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/verification');
  const address = createUniversityAddress();
  await getField(page, 'E-mail').fill(address);
  await getButton(page, 'Send code').click();
  const mail = await waitForMail(address);
  await getField(page, '6-digit code').fill(extractEmailCode(mail.text));
  await getButton(page, 'Verify').click();
  await expect(getText(page, 'University verified')).toBeVisible();
});

test('the code field survives a restart of the app', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/verification');
  await getField(page, 'E-mail').fill(createUniversityAddress());
  await getButton(page, 'Send code').click();
  await expect(getField(page, '6-digit code')).toBeVisible();
  await page.reload();
  await expect(getField(page, '6-digit code')).toBeVisible();
});

test('a camera photo that a moderator approves verifies the role', async ({ openApp }) => {
  const applicant = await createMember();
  const page = await openApp(applicant, '/verification', { permissions: ['camera'] });
  await getButton(page, 'Take photo').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await getButton(page.getByRole('dialog'), 'Take photo').click();
  await getButton(page, 'Send for review').click();
  await expect(getText(page, 'In review')).toBeVisible();

  const moderatorPage = await openApp(await createModerator(), '/moderation/verification');
  await getButton(moderatorPage, `${applicant.pseudonym} · View ID`).click();
  await getButton(moderatorPage, 'Approve').click();
  await expect(getText(page, 'Role verified')).toBeVisible();
});

test('a rejected library photo shows the reason and offers another attempt', async ({
  openApp,
}) => {
  const applicant = await createMember({
    profile: { verification: 'verified', verificationMethod: 'email' },
  });
  const page = await openApp(applicant, '/verification');
  const buffer = await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: 'navy' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose photo').click(),
  ]);
  await fileChooser.setFiles({ name: 'id.jpg', mimeType: 'image/jpeg', buffer });
  await getButton(page, 'Send for review').click();
  await expect(getText(page, 'A moderator will check your ID.')).toBeVisible();

  const casePath = `/moderation/verification/${applicant.userId}`;
  const moderatorPage = await openApp(await createModerator(), casePath);
  await getButton(moderatorPage, 'Reject').click();
  await moderatorPage.getByRole('radio', { name: "The details don't match" }).click();
  await getButton(moderatorPage.getByRole('dialog'), 'Reject').click();
  await expect(getText(page, "The details don't match")).toBeVisible();
  await expect(getButton(page, 'Choose photo')).toBeVisible();
});
