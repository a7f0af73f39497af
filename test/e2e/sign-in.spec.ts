import { insertUser } from '@/dev/sample-data/insert-records';
import { fillField, findText, pressButton, signIn } from './support/actions';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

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
