import { TEST_CARDS } from '@/dev/payments/test-cards';
import { fillField, findText, openTab, pressButton, signUp } from './support/actions';
import { chooseLaterDay, confirmBooking, openTireCheckout } from './support/booking-actions';
import { completeJob } from './support/fitter';
import { expect, test } from './support/fixtures';

async function createShop(page) {
  await pressButton(page, /^Create a shop/);
  await fillField(page, 'Shop name', 'Congress Tire');
  await fillField(page, 'Business ID', '12-3456789');
  await fillField(page, 'Street address', '1500 S Congress Ave');
  await fillField(page, 'ZIP code', '78704');
  await fillField(page, 'Callout fee ($)', '30');
  await pressButton(page, 'Create shop');
}

async function addTirePrice(page) {
  await openTab(page, 'Shop');
  await pressButton(page, /^Add your tire prices/);
  await pressButton(page, 'Add a tire');
  await fillField(page, 'Width', '225/45R17');
  await fillField(page, 'Brand', 'Kumho');
  await fillField(page, 'Model', 'Ecsta');
  await fillField(page, 'Price per tire ($)', '120');
  await fillField(page, 'Installation per tire ($)', '20');
  await fillField(page, 'In stock', '8');
  await pressButton(page, 'Save');
  await expect(findText(page, '1 tire listed')).toBeVisible();
  await pressButton(page, 'Back');
}

async function addCar(page) {
  await openTab(page, 'Garage');
  await pressButton(page, 'Add a car');
  await fillField(page, 'License plate', 'LUG2254');
  await fillField(page, 'State', 'TX');
  await pressButton(page, 'Look up plate');
  await pressButton(page, 'Save car');
}

test('from an empty database, a driver books a new shop and its owner completes the job', async ({
  openApp,
  server,
}) => {
  const owner = await openApp(null);
  await signUp(owner, server, {
    mode: 'Fitter',
    address: 'owner@example.com',
    name: 'Alex Okafor',
  });
  await createShop(owner);
  await addTirePrice(owner);
  await openTab(owner, 'Today');

  const driver = await openApp(null);
  await signUp(driver, server, { mode: 'Customer', address: 'pat@example.com', name: 'Pat Lee' });
  await addCar(driver);
  await openTab(driver, 'Tires');
  await fillField(driver, 'ZIP code', '78745');
  await openTireCheckout(driver, /Ecsta.*Congress Tire/);
  await fillField(driver, 'Street address', '4500 Manchaca Rd');
  await chooseLaterDay(driver, 1);
  await fillField(driver, 'Card number', TEST_CARDS.approved.number);
  await confirmBooking(driver, '$590.00');

  await pressButton(owner, /^#.*Pat Lee/);
  await pressButton(owner, 'On my way');
  await expect(findText(driver, /· On the way$/)).toBeVisible();
  await pressButton(owner, 'Start');
  await completeJob(owner);
  await expect(findText(driver, /· Completed$/)).toBeVisible();
  await expect(findText(driver, /^Paid/)).toBeVisible();
});
