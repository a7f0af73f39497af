import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const EMULATOR_TEST_TIMEOUT_MS = 90_000;

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    // The default leaves one of two cores idle.
    maxWorkers: 2,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{domain,src,functions,dev,scripts}/**/*.test.ts', 'test/unit/**/*.test.ts'],
          setupFiles: ['test/support/seed-property-tests.ts'],
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'emulator',
          include: ['test/{rules,functions}/**/*.test.ts'],
          setupFiles: ['test/support/seed-property-tests.ts'],
          testTimeout: EMULATOR_TEST_TIMEOUT_MS,
          hookTimeout: EMULATOR_TEST_TIMEOUT_MS,
        },
      },
    ],
  },
});
