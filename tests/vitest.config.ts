import { defineConfig } from 'vitest/config';

// Contended transactions take seconds on the emulator.
const TIMEOUTS = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    maxWorkers: 3,
    silent: 'passed-only',
    projects: [
      { test: { name: 'unit', include: ['unit/**/*.test.ts'], ...TIMEOUTS } },
      { test: { name: 'rules', include: ['rules/**/*.test.ts'], ...TIMEOUTS } },
      {
        test: {
          name: 'api',
          include: ['api/**/*.test.ts'],
          setupFiles: ['support/loggerSetup.ts', 'api/setup.ts', 'support/indexExemptionSetup.ts'],
          ...TIMEOUTS,
        },
      },
      {
        test: {
          name: 'soak',
          include: ['soak/*.test.ts'],
          fileParallelism: false,
          testTimeout: 900_000,
          hookTimeout: 900_000,
        },
      },
      { test: { name: 'production', include: ['production/*.test.ts'], ...TIMEOUTS } },
    ],
  },
});
