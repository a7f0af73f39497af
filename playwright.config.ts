import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/launcher/chromium';
import { LOOPBACK_HOST } from './dev/local-project';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `test-results/${process.env.LUGLINE_PORT}`,
  // Each test starts from an empty database, so tests cannot overlap.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 25_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://${LOOPBACK_HOST}:${process.env.LUGLINE_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
});
