import { MINUTE_MS } from '@/domain/common/time';
import { getShopPositionsPath } from '@/domain/positions/position';
import { findText, pressButton } from './support/actions';
import { insertFitterDay } from './support/fitter';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

const DOWNTOWN = { latitude: 30.2963, longitude: -97.7956 };
const NEAR_THE_JOB = { latitude: 30.2153, longitude: -97.7956 };
const WITH_LOCATION = { permissions: ['geolocation'], geolocation: DOWNTOWN };

function findShiftSwitch(page) {
  return page.getByRole('switch', { name: /^On shift/ });
}

/** Goes on shift with a slow clock that the test can advance, counting each request for a position. */
async function startShift(page) {
  await page.clock.install({ time: Date.now() - 20 * MINUTE_MS });
  await page.evaluate(() => {
    const { geolocation } = navigator;
    const getCurrentPosition = geolocation.getCurrentPosition.bind(geolocation);
    window.positionRequestCount = 0;
    geolocation.getCurrentPosition = (...args) => {
      window.positionRequestCount += 1;
      getCurrentPosition(...args);
    };
  });
  await findShiftSwitch(page).click();
  await expect(findText(page, /^Sharing your location/)).toBeVisible();
  expect(await isTracking(page)).toBe(true);
}

async function isTracking(page) {
  await page.evaluate(() => (window.positionRequestCount = 0));
  await page.clock.fastForward(MINUTE_MS / 10);
  return page.evaluate(() => window.positionRequestCount > 0);
}

test('the driver sees the fitter approach only while en route, and the office only on shift', async ({
  server,
  openApp,
}) => {
  const { admin, fitter, customer, job } = await insertFitterDay(server);
  const setStatus = (status) => server.context.db.doc(`jobs/${job.id}`).update({ status });
  const van = await openApp(fitter, WITH_LOCATION);
  const office = await openApp(admin, { path: '/dispatch/map' });
  const driver = await openApp(customer, { path: `/bookings/${job.id}` });
  const findVan = (page) => page.getByRole('img', { name: /^Sam Tran, Updated/ });

  await startShift(van);
  await expect(findVan(office)).toBeVisible();
  await expect(findText(driver, 'Booked')).toBeVisible();
  await expect(findVan(driver)).toBeHidden();

  await setStatus('en_route');
  await expect(findText(driver, 'About 19 min away')).toBeVisible();
  await van.context().setGeolocation(NEAR_THE_JOB);
  await van.clock.fastForward(MINUTE_MS / 3);
  await expect(findText(driver, 'About 2 min away')).toBeVisible();
  await expect(office.getByRole('button', { name: /^Dana Reyes, .*On the way$/ })).toBeVisible();
  await expectNoAxeViolations(driver);
  await expectNoAxeViolations(office);

  await setStatus('in_progress');
  await expect(findVan(driver)).toBeHidden();

  await findShiftSwitch(van).click();
  await expect(findVan(office)).toBeHidden();
  expect(await isTracking(van)).toBe(false);
});

test('signing out stops tracking and withdraws the position', async ({ server, openApp }) => {
  const { shop, fitter } = await insertFitterDay(server);
  const readPositions = () => server.readCollection(getShopPositionsPath(shop.id));
  const page = await openApp(fitter, WITH_LOCATION);
  await startShift(page);
  await expect.poll(readPositions).toHaveLength(1);

  await pressButton(page, 'Account');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(readPositions).toEqual([]);
  expect(await isTracking(page)).toBe(false);
});

test('removal from the shop stops tracking', async ({ server, openApp }) => {
  const { admin, fitter } = await insertFitterDay(server);
  const page = await openApp(fitter, WITH_LOCATION);
  await startShift(page);

  await server.call(admin, 'removeMember', { uid: fitter.id });

  await expect(findShiftSwitch(page)).toBeHidden();
  await expect.poll(() => isTracking(page)).toBe(false);
});

test("with location denied and no network, a job's map still names its town", async ({
  server,
  openApp,
}) => {
  const { fitter, job } = await insertFitterDay(server);
  const page = await openApp(fitter, { permissions: [] });
  await findShiftSwitch(page).click();
  await expect(findText(page, /^Location isn't allowed/)).toBeVisible();
  await expect(findShiftSwitch(page)).toBeChecked();
  await page.waitForFunction(() => localStorage.getItem('map.tiles'));

  await page.context().setOffline(true);
  await pressButton(page, new RegExp(job.reference));

  const map = page.getByRole('group', { name: "Map of the job's location" });
  await expect(findText(map, 'Austin')).toBeVisible();
  await expect(findText(map, '2 mi')).toBeVisible();
  await pressButton(map, 'Zoom in');
  await pressButton(map, 'Zoom in');
  await expect(findText(map, '1 mi')).toBeVisible();
});
