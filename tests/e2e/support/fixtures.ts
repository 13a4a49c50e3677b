import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { addresses } from '../../support/addresses';
import { backend } from '../../support/backend';
import { signIn } from './actions';

interface Fixtures {
  /** Opens a blank page in a browser context of its own: one person's device. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** Signs `member` in on a new device and opens the deep link `path`. */
  openApp: (
    member: { email: string },
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

export const test = base.extend<Fixtures, { backendProcess: void }>({
  // Test data goes into the project that the app uses, so the emulator's triggers also fire.
  backendProcess: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => provide(await backend.start(addresses.projectId)),
    { scope: 'worker', auto: true },
  ],

  async openDevice({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error().stack)));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  async openApp({ openDevice }, provide) {
    await provide(async (member, path = '/', options) => {
      const page = await openDevice(options);
      await page.goto(path);
      await signIn(page, member);
      return page;
    });
  },
});

export { expect };
