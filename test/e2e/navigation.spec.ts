import { insertCustomer, insertFitter, insertShop } from '@/dev/sample-data/insert-records';
import { findText, openTab } from './support/actions';
import { expect, test } from './support/fixtures';

test('a tire size can be searched with the keyboard alone', async ({ openApp, server }) => {
  const page = await openApp((await insertCustomer(server.context)).customer);
  await page.getByRole('radio', { name: 'Size' }).press('Space');
  await page.keyboard.press('Tab');
  await page.keyboard.type('235/65r16c');
  await page.getByRole('button', { name: 'See prices' }).press('Enter');
  await expect(findText(page, /4 × 235\/65R16C/)).toBeVisible();
});

test('a tab that was left is hidden, so it cannot take the focus', async ({ openApp, server }) => {
  const page = await openApp((await insertCustomer(server.context)).customer);
  await expect(page.getByText('See prices')).toBeVisible();
  await openTab(page, 'Garage');
  await expect(page.getByText('See prices')).toBeHidden();
});

test("an address outside a fitter's own tabs opens Today", async ({ openApp, server }) => {
  const { shop } = await insertShop(server.context);
  const page = await openApp(await insertFitter(server.context, shop.id));
  for (const path of ['/garage', '/dispatch', '/no-such-page']) {
    await page.goto(path);
    await expect(page).toHaveURL('/today');
  }
});

test("the browser's offline event alone shows the offline banner", async ({ openApp, server }) => {
  const { customer } = await insertCustomer(server.context);
  const page = await openApp(customer);
  await expect(page.getByRole('button', { name: 'See prices' })).toBeVisible();
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await expect(page.getByText("You're offline")).toBeVisible();
});
