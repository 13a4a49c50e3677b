import type { OfficeHours } from '@carrel/common/entities/officeHours';
import { bookLastSlot, createOfficeHoursChat, TUESDAY_OFFICE_HOURS } from '../support/officeHours';
import { getButton, getText } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const OFFICE_HOURS: OfficeHours = {
  ...TUESDAY_OFFICE_HOURS,
  weeklySlots: [
    { weekday: 2, hour: 15, minute: 0 },
    { weekday: 2, hour: 15, minute: 30 },
    { weekday: 2, hour: 16, minute: 0 },
    { weekday: 4, hour: 10, minute: 0 },
  ],
};

test("audit: a professor's office hours", async ({ openApp }) => {
  const { student, professor, connectionId } = await createOfficeHoursChat(OFFICE_HOURS);
  await bookLastSlot(student, connectionId);
  const page = await openApp(professor, '/office-hours');
  await expect(getText(page, 'Upcoming bookings')).toBeVisible();
  await auditScreen(page, 'office-hours-editor');
  await getButton(page, 'Add a time').click();
  await auditScreen(page, 'office-hours-add-time');
});

test('audit: booking office hours', async ({ openApp }) => {
  const { student, connectionId } = await createOfficeHoursChat(OFFICE_HOURS);
  const page = await openApp(student, `/chat/${connectionId}`);
  await getButton(page, 'Book office hours').click();
  await page
    .getByRole('radio', { name: /^\d+:\d\d/ })
    .last()
    .click();
  await auditScreen(page, 'office-hours-slots');
  await getButton(page, 'Book').click();
  await getButton(page, /^Office hours · /).click();
  await expect(getButton(page, 'Add to calendar')).toBeVisible();
  await auditScreen(page, 'office-hours-booking');
});
