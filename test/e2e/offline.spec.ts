import { getConflictNotesPath } from '@/domain/jobs/conflict-note';
import { findText, pressButton, signIn } from './support/actions';
import { controlBackendLink } from './support/backend-link';
import {
  addJobNote,
  addJobPhoto,
  completeJob,
  insertFitterDay,
  openJobFromToday,
} from './support/fitter';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

async function openJobInAirplaneMode(openApp, { fitter, job }) {
  const page = await openApp(fitter, { path: '/today' });
  await expect(findText(page, `#${job.reference}`)).toBeVisible();
  const link = await controlBackendLink(page);
  await link.enterAirplaneMode();
  await openJobFromToday(page, job);
  return { page, link };
}

test('acceptance 8: a job done in airplane mode reaches the office with its photo', async ({
  openApp,
  server,
}) => {
  const day = await insertFitterDay(server, { installPlace: 'shop' });
  const { admin, job } = day;
  const office = await openApp(admin, { path: `/jobs/${job.id}` });
  const { page, link } = await openJobInAirplaneMode(openApp, day);

  await pressButton(page, 'Start');
  await pressButton(page, 'Pause');
  await addJobPhoto(page, 'After photos');
  await pressButton(page, 'I need the wheel-lock key.');
  await expect(findText(page, "You're offline. 5 changes are waiting.")).toBeVisible();

  await link.restartApp();
  await expect(findText(page, "You're offline. 5 changes are waiting.")).toBeVisible();
  await pressButton(page, 'Resume');
  await completeJob(page);
  await expect(findText(page, '9 changes not sent yet')).toBeVisible();
  expect(await server.readDocument(`jobs/${job.id}`)).toEqual(job);

  await Promise.all([link.dropDuringPhoto(), link.reconnect()]);
  await expect(findText(page, /not sent yet$/)).toBeVisible();
  expect(await server.readCollection(`jobs/${job.id}/photos`)).toEqual([]);

  await link.reconnect();
  await expect(findText(office, 'Completed')).toBeVisible();
  await expect(office.getByRole('button', { name: 'Photo 1 of 1' }).locator('img')).toBeAttached();
  await expect(findText(page, 'All changes sent')).toBeVisible();
  const { statusHistory } = await server.readDocument(`jobs/${job.id}`);
  expect(statusHistory.map(({ status }) => status).join(' ')).toBe(
    'booked en_route in_progress paused in_progress completed',
  );
  expect(await server.readCollection(`jobs/${job.id}/photos`)).toHaveLength(1);
  expect(await server.readCollection(`threads/${job.threadId}/messages`)).toHaveLength(1);
});

test('a late status on a reassigned job is shown as refused, and the note arrives', async ({
  openApp,
  server,
}) => {
  const day = await insertFitterDay(server);
  const { admin, job } = day;
  const { page, link } = await openJobInAirplaneMode(openApp, day);
  await pressButton(page, 'On my way');
  await addJobNote(page, 'Gate is locked');
  await server.call(admin, 'assignJob', { jobId: job.id, fitterId: admin.id });

  await link.reconnect();
  await pressButton(page, "1 change wasn't accepted");
  await expect(findText(page, 'Status: On the way')).toBeVisible();
  await expect(findText(page, "This job isn't assigned to you.")).toBeVisible();
  await expectNoAxeViolations(page);
  expect(await server.readDocument(`jobs/${job.id}`)).toMatchObject({
    status: 'booked',
    notes: [{ text: 'Gate is locked' }],
  });

  await pressButton(page, 'Discard');
  await pressButton(page, 'Discard');
  await expect(findText(page, 'All changes sent')).toBeVisible();
});

test('unsent work survives a sign-out, hidden from the next account', async ({
  openApp,
  server,
}) => {
  const day = await insertFitterDay(server);
  const { admin, fitter, job } = day;
  const { page, link } = await openJobInAirplaneMode(openApp, day);
  await addJobNote(page, 'Valve replaced');
  await expect(findText(page, '1 change not sent yet')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Account');
  await pressButton(page, 'Sign out');
  await expect(findText(page, /^1 change hasn't been sent/)).toBeVisible();
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('button', { name: /^Fitter/ })).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('offline.jobs'))).toBeNull();

  await link.reconnect();
  await signIn(page, server, { mode: 'Fitter', address: admin.email });
  await pressButton(page, 'Account');
  await pressButton(page, 'Sign out');
  await expect(findText(page, /hasn't been sent/)).toBeHidden();
  await pressButton(page, 'Sign out');
  expect(await server.readCollection(`jobs/${job.id}/edits`)).toEqual([]);

  await signIn(page, server, { mode: 'Fitter', address: fitter.email });
  await expect
    .poll(async () => (await server.readDocument(`jobs/${job.id}`)).notes)
    .toMatchObject([{ text: 'Valve replaced', authorId: fitter.id }]);
});

test("a removed fitter's phone drops its jobs and hands in its unsent work", async ({
  openApp,
  server,
}) => {
  const day = await insertFitterDay(server);
  const { shop, admin, fitter } = day;
  const { page, link } = await openJobInAirplaneMode(openApp, day);
  await addJobNote(page, 'Valve replaced');
  await addJobPhoto(page, 'Before photos');
  await server.call(admin, 'removeMember', { uid: fitter.id });

  await link.reconnect();
  const readChangeKinds = async () =>
    (await server.readCollection(getConflictNotesPath(shop.id)))
      .map((note) => note.change.kind)
      .sort();
  await expect.poll(readChangeKinds).toEqual(['note', 'photo']);
  await expect.poll(() => page.evaluate(() => localStorage.getItem('offline.jobs'))).toBeNull();
});
