import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { getButton, getField, submitCredentials } from './actions';

export async function submitRoleStep(page: Page, birthYear: string) {
  await getField(page, 'Birth year').fill(birthYear);
  await page.getByRole('checkbox', { name: 'I accept the community rules' }).click();
  await getButton(page, 'Next').click();
}

/** Creates an account through the screens and returns its pseudonym. */
export async function signUp(page: Page, { university = 'mit', goal = '' } = {}) {
  await page.goto('/');
  await submitCredentials(page, 'Create account', `${randomUUID()}@example.com`);
  await submitRoleStep(page, '2000');
  await getField(page, 'Search').fill(university);
  await page.getByRole('radio').first().click();
  await getButton(page, 'Next').click();
  if (goal) {
    await getField(page, 'Search').fill(goal);
    await page.getByRole('checkbox', { name: goal, exact: true }).click();
  }
  await getButton(page, goal ? 'Next' : 'Add later').click();
  const pseudonym = await page.getByTestId('pseudonym').innerText();
  await getButton(page, 'Finish').click();
  await expect(page.getByRole('heading', { name: 'Matches' })).toBeVisible();
  return pseudonym;
}
