import {
  insertCustomer,
  insertFitter,
  insertJob,
  insertShop,
} from '@/dev/sample-data/insert-records';
import { HOUR_MS } from '@/domain/common/time';
import { openJobThread } from '@/functions/chat/job-thread';
import { fillField, findText, pressButton } from './support/actions';
import { expect, expectNoAxeViolations, test } from './support/fixtures';
import { expectReadAloud, scriptSpeech, speakText } from './support/speech';

/** Opens the assistant on a booked flat repair. The fitter's next job is a 10-minute drive away. */
async function openAssistant({ openApp, server }, speechOptions) {
  const { context } = server;
  const { shop } = await insertShop(context);
  const { customer } = await insertCustomer(context);
  const fitter = await insertFitter(context, shop.id);
  const parties = { shop, customer, fitter };
  const job = await insertJob(context, parties);
  await context.db.runTransaction(async (transaction) => openJobThread(context, transaction, job));
  await insertJob(context, parties, {
    category: 'brakes',
    slotStart: job.slotStart + 2 * HOUR_MS,
    address: '900 Bluebonnet Ln, Austin, TX 78704',
    lat: shop.location.lat,
    lon: shop.location.lon,
  });

  const page = await openApp(fitter, { path: '/today' });
  await scriptSpeech(page, speechOptions);
  await pressButton(page, /Flat repair/);
  await pressButton(page, 'Voice assistant');
  await expect(page.getByRole('button', { name: 'Hold to speak' })).toBeVisible();
  return { page, job };
}

test('a fitter runs a job by voice offline, and all of it arrives on reconnecting', async ({
  openApp,
  server,
}) => {
  const { page, job } = await openAssistant({ openApp, server });
  await page.context().setOffline(true);
  await expectNoAxeViolations(page);

  await speakText(page, 'Start the job');
  await expect(findText(page, 'Job started.')).toBeVisible();
  await speakText(page, 'Complete the job');
  await expect(findText(page, /^Some tasks are still open/)).toBeVisible();
  await speakText(page, 'Log work done: patched the tire');
  await expect(findText(page, /Checked off: Patch the tire/)).toBeVisible();
  await speakText(page, 'Pause');
  await expect(findText(page, 'Job paused.')).toBeVisible();

  await speakText(page, 'Tell the customer your cat is ready');
  await speakText(page, 'No');
  await speakText(page, 'Tell the customer your car is ready');
  await expect(findText(page, 'Send this to the customer? “your car is ready”')).toBeVisible();
  await speakText(page, 'Yes');
  await expect(findText(page, /^Message saved/)).toBeVisible();

  await speakText(page, 'Complete the job');
  await pressButton(page, 'Yes, complete it');
  await expect(findText(page, 'Job completed.')).toBeVisible();
  await speakText(page, "What's next?");
  await expectReadAloud(
    page,
    /^Next: Brakes for Dana Reyes, .*900 Bluebonnet Ln.*about 10 minutes/,
  );
  expect((await server.readDocument(`jobs/${job.id}`)).status).toBe('booked');

  await page.context().setOffline(false);
  await expect
    .poll(() => server.readDocument(`jobs/${job.id}`))
    .toMatchObject({
      status: 'completed',
      notes: [{ text: 'patched the tire' }],
      tasks: [{ done: true }, { done: false }],
    });
  await expect
    .poll(() => server.readCollection(`threads/${job.threadId}/messages`))
    .toMatchObject([{ body: 'your car is ready' }]);
});

test('with the microphone denied, a fitter taps and types commands', async ({
  openApp,
  server,
}) => {
  const { page, job } = await openAssistant({ openApp, server }, { isDenied: true });
  await pressButton(page, 'Hold to speak');
  await expect(findText(page, /^The microphone is turned off/)).toBeVisible();

  await fillField(page, 'Type a command', 'call the customer');
  await page.keyboard.press('Enter');
  await expect(findText(page, /^This customer has no phone number/)).toBeVisible();
  await pressButton(page, 'Log work done');
  await fillField(page, 'Work done', 'checked the pressures');
  await pressButton(page, 'Continue');
  await expect
    .poll(() => server.readDocument(`jobs/${job.id}`))
    .toMatchObject({
      notes: [{ text: 'checked the pressures' }],
      tasks: [{ done: false }, { done: true }],
    });
});
