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
          setupFiles: ['api/setup.ts'],
          ...TIMEOUTS,
        },
      },
      { test: { name: 'soak', include: ['soak/*.test.ts'], testTimeout: 900_000 } },
      { test: { name: 'production', include: ['production/*.test.ts'], ...TIMEOUTS } },
    ],
  },
});
