import { expect, type Locator, type Page } from '@playwright/test';
import { PASSWORD } from '../../support/members';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Screens below the top one stay in the DOM, so this matches visible text only. */
export function getText(scope: Page | Locator, text: string | RegExp) {
  const root = 'goto' in scope ? scope.locator('#root, [aria-modal]') : scope;
  return root
    .getByText(text)
    .filter({ visible: true })
    .and(root.locator(':not([aria-hidden="true"] *)'));
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export async function submitCredentials(
  page: Page,
  action: 'Sign in' | 'Create account',
  email: string,
  password = PASSWORD,
) {
  await getButton(page, action).click();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getField(page, 'Password').press('Enter');
}

export async function signIn(page: Page, { email }: { email: string }) {
  await submitCredentials(page, 'Sign in', email);
  await expect(getField(page, 'Password')).toBeHidden();
}

export async function typeAndSend(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

export function getBubble(page: Page, text: string) {
  return page.getByTestId('message').filter({ has: page.getByText(text, { exact: true }) });
}
