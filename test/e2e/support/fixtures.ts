import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { createDevContext } from '@/dev/functions/services';
import { LOCAL_PROJECT_ID } from '@/dev/local-project';
import { wrapServerContext } from '../../support/server';
import { createSessionState } from './session-state';

// Chromium itself logs each refused or failed request, which tests cause on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource/;

async function clearEmulators() {
  const urls = [
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${LOCAL_PROJECT_ID}/databases/(default)/documents`,
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${LOCAL_PROJECT_ID}/accounts`,
  ];
  for (const url of urls) {
    // A trigger of the previous test may still hold a lock.
    await expect.poll(async () => (await fetch(url, { method: 'DELETE' })).ok).toBe(true);
  }
}

let sharedServer;

export const test = base.extend({
  /** The server's handlers and database, emptied before each test. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
    async ({}, provide) => {
      await clearEmulators();
      sharedServer ??= wrapServerContext(createDevContext());
      await provide(sharedServer);
    },
    { auto: true },
  ],

  /**
   * Opens the app on a new device, signed in as `user` (a profile) or, with null, as a fresh
   * install. The test fails if the app logs an error or a warning.
   */
  openApp: async ({ browser, server, baseURL }, provide) => {
    const contexts = [];
    const consoleProblems = [];
    await provide(async (user, { path = '/', mode, language, ...contextOptions } = {}) => {
      const storageState = user
        ? await createSessionState(server.context, user, { origin: baseURL, mode, language })
        : undefined;
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      context.on('weberror', (event) => consoleProblems.push(event.error().stack));
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !NETWORK_LOG_PATTERN.test(message.text()))
          consoleProblems.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

export async function expectNoAxeViolations(page) {
  // The default mode opens a second page to reach cross-origin frames, which the app never has.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  expect(
    violations.map(
      ({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 200)).join(' | ')}`,
    ),
  ).toEqual([]);
}

export { expect };
