import { expect } from '@playwright/test';
import {
  insertCustomer,
  insertFitter,
  insertJob,
  insertShop,
} from '@/dev/sample-data/insert-records';
import { chooseFiles, fillField, findText, pressButton } from './actions';

/** Inserts a shop with an admin and a fitter, and one job of that fitter's that starts now. */
export async function insertFitterDay({ context }, jobFields = {}) {
  const [{ shop, admin }, { customer }] = await Promise.all([
    insertShop(context),
    insertCustomer(context),
  ]);
  const fitter = await insertFitter(context, shop.id);
  const job = await insertJob(context, { shop, customer, fitter }, jobFields);
  return { shop, admin, customer, fitter, job };
}

export async function openJobFromToday(page, job) {
  await pressButton(page, new RegExp(`^#${job.reference}`));
  await expect(findText(page, `Job #${job.reference}`)).toBeVisible();
}

export async function addJobNote(page, text) {
  await fillField(page, 'New note', text);
  await pressButton(page, 'Add note');
}

export async function addJobPhoto(page, groupName, file = 'assets/icon.png') {
  const group = page.getByRole('group', { name: groupName });
  await chooseFiles(page, 'Choose photos', file, group);
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
}

export async function completeJob(page) {
  // `all` does not wait for a match.
  await page.getByRole('checkbox').first().waitFor();
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await pressButton(page, 'Complete');
  await pressButton(page, 'Complete job');
  await expect(findText(page, 'Completed')).toBeVisible();
}
