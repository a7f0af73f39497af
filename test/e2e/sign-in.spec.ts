import { insertUser } from '@/dev/sample-data/insert-records';
import { fillField, findText, pressButton, signIn } from './support/actions';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

const SIGNED_IN_CHUNK_PATTERN = '**/DevApp-*.js';

test('a wrong code shows an error, and a resent code signs in', async ({ openApp, server }) => {
  const page = await openApp(null);
  await expect(page.getByRole('button', { name: /^Customer/ })).toBeVisible();
  await expectNoAxeViolations(page);
  await pressButton(page, /^Customer/);
  await fillField(page, 'Email or mobile number', '512.555.0142');
  await pressButton(page, 'Send code');
  await expect(findText(page, /We sent a code to \(512\) 555-0142/)).toBeVisible();
  const firstCode = await server.readLatestCode('+15125550142');
  await fillField(page, '6-digit code', firstCode === '000000' ? '000001' : '000000');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText("That code isn't right");
  await expectNoAxeViolations(page);

  await pressButton(page, 'Send a new code');
  await expect(findText(page, /We sent another code/)).toBeVisible();
  await fillField(page, '6-digit code', await server.readLatestCode('+15125550142'));
  await pressButton(page, 'Sign in');
  await expect(findText(page, "What's your name?")).toBeVisible();
});

test('a malformed address or code is explained at its field, and kept', async ({ openApp }) => {
  const page = await openApp(null);
  await pressButton(page, /^Customer/);
  await fillField(page, 'Email or mobile number', 'pat@example');
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('Enter an email address, or a phone number');
  await expect(page.getByRole('textbox')).toHaveValue('pat@example');

  await fillField(page, 'Email or mobile number', 'malformed-code@example.com');
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', '123');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText('Enter the 6 digits from the message.');
  await expect(page.getByRole('textbox')).toHaveValue('123');
});

test('sign-in works while the signed-in app is still downloading', async ({ openApp, server }) => {
  const user = await insertUser(server.context);
  const page = await openApp(null, { path: '/garage' });
  await page.waitForLoadState('networkidle');
  const heldRoutes = [];
  await page.route(SIGNED_IN_CHUNK_PATTERN, (route) => void heldRoutes.push(route));
  await page.reload();
  await signIn(page, server, { mode: 'Customer', address: user.email });
  await expect(page.getByRole('textbox')).toBeHidden();
  expect(heldRoutes).toHaveLength(1);
  await heldRoutes[0].continue();
  await expect(findText(page, 'No cars yet')).toBeVisible();
});

test('a failed download of the signed-in app is retried', async ({ openApp, server }) => {
  const page = await openApp(await insertUser(server.context), { path: '/garage' });
  await expect(findText(page, 'No cars yet')).toBeVisible();
  await page.route(SIGNED_IN_CHUNK_PATTERN, (route) => route.abort(), { times: 1 });
  const failure = page.waitForEvent('requestfailed', (request) => /DevApp-/.test(request.url()));
  await page.reload();
  await failure;
  await expect(findText(page, 'No cars yet')).toBeVisible();
});

test('a session that ended while the app was closed leads to sign-in', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await insertUser(server.context), { path: '/garage' });
  await expect(findText(page, 'No cars yet')).toBeVisible();
  await page.addInitScript(() => localStorage.removeItem('firebase:authUser:emulator:[DEFAULT]'));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('session.profile'))).toBeNull();
});

test('a sign-in whose profile cannot load has a way back', async ({ openApp, server }) => {
  const user = await insertUser(server.context);
  const page = await openApp(null);
  await page.route('**/Listen/channel*', (route) => route.abort());
  await signIn(page, server, { mode: 'Customer', address: user.email });
  await expect(page.getByRole('textbox')).toBeHidden();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Customer/ })).toBeVisible();
});

test('an unreachable server is reported and the address is kept', async ({ openApp }) => {
  const page = await openApp(null);
  await page.route('**/api', (route) => route.abort());
  await pressButton(page, /^Customer/);
  await fillField(page, 'Email or mobile number', 'pat@example.com');
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText("We couldn't reach Lugline");
  await expect(page.getByRole('textbox')).toHaveValue('pat@example.com');
});

test('a link opens its screen after sign-in, and again after a restart', async ({
  openApp,
  server,
}) => {
  const user = await insertUser(server.context);
  const page = await openApp(null, { path: '/garage' });
  await signIn(page, server, { mode: 'Customer', address: user.email });
  await expect(findText(page, 'No cars yet')).toBeVisible();
  await page.reload();
  await expect(findText(page, 'No cars yet')).toBeVisible();
});

test('after a sign-out the next account starts on its own home screen', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await insertUser(server.context), { path: '/account' });
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out');
  const nextUser = await insertUser(server.context);
  await signIn(page, server, { mode: 'Customer', address: nextUser.email });
  await expect(page.getByRole('tab', { name: 'Tires', selected: true })).toBeVisible();
});
