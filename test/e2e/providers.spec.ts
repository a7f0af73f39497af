import { insertCustomer, insertShop } from '@/dev/sample-data/insert-records';
import { getServicePagesPath } from '@/domain/providers/service-page';
import { fillField, findText, openTab, pressButton } from './support/actions';
import { chooseLaterDay } from './support/booking-actions';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

async function insertOilChange(server, shopId) {
  await server.context.db.doc(`${getServicePagesPath(shopId)}/oil`).set({
    id: 'oil',
    shopId,
    title: 'Synthetic oil change',
    category: 'oil_maintenance',
    included: ['5 quarts of oil', 'New oil filter'],
    durationMin: 45,
    guaranteeMonths: 6,
    priceCents: 8900,
  });
}

test('a driver finds shops by ZIP, typed or located', async ({ openApp, server }) => {
  const { customer } = await insertCustomer(server.context);
  await insertShop(server.context, {
    name: 'Bay Shop',
    vanCount: 0,
    verified: true,
    rating: 4.5,
    ratingCount: 8,
  });
  await insertShop(server.context, { name: 'Van Shop', bayCount: 0 });
  const page = await openApp(customer, {
    path: '/service',
    permissions: ['geolocation'],
    geolocation: { latitude: 30.2428, longitude: -97.7658 },
  });

  const bayShopCard = page.getByRole('button', { name: /^Bay Shop/ });
  await expect(bayShopCard).toHaveAccessibleName(
    /about 4\.4 mi.*Verified.*4\.5 · 8 reviews.*At the shop.*Covers 2 ZIP codes/,
  );
  await expectNoAxeViolations(page);
  await page.getByRole('checkbox', { name: 'Comes to you' }).click();
  await expect(bayShopCard).toBeHidden();

  await fillField(page, 'ZIP code', '00000');
  await expect(findText(page, /We don't know that ZIP code/)).toBeVisible();
  await fillField(page, 'ZIP code', '10001');
  await expect(findText(page, 'No shop covers 10001 yet')).toBeVisible();
  await pressButton(page, 'Use my location');
  await expect(findText(page, 'Van Shop')).toBeVisible();
  await pressButton(page, /^Describe a problem/);
  await expect(page).toHaveURL(/assistant\?zip=78704$/);
});

test('a service page books at the price that it showed for home', async ({ openApp, server }) => {
  const { customer } = await insertCustomer(server.context);
  const { shop } = await insertShop(server.context, { calloutCents: 3500 });
  await insertOilChange(server, shop.id);
  const page = await openApp(customer, { path: '/service' });

  await pressButton(page, /^Barton Tread Works/);
  await expect(findText(page, '2100 S Lamar Blvd, Austin, TX 78704')).toBeVisible();
  await expect(findText(page, /^8:00\sAM – 6:00\sPM$/)).toBeVisible();
  await expectNoAxeViolations(page);
  await pressButton(page, /^Synthetic oil change \$89\.00 \$124\.00 at home or work/);
  for (const text of [
    'New oil filter',
    '45 min',
    '6-month guarantee',
    '$89.00',
    '$35.00',
    '$124.00',
  ])
    await expect(findText(page, text)).toBeVisible();
  await expectNoAxeViolations(page);

  await pressButton(page, 'Book this service');
  await page.getByRole('radio', { name: /^(At )?home/i }).click();
  await chooseLaterDay(page);
  await page.getByRole('radio', { name: /^Pay on the day/ }).click();
  await pressButton(page, 'Book for $124.00');
  await expect(page).toHaveURL(/bookings\//);
  expect(await server.readCollection('jobs')).toMatchObject([
    {
      servicePageId: 'oil',
      installPlace: 'home',
      agreedPriceCents: 12_400,
      tasks: [{ label: '5 quarts of oil' }, { label: 'New oil filter' }],
    },
  ]);
});

test('a driver shortlists a shop, starts a direct job and removes the shop', async ({
  openApp,
  server,
}) => {
  const { customer } = await insertCustomer(server.context);
  const { shop } = await insertShop(server.context);
  const page = await openApp(customer, { path: '/shortlist' });

  await pressButton(page, 'Find shops');
  await pressButton(page, /^Barton Tread Works/);
  await pressButton(page, 'Add to shortlist');
  await expect(findText(page, 'Added to your shortlist')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Shortlist');
  await expect(findText(page, 'Send job directly')).toBeVisible();
  await expectNoAxeViolations(page);

  await pressButton(page, 'Send job directly: Barton Tread Works');
  await expect(page).toHaveURL(`/assistant?targetShopId=${shop.id}`);
  await pressButton(page, 'Back');
  await pressButton(page, 'Remove from shortlist: Barton Tread Works');
  await pressButton(page, 'Remove from shortlist');
  await expect(findText(page, 'No shops saved yet')).toBeVisible();
});

test('a suspended shop offers no booking', async ({ openApp, server }) => {
  const { customer } = await insertCustomer(server.context);
  const { shop } = await insertShop(server.context, { suspended: true });
  await insertOilChange(server, shop.id);
  const page = await openApp(customer, { path: `/providers/${shop.id}/services/oil` });

  await expect(findText(page, "This shop isn't taking bookings right now.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book this service' })).toBeHidden();
});

test('an admin adds, previews, edits and deletes a service page', async ({ openApp, server }) => {
  const { shop, admin } = await insertShop(server.context);
  const readServicePages = () => server.readCollection(getServicePagesPath(shop.id));
  const page = await openApp(admin, { path: '/shop/services' });

  await pressButton(page, 'Add a service');
  await fillField(page, 'Service name', 'Front brake pads');
  await fillField(page, 'Price in dollars', 'ask');
  await pressButton(page, 'Save');
  await expect(findText(page, /Enter an amount in dollars/)).toBeVisible();
  await expectNoAxeViolations(page);

  await fillField(page, 'Price in dollars', '189.50');
  await fillField(page, "What's included", '- Ceramic pads\n- Road test');
  await pressButton(page, /^Type of work/);
  for (const name of ['Brakes', '1 h 30 min', '24 months'])
    await page.getByRole('radio', { name, exact: true }).click();
  await pressButton(page, 'Save');
  await expect(findText(page, '$189.50')).toBeVisible();
  await expectNoAxeViolations(page);
  expect(await readServicePages()).toMatchObject([
    {
      title: 'Front brake pads',
      category: 'brakes',
      included: ['Ceramic pads', 'Road test'],
      durationMin: 90,
      guaranteeMonths: 24,
      priceCents: 18_950,
    },
  ]);

  await pressButton(page, 'See your shop as drivers do');
  await expect(findText(page, 'This is how drivers see your shop.')).toBeVisible();
  await pressButton(page, /^Front brake pads/);
  await pressButton(page, 'Edit service pages');
  await pressButton(page, /^Front brake pads/);
  await fillField(page, 'Price in dollars', '199');
  await pressButton(page, 'Save');
  await pressButton(page, /^Front brake pads \$199\.00/);
  await pressButton(page, 'Delete service');
  await expect(findText(page, 'Delete this service?')).toBeVisible();
  await pressButton(page, 'Delete service');
  await expect(findText(page, 'No service pages yet')).toBeVisible();
  expect(await readServicePages()).toEqual([]);
});
