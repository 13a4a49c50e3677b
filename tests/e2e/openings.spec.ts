import { setOfficeHoursEndpoint } from '@carrel/common/api/officeHours';
import type { Page } from '@playwright/test';
import { createRandom } from '../../dev/seed/random';
import { createMember } from '../support/members';
import { writeApplicants } from '../support/openingPopulation';
import { createApplication, createOpening, createProfessor } from '../support/openings';
import { getButton, getField, getText, openTab } from './support/actions';
import { expect, test } from './support/fixtures';

const getApplicantCards = (page: Page) => page.getByTestId('applicant-card');

/** Returns the path of the new opening, with its screen open. */
async function postOpening(page: Page) {
  await openTab(page, 'Research openings');
  await getButton(page, 'Post an opening').click();
  await getField(page, 'Title').fill('Mapping glaciers');
  await getField(page, 'About the project').fill('Trace ice fronts in satellite images.');
  await getButton(page, 'Add a question').click();
  await getField(page, 'Question 1').fill('Why glaciers?');
  await page.getByRole('checkbox', { name: 'Academic writing' }).click();
  await getButton(page, 'Post an opening').click();
  await getButton(page, /^Mapping glaciers/).click();
  await page.waitForURL(/\/opening\//);
  return new URL(page.url()).pathname;
}

async function sendApplication(page: Page, answer: string) {
  await getButton(page, 'Apply').click();
  await getField(page, 'Answer 1').fill(answer);
  await getButton(page, 'Send').click();
}

test('a professor posts, two students apply, one is accepted and books a slot, the other is told', async ({
  openApp,
}) => {
  test.slow();
  const [professor, alice, bob] = await Promise.all([
    createProfessor(),
    createMember(),
    createMember(),
  ]);
  await professor.call(setOfficeHoursEndpoint, {
    timeZone: 'UTC',
    durationMinutes: 30,
    weeklySlots: [{ weekday: 2, hour: 15, minute: 0 }],
  });
  const professorPage = await openApp(professor);
  const openingPath = await postOpening(professorPage);

  const alicePage = await openApp(alice, openingPath);
  await sendApplication(alicePage, 'I grew up below one.');
  const bobPage = await openApp(bob, openingPath);
  await sendApplication(bobPage, 'I like maps.');
  await expect(getApplicantCards(professorPage)).toHaveCount(2);

  const aliceCard = getApplicantCards(professorPage).filter({ hasText: 'I grew up below one.' });
  await expect(aliceCard).toContainText(alice.pseudonym);
  await getButton(aliceCard, 'Accept').click();

  await getButton(alicePage, 'Open chat').click();
  await expect(getText(alicePage, '0/50')).toBeVisible();
  await getButton(alicePage, 'Book office hours').click();
  await alicePage
    .getByRole('radio', { name: /^\d+:\d\d/ })
    .last()
    .click();
  await getButton(alicePage, 'Book').click();
  await expect(getText(alicePage, 'Office hours booked')).toBeVisible();

  await expect(getText(bobPage, 'Not selected')).toBeVisible();
  await getButton(bobPage, 'Back').click();
  await getButton(bobPage, /^Notifications/).click();
  await expect(
    getButton(bobPage, 'Your research application was not selected this time.'),
  ).toBeVisible();
});

test('a student withdraws from their list of applications', async ({ openApp }) => {
  const { student } = await createApplication({ title: 'Soil samples' });
  const page = await openApp(student);
  await openTab(page, 'Research openings');
  await page.getByRole('radio', { name: 'My applications' }).click();
  await getButton(page, /^Soil samples · Applied/).click();
  await getButton(page, 'Withdraw').click();
  await getButton(page.getByRole('dialog'), 'Withdraw').click();
  await expect(getText(page, 'Withdrawn')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Soil samples · Withdrawn/)).toBeVisible();
});

test('with seats left, an accepted applicant moves to the accepted list', async ({ openApp }) => {
  const { professor, openingId, student } = await createApplication({ seatCount: 2 });
  const page = await openApp(professor, `/opening/${openingId}`);
  await getButton(page, 'Accept').click();
  await expect(getText(page, '1 seat left')).toBeVisible();
  await expect(getApplicantCards(page)).toHaveCount(0);
  await page.getByRole('radio', { name: 'Accepted' }).click();
  await expect(getApplicantCards(page)).toContainText(student.pseudonym);
});

test('an answer with contact details warns before it is sent', async ({ openApp }) => {
  const { openingId } = await createOpening();
  const page = await openApp(await createMember(), `/opening/${openingId}`);
  await sendApplication(page, 'Write to robin@example.com');
  await expect(getText(page, 'This could identify you')).toBeVisible();
});

test('scrolling loads the next page of applicants', async ({ openApp }) => {
  const { professor, openingId } = await createOpening();
  await writeApplicants(openingId, 21, createRandom(1));
  const page = await openApp(professor, `/opening/${openingId}`);
  await expect(async () => {
    await getApplicantCards(page).last().scrollIntoViewIfNeeded();
    expect(await getApplicantCards(page).count()).toBe(21);
  }).toPass();
});
