import { expect } from '@playwright/test';
import { pressButton } from './actions';

export async function chooseOption(page, name) {
  await page.getByRole('radio', { name, exact: true }).last().click();
}

/** Goes from a filled-in tire search to the checkout of the offer that matches `offerName`. */
export async function openTireCheckout(page, offerName) {
  await pressButton(page, 'See prices');
  await pressButton(page, offerName);
  await pressButton(page, 'Book these tires');
}

/** Picks a day far enough ahead that no slot lapses during a test, and a customer can still cancel. */
export async function chooseLaterDay(page, dayIndex = 2) {
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(dayIndex).click();
}

export async function confirmBooking(page, total) {
  await pressButton(page, `Book for ${total}`);
  await expect(page).toHaveURL(/\/bookings\//);
}
