import { defineConfig } from '@playwright/test';
import { addresses } from './support/addresses';
import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from './support/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalTeardown: './e2e/support/globalTeardown.ts',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: addresses.appUrl,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
});
