import type { NewOpening } from '@carrel/common/api/openings';
import { createMember } from '../support/members';
import { createApplicant, createOpening } from '../support/openings';
import { getButton, getField, getText, openTab } from './support/actions';
import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';

const OPENING: Partial<NewOpening> = {
  description:
    'Forty microphones have recorded a wetland for three years. Help us train a classifier that tells the species apart, and find out which of them are leaving.',
  seatCount: 3,
};

test('audit: openings for a student', async ({ openApp }) => {
  const title = 'Listening to a wetland';
  await createOpening({ ...OPENING, title, goals: ['ecology', 'geology', 'statistics'] });
  await createOpening({ goals: ['ecology', 'machine-learning'] });
  const page = await openApp(await createMember({ goals: ['ecology', 'geology'] }));
  await openTab(page, 'Research openings');
  const bestCard = page.getByTestId('opening-card').first();
  await expect(bestCard).toContainText(title);
  await auditScreen(page, 'openings-ranked');
  await bestCard.click();
  await expect(getButton(page, 'Apply')).toBeVisible();
  await auditScreen(page, 'openings-details');
  await getButton(page, 'Apply').click();
  await getField(page, 'Answer 1').fill('A weather station on our balcony.');
  await auditScreen(page, 'openings-apply');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Withdraw')).toBeVisible();
  await auditScreen(page, 'openings-applied');
  await getButton(page, 'Withdraw').click();
  await auditScreen(page, 'openings-withdraw');
});

test('audit: openings for a professor', async ({ openApp }) => {
  const { professor, openingId } = await createOpening(OPENING);
  await createApplicant(openingId, { goals: ['machine-learning', 'statistics'] });
  const page = await openApp(professor);
  await openTab(page, 'Research openings');
  await expect(page.getByTestId('opening-card')).toBeVisible();
  await auditScreen(page, 'openings-posted');
  await page.getByTestId('opening-card').click();
  await expect(page.getByTestId('applicant-card')).toBeVisible();
  await auditScreen(page, 'openings-applicants');
  await getButton(page, 'Close opening').click();
  await auditScreen(page, 'openings-close');
  await getButton(page, 'Not now').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Post an opening').click();
  await getButton(page, 'Add a question').click();
  await auditScreen(page, 'openings-post');
});

test('audit: openings for an unverified professor', async ({ openApp }) => {
  const page = await openApp(await createMember({ role: 'professor' }));
  await openTab(page, 'Research openings');
  await expect(getButton(page, 'Verify your role with an ID to post')).toBeVisible();
  await expect(getText(page, 'Choose students by their answers')).toBeVisible();
  await auditScreen(page, 'openings-unverified');
});
