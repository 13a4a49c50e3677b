import type { Position } from '@carrel/common/rules/grid';
import type { Page } from '@playwright/test';
import { getButton } from './actions';

/** The options of a device at `position` that has granted the location permission. */
export function buildLocationOptions({ lat, lng }: Position) {
  return { permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } };
}

export function getPin(page: Page, { pseudonym }: { pseudonym: string }) {
  return getButton(page.getByTestId('map'), new RegExp(`^${pseudonym} ·`));
}

/** Playwright denies every permission that is missing from the granted list. */
export async function denyLocation(page: Page) {
  await page.context().grantPermissions([]);
}
