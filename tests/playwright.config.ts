import { defineConfig } from '@playwright/test';
import { addresses } from './support/addresses';
import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from './support/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalTeardown: './e2e/support/globalTeardown.ts',
  timeout: 360_000,
  // The emulator runs triggers one at a time, so one test can wait behind another's 50 messages.
  expect: { timeout: 90_000 },
  fullyParallel: true,
  workers: 2,
  // The emulator can drop an update to a listener that is still attaching. A retried test is listed as flaky.
  retries: 1,
  reporter: 'list',
  use: {
    baseURL: addresses.appUrl,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    actionTimeout: 90_000,
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
});
