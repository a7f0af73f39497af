import { readFile } from 'node:fs/promises';
import { insertJobChat } from '../support/chat';
import { findText, pressButton } from './support/actions';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

test('a driver switches off mail, and the export shows it', async ({ openApp, server }) => {
  const { customer, job } = await insertJobChat(server);
  const page = await openApp(customer, { path: '/account' });
  await page.getByRole('switch', { name: /^Email me updates/ }).click();
  await expect
    .poll(() => server.readDocument(`profiles/${customer.id}`))
    .toMatchObject({ noticeChannels: { email: false } });
  await expectNoAxeViolations(page);

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export my data');
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    profile: { noticeChannels: { email: false, sms: true } },
    bookings: [{ id: job.id }],
  });
});

test('an account can be deleted once its booking is no longer active', async ({
  openApp,
  server,
}) => {
  const { customer, job } = await insertJobChat(server);
  const page = await openApp(customer, { path: '/account' });
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete my account');
  await expect(
    findText(page, new RegExp(`^Booking ${job.reference} is still active`)),
  ).toBeVisible();

  await server.context.db.doc(`jobs/${job.id}`).update({ status: 'cancelled' });
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('button', { name: /^Customer/ })).toBeVisible();
  await expect(page).toHaveURL('/');
  expect(await server.readDocument(`profiles/${customer.id}`)).toBeUndefined();
});
