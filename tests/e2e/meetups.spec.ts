import { checkInEndpoint } from '@carrel/common/api/meetups';
import type { Page } from '@playwright/test';
import { DateTime } from 'luxon';
import { readFile } from 'node:fs/promises';
import { addresses } from '../support/addresses';
import {
  createAcceptedMeetup,
  createEligibleChat,
  createProposedMeetup,
  getMeetup,
} from '../support/meetups';
import { getProfile } from '../support/members';
import { getButton, getField, getText, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import { recordResponses } from './support/recordResponses';

function getDeviceOptions(latitude: number, longitude: number) {
  return { permissions: ['geolocation'], geolocation: { latitude, longitude } };
}

async function enterCode(page: Page, code: string) {
  await getField(page, 'Their code').fill(code);
  await getButton(page, 'Check in').click();
}

test('acceptance 8: a meetup is blocked with a prompt to verify', async ({ openApp }) => {
  const { alice, bob, connectionId } = await createEligibleChat({ profile: undefined });
  const verifiedPage = await openApp(bob, `/chat/${connectionId}`);
  await getButton(verifiedPage, 'Meetup').click();
  await expect(getText(verifiedPage, 'Ask them to get verified')).toBeVisible();

  const unverifiedPage = await openApp(alice, `/chat/${connectionId}`);
  await getButton(unverifiedPage, 'Meetup').click();
  await expect(getText(unverifiedPage, 'You need to be verified')).toBeVisible();
  await getButton(unverifiedPage, 'Get verified').click();
  await expect(unverifiedPage).toHaveURL('/verification');
});

test('acceptance 9: entering each other’s code checks both in for 50 XP each', async ({
  openApp,
}) => {
  const { alice, bob, connectionId, meetupId } = await createProposedMeetup();
  const alicePage = await openApp(alice, `/meetup/${connectionId}`);
  const bobPage = await openApp(bob, `/chat/${connectionId}`);
  await bobPage.getByTestId('meetup-card').click();
  await getButton(bobPage, 'Accept').click();

  await enterCode(alicePage, await bobPage.getByTestId('own-code').innerText());
  await enterCode(bobPage, await alicePage.getByTestId('own-code').innerText());

  for (const page of [alicePage, bobPage])
    await expect(getText(page, 'You both checked in')).toBeVisible();
  expect((await getMeetup(meetupId)).state).toBe('checkedIn');
  for (const member of [alice, bob])
    await expect.poll(async () => (await getProfile(member)).xp).toBe(50);
});

test('a shared area moves the venues to the midpoint', async ({ openApp }) => {
  const { alice, bob, connectionId } = await createEligibleChat();
  const inKrakow = getDeviceOptions(50.06, 19.94);
  const nearFrankfurt = getDeviceOptions(49.85, 8.9);
  const alicePage = await openApp(alice, `/plan-meetup/${connectionId}`, inKrakow);
  await expect(alicePage.getByTestId('venue').first()).toContainText('Kraków');

  await getButton(alicePage, 'Ask for their area').click();
  const bobPage = await openApp(bob, `/chat/${connectionId}`, nearFrankfurt);
  await getButton(bobPage, 'Share area').click();

  await expect(getText(alicePage, 'from the midpoint between you')).toBeVisible();
  await expect(alicePage.getByTestId('venue').first()).toContainText('Prague');
});

test('a time picked in another time zone is the venue’s local time', async ({ openApp }) => {
  const { alice, connectionId } = await createEligibleChat();
  const page = await openApp(alice, `/chat/${connectionId}`, { timezoneId: 'Asia/Tokyo' });
  await getButton(page, 'Meetup').click();
  await getButton(page, 'Choose a city').click();
  await getButton(page, 'Boston').click();
  await getButton(page, 'MIT Museum').click();
  const timeField = page.getByLabel('Time', { exact: true });

  await timeField.fill('22:01');
  await expect(page.getByRole('alert')).toHaveText('Choose a time between 08:00 and 22:00.');
  await timeField.fill('22:00');
  await getButton(page, 'Send proposal').click();

  await expect(page.getByTestId('meetup-card')).toContainText(/MIT Museum.*10:00\sPM/);
});

test('the partner’s code never reaches one’s device', async ({ openDevice }) => {
  const { alice, bob, connectionId, meetupId, aliceCode, bobCode } = await createAcceptedMeetup();
  const page = await openDevice();
  const getReceivedText = await recordResponses(page);
  await page.goto(`/meetup/${connectionId}`);
  await signIn(page, alice);
  await bob.call(checkInEndpoint, { meetupId, code: aliceCode });
  await enterCode(page, bobCode);
  await expect(getText(page, 'You both checked in')).toBeVisible();

  expect(getReceivedText()).toContain(`"${aliceCode}"`);
  expect(getReceivedText()).not.toContain(`"${bobCode}"`);
});

test('the code and the details can be read offline without an earlier visit', async ({
  openApp,
}) => {
  const { alice, connectionId, meetupId, aliceCode } = await createAcceptedMeetup();
  const { venueName } = await getMeetup(meetupId);
  const page = await openApp(alice);
  for (const text of [aliceCode, venueName])
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);

  // A phone has the app installed, so only the app's own files stay reachable.
  await page.route(
    (url) => url.origin !== addresses.appUrl,
    (route) => route.abort('internetdisconnected'),
  );
  await page.goto(`/meetup/${connectionId}`);

  await expect(page.getByTestId('own-code')).toHaveText(aliceCode);
  await expect(getText(page, venueName)).toBeVisible();
});

test('the calendar event has the start time', async ({ openApp }) => {
  const { alice, connectionId, meetupId } = await createAcceptedMeetup();
  const startsAt = DateTime.fromJSDate((await getMeetup(meetupId)).startsAt).toUTC();
  const page = await openApp(alice, `/meetup/${connectionId}`);
  const download = page.waitForEvent('download');
  await getButton(page, 'Add to calendar').click();
  const calendarText = await readFile(await (await download).path(), 'utf8');
  expect(calendarText).toContain(`DTSTART:${startsAt.toFormat("yyyyMMdd'T'HHmmss'Z'")}`);
});

test('the message for a friend has the place but not the partner’s name', async ({ openApp }) => {
  const { alice, bob, connectionId, meetupId } = await createAcceptedMeetup();
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openApp(alice, `/meetup/${connectionId}`, { permissions });
  // Chromium has a share sheet on macOS and Windows, which a test cannot operate.
  await page.evaluate(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await getButton(page, 'Tell a friend').click();
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(readClipboard).toContain((await getMeetup(meetupId)).venueName);
  expect(await readClipboard()).not.toContain(bob.realName);
});
