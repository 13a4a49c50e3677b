import { decideReportEndpoint } from '@carrel/common/api/moderation';
import { submitIdPhotoEndpoint } from '@carrel/common/api/verification';
import { drawIdCard } from '../../dev/seed/idCard';
import { createRandom } from '../../dev/seed/random';
import { createChat, writeMessage } from '../support/chats';
import { createMember, getBirthYear } from '../support/members';
import {
  BAN,
  createDecidedCase,
  createModerator,
  fileReport,
  WARNING,
} from '../support/moderation';
import {
  APPROVAL,
  createUniversityAddress,
  REJECTION,
  reviewId,
  submitIdPhoto,
} from '../support/verification';
import { getButton, getField, getText, openTab } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

async function createUnsafeChat() {
  const minor = { birthYear: getBirthYear(16) };
  const { alice, bob, connectionId } = await createChat(minor, {
    ...minor,
    about: 'Ask me anything.',
  });
  const messages = [
    await writeMessage(bob, connectionId, 'Which school do you go to?'),
    await writeMessage(alice, connectionId, 'I prefer to keep that private.'),
    await writeMessage(bob, connectionId, 'Tell me, or I will find out myself.'),
  ];
  return { alice, bob, messageIds: messages.map((message) => message.id) };
}

test('audit: report form', async ({ openApp }) => {
  const { alice, bob } = await createUnsafeChat();
  const page = await openApp(alice, `/report/${bob.userId}`);
  await page.getByRole('radio', { name: 'Unsafe behaviour' }).click();
  await auditScreen(page, 'report-reason');
  await page.getByRole('checkbox', { name: 'Which school' }).click();
  await auditScreen(page, 'report-messages');
});

test('audit: verification by e-mail, and a denied camera', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/verification');
  await getField(page, 'E-mail').fill(createUniversityAddress());
  await auditScreen(page, 'verification-none');
  await getButton(page, 'Send code').click();
  await expect(getField(page, '6-digit code')).toBeVisible();
  await auditScreen(page, 'verification-code');
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await auditScreen(page, 'verification-camera-denied');
});

test('audit: verification by ID', async ({ openApp }) => {
  const moderator = await createModerator();
  const applicant = await createMember({ role: 'mentor', universityId: null });
  const page = await openApp(applicant, '/verification', { permissions: ['camera'] });
  await getButton(page, 'Take photo').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await auditScreen(page, 'verification-camera');
  await getButton(page.getByRole('dialog'), 'Take photo').click();
  await expect(getButton(page, 'Send for review')).toBeVisible();
  await auditScreen(page, 'verification-preview');
  await getButton(page, 'Send for review').click();
  await expect(getButton(page, 'Withdraw')).toBeVisible();
  await auditScreen(page, 'verification-pending');
  await reviewId(moderator, applicant, REJECTION);
  await expect(getText(page, REJECTION.note)).toBeVisible();
  await auditScreen(page, 'verification-rejected');
  await submitIdPhoto(applicant);
  await reviewId(moderator, applicant, APPROVAL);
  await expect(getText(page, 'Role verified')).toBeVisible();
  await auditScreen(page, 'verification-verified');
});

test('audit: report queue', async ({ openApp }) => {
  const moderator = await createModerator();
  const { alice, bob, messageIds } = await createUnsafeChat();
  const reportId = await fileReport(alice, bob);
  await moderator.call(decideReportEndpoint, { reportId, decision: WARNING });
  const note = `${bob.pseudonym} keeps asking where to find me.`;
  await fileReport(alice, bob, { reason: 'unsafe', note, messageIds });
  await fileReport(alice, bob, { reason: 'spam' });
  const page = await openApp(moderator, '/moderation/reports');
  await expect(getText(page, note)).toBeVisible();
  await auditScreen(page, 'moderation-reports');
  await getText(page, note).click();
  await expect(getButton(page, 'Evidence')).toBeVisible();
  await auditScreen(page, 'moderation-report');
  await getButton(page, 'Ban').click();
  await auditScreen(page, 'moderation-ban-dialog');
});

test('audit: verification review', async ({ openApp }) => {
  const { call, realName, pseudonym } = await createMember();
  const details = { realName, role: 'student', birthYear: getBirthYear(25), issuer: 'mit.edu' };
  await call(submitIdPhotoEndpoint, { photoBase64: await drawIdCard(details, createRandom(1)) });
  const page = await openApp(await createModerator(), '/moderation/verification');
  const requestCard = getButton(page, `${pseudonym} · View ID`);
  await expect(requestCard).toBeVisible();
  await auditScreen(page, 'moderation-id-queue');
  await requestCard.click();
  await expect(getButton(page, 'Approve')).toBeVisible();
  await auditScreen(page, 'moderation-id');
  await page.getByRole('switch', { name: 'Enlarge' }).click();
  await auditScreen(page, 'moderation-id-enlarged');
  await getButton(page, 'Reject').click();
  await auditScreen(page, 'moderation-reject-dialog');
});

test('audit: bans, moderators and audit log', async ({ openApp }) => {
  const { alice: moderator } = await createChat({ isModerator: true });
  await createDecidedCase(moderator, BAN);
  const page = await openApp(moderator);
  await openTab(page, 'You');
  await auditScreen(page, 'moderation-links');
  await getButton(page, 'Banned people').click();
  await expect(page.getByTestId('ban-card').first()).toBeVisible();
  await auditScreen(page, 'moderation-bans');
  await getButton(page, 'Back').click();
  await getButton(page, 'Moderators').click();
  await expect(getButton(page, /^Add moderator/)).toBeVisible();
  await auditScreen(page, 'moderation-moderators');
  await getButton(page, 'Back').click();
  await getButton(page, 'Audit log').click();
  await expect(getText(page, /By /).first()).toBeVisible();
  await auditScreen(page, 'moderation-audit-log');
});
