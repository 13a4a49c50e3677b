import type { Page } from '@playwright/test';
import { createChat } from '../support/chats';
import { createMember } from '../support/members';
import { createMemberWithXp, grantAwards } from '../support/progress';
import { getButton, getText, openTab, signIn, typeAndSend } from './support/actions';
import { expect, test } from './support/fixtures';

// Members start with some XP, because a listener on the emulator can miss a document's creation
// while another listener is attaching.

/** Samples the banner on every frame, since it can come and go between two polls of a slow test. */
async function recordCelebrations(page: Page) {
  const samples = await page.evaluateHandle(() => {
    const recorded = {
      text: new Set(),
      transform: new Set(),
      isHitTarget: new Set(),
      coversTitle: new Set(),
    };
    requestAnimationFrame(function sampleBanner() {
      const banner = document.querySelector<HTMLElement>('[data-testid="celebration"]');
      if (banner) {
        const { x, y, width, height } = banner.getBoundingClientRect();
        recorded.text.add((banner.lastElementChild as HTMLElement).innerText);
        recorded.transform.add(getComputedStyle(banner).transform);
        recorded.coversTitle.add(
          [...document.querySelectorAll('h1')].some(
            (title) => title.innerText === 'Progress' && title.getBoundingClientRect().bottom > y,
          ),
        );
        recorded.isHitTarget.add(
          banner.contains(document.elementFromPoint(x + width / 2, y + height / 2)),
        );
      }
      requestAnimationFrame(sampleBanner);
    });
    return recorded;
  });
  return (name: 'text' | 'transform' | 'isHitTarget' | 'coversTitle') =>
    samples.evaluate((recorded, key) => [...recorded[key]], name);
}

test('a first message adds XP to the Progress screen', async ({ openApp }) => {
  const { alice, connectionId } = await createChat();
  await grantAwards(alice, 'coachSession');
  const page = await openApp(alice, `/chat/${connectionId}`);
  await typeAndSend(page, 'Hello');
  await getButton(page, 'Back').click();
  await getButton(page, 'Level 1').click();
  await expect(getText(page, '35 XP to the next level')).toBeVisible();
});

test('only what is earned after start-up is celebrated', async ({ openDevice }) => {
  const member = await createMember();
  await grantAwards(member, 'call');
  const page = await openDevice();
  await page.goto('/progress');
  const getSamples = await recordCelebrations(page);
  await signIn(page, member);
  await expect(getText(page, '35 XP to the next level')).toBeVisible();
  await grantAwards(member, 'meetup');
  await expect
    .poll(() => getSamples('text'))
    .toEqual(['+50 XP\nMeetup check-in', 'Level up!\nLevel 2', 'In person\nAchievement unlocked']);
});

for (const { title, sampleName, expected } of [
  { title: 'a celebration does not intercept touches', sampleName: 'isHitTarget', expected: false },
  { title: 'a celebration leaves the title visible', sampleName: 'coversTitle', expected: false },
  {
    title: 'with reduced motion, a celebration stays still',
    sampleName: 'transform',
    expected: 'matrix(1, 0, 0, 1, 0, 0)',
  },
] as const) {
  test(title, async ({ openApp }) => {
    const member = await createMemberWithXp(10);
    const page = await openApp(member, '/progress', { reducedMotion: 'reduce' });
    await expect(getText(page, '40 XP to the next level')).toBeVisible();
    const getSamples = await recordCelebrations(page);
    await grantAwards(member, 'call');
    await expect.poll(() => getSamples('text')).toHaveLength(2);
    expect(await getSamples(sampleName)).toEqual([expected]);
  });
}

test('leaving the leaderboards removes the own entry', async ({ openApp }) => {
  // No other browser test uses this university.
  const [member] = await Promise.all(
    [10, 20].map((xp) => createMemberWithXp(xp, { universityId: 'uio.no' })),
  );
  const page = await openApp(member, '/progress');
  await openTab(page, 'Leaderboard');
  await page.getByRole('radio', { name: 'All time' }).click();
  await page.getByRole('radio', { name: 'My university' }).click();
  const ownEntries = page.getByRole('group', {
    name: `Rank 2 · ${member.pseudonym} · You · 10 XP`,
  });
  await expect(ownEntries).toHaveCount(2);
  await page.getByRole('switch', { name: 'Show me on leaderboards' }).click();
  await expect(ownEntries).toHaveCount(0);
});
