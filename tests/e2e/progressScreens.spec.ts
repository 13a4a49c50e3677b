import { createMember } from '../support/members';
import { createMemberWithXp, grantAwards } from '../support/progress';
import { getButton, getText, openTab } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

test('audit: progress', async ({ openApp }) => {
  await Promise.all([1250, 640, 305, 90, 45].map((xp) => createMemberWithXp(xp)));
  const member = await createMember();
  await grantAwards(
    member,
    'firstMessage',
    'firstMessage',
    'fiftyMessages',
    'reveal',
    'call',
    'meetup',
  );
  const page = await openApp(member, '/you');
  await expect(getButton(page, /^Progress/)).toBeVisible();
  await auditScreen(page, 'progress-summary');
  await getButton(page, /^Progress/).click();
  await expect(getText(page, 'Recent activity')).toBeVisible();
  await auditScreen(page, 'progress-overview');
  await openTab(page, 'Achievements');
  await expect(page.getByTestId('achievement')).toHaveCount(18);
  await auditScreen(page, 'progress-achievements');
  await openTab(page, 'Leaderboard');
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(page.getByTestId('own-rank')).toContainText('125 XP');
  await auditScreen(page, 'progress-leaderboard');
});
