import { insertCustomer, insertUser } from '@/dev/sample-data/insert-records';
import { fillField, findText, openTab, pressButton, signUp } from './support/actions';
import { expect, test } from './support/fixtures';

async function lookUpPlate(page, plate) {
  await pressButton(page, 'Add a car');
  await fillField(page, 'License plate', plate);
  await fillField(page, 'State', 'tx');
  await pressButton(page, 'Look up plate');
}

test('acceptance 1: a new customer sees an empty Garage with a prompt', async ({
  openApp,
  server,
}) => {
  const page = await openApp(null);
  await signUp(page, server, { mode: 'Customer', address: 'pat@example.com', name: 'Pat Lee' });
  await openTab(page, 'Garage');
  await expect(findText(page, 'No cars yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add a car' })).toBeVisible();
});

test('acceptance 2: a failed plate lookup shows size fields, and saving stores the size', async ({
  openApp,
  server,
}) => {
  const user = await insertUser(server.context);
  const page = await openApp(user, { path: '/garage' });
  await lookUpPlate(page, 'zzz-999');
  await expect(findText(page, "Couldn't find this plate — enter size")).toBeVisible();
  await fillField(page, 'Width', '205');
  await fillField(page, 'Aspect', '55');
  await fillField(page, 'Rim', '16');
  await pressButton(page, 'Save car');

  await expect(findText(page, 'ZZZ999 · TX')).toBeVisible();
  expect(await server.readCollection(`profiles/${user.id}/vehicles`)).toMatchObject([
    { plate: 'ZZZ999', tireSize: '205/55R16' },
  ]);
});

test('a found plate fills in the car with its front and rear sizes', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await insertUser(server.context), { path: '/garage' });
  await lookUpPlate(page, 'sport 34');
  await pressButton(page, 'Save car');
  await expect(
    page.getByRole('button', { name: /2022 BMW M340i.*Front 225\/40R19.*Rear 255\/35R19/ }),
  ).toBeVisible();
});

test('a car can be deleted only once it has no active booking', async ({ openApp, server }) => {
  const { customer, vehicle } = await insertCustomer(server.context);
  const vehicleReference = server.context.db.doc(`profiles/${customer.id}/vehicles/${vehicle.id}`);
  await vehicleReference.update({ activeJobIds: ['job'] });
  const page = await openApp(customer, { path: '/garage' });
  await pressButton(page, /Volkswagen Golf/);
  await expect(findText(page, /can't be deleted/)).toBeVisible();

  await vehicleReference.update({ activeJobIds: [] });
  await pressButton(page, 'Delete car');
  await pressButton(page, 'Delete car');
  await expect(findText(page, 'No cars yet')).toBeVisible();
});

test('leaving a form with typed text asks first', async ({ openApp, server }) => {
  const page = await openApp(await insertUser(server.context), { path: '/garage' });
  await pressButton(page, 'Add a car');
  await fillField(page, 'License plate', 'ABC123');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await expect(findText(page, 'No cars yet')).toBeVisible();
});
