import type { Endpoint } from '@carrel/common/api/endpoint';
import type { Page } from '@playwright/test';
import { backend } from '../../support/backend';

/** Sends one endpoint to this process instead of the emulator, so that its model can be replaced. */
export async function routeToInProcessApi(page: Page, { path }: Endpoint) {
  await page.route(`**${path}`, (route) => route.continue({ url: backend.apiUrl + path }));
}
