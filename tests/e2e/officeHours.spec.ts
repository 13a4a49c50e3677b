import { getBookings } from '@carrel/backend/models/bookings';
import { ownOfficeHoursEndpoint } from '@carrel/common/api/officeHours';
import { addMilliseconds, HOUR_MS } from '@carrel/common/duration';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createMember } from '../support/members';
import { bookLastSlot, createOfficeHoursChat, TUESDAY_OFFICE_HOURS } from '../support/officeHours';
import { getButton, openTab } from './support/actions';
import { getCallScreen, MEDIA_PERMISSIONS } from './support/calls';
import { expect, test } from './support/fixtures';

const TOKYO_OFFICE_HOURS = { ...TUESDAY_OFFICE_HOURS, timeZone: 'Asia/Tokyo' };

function getBookingStrip(page: Page) {
  return getButton(page, /^Office hours · /);
}

test("a professor offers a weekly slot in their device's time zone", async ({ openApp }) => {
  const professor = await createMember({ role: 'professor' });
  const page = await openApp(professor, '/', { timezoneId: 'Asia/Tokyo' });
  await openTab(page, 'You');
  await getButton(page, 'Office hours').click();
  await getButton(page, 'Add a time').click();
  await page.getByRole('radio', { name: 'Thursday' }).click();
  await page.getByLabel('Time', { exact: true }).fill('09:15');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
  expect(await professor.call(ownOfficeHoursEndpoint, {})).toEqual({
    officeHours: { ...TOKYO_OFFICE_HOURS, weeklySlots: [{ weekday: 4, hour: 9, minute: 15 }] },
  });
});

test('a student books a slot in their own time zone', async ({ openApp }) => {
  const { student, connectionId } = await createOfficeHoursChat(TOKYO_OFFICE_HOURS);
  // Tuesday 15:00 in Tokyo is Monday 20:00 in Honolulu all year.
  const page = await openApp(student, `/chat/${connectionId}`, { timezoneId: 'Pacific/Honolulu' });
  await getButton(page, 'Book office hours').click();
  await page
    .getByRole('radio', { name: /^8:00\sPM$/ })
    .last()
    .click();
  await getButton(page, 'Book').click();
  await expect(getBookingStrip(page)).toHaveText(/Mon.*8:00\sPM/);
});

test("an unrevealed pair's calendar entry names the pseudonym only", async ({ openApp }) => {
  const { student, professor, connectionId } = await createOfficeHoursChat();
  await bookLastSlot(student, connectionId);
  const page = await openApp(student, `/chat/${connectionId}`);
  await getBookingStrip(page).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Add to calendar').click(),
  ]);
  const calendarText = await readFile(await download.path(), 'utf8');
  expect(calendarText).toContain(`SUMMARY:Office hours · ${professor.pseudonym}`);
  expect(calendarText).not.toContain(professor.realName);
});

test('a booking that is due opens an anonymous call', async ({ openApp }) => {
  const { student, professor, connectionId } = await createOfficeHoursChat();
  const startsAt = new Date();
  await getBookings()
    .doc(await bookLastSlot(student, connectionId))
    .update({ startsAt, endsAt: addMilliseconds(startsAt, HOUR_MS) });
  const page = await openApp(student, `/chat/${connectionId}`, MEDIA_PERMISSIONS);
  await getBookingStrip(page).click();
  await getButton(page, 'Start call').click();
  await getButton(page, 'Voice call').click();
  await expect(getCallScreen(page)).toContainText(professor.pseudonym);
});

test('a professor cancels a booking from their list', async ({ openApp }) => {
  const { student, professor, connectionId } = await createOfficeHoursChat();
  await bookLastSlot(student, connectionId);
  const page = await openApp(professor, '/office-hours');
  await getButton(page, new RegExp(`^${student.pseudonym} · (Mon|Tue|Wed)`)).click();
  await getButton(page, 'Cancel booking').click();
  await getButton(
    page.getByRole('dialog', { name: 'Cancel this booking?' }),
    'Cancel booking',
  ).click();
  await expect(page.getByText('Upcoming bookings')).toHaveCount(0);
});
