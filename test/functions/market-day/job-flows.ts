// What happens to a booking. Each flow takes a `visit` and the `booking` that it led to.
import { buildTestCard } from '@/dev/payments/test-cards';
import { insertEditBatch } from '../../support/edit-batches';
import { buildEdits, buildNoteChange, buildStatusChange } from '../../support/job-edits';
import { TEST_START_TIME } from '../../support/server';
import { pickSlot } from './booking-flows';
import { ignoreRefusal } from './network';

const REFUND_CENTS = 500;
const START_CHANGES = ['en_route', 'in_progress'].map(buildStatusChange);
const COMPLETION_CHANGES = [
  ...START_CHANGES,
  buildNoteChange('Done'),
  buildStatusChange('completed'),
];

function expectFields({ day }, { job }, fields) {
  Object.assign(day.expectedFieldsByJobId.get(job.id), fields);
}

/** Writes a batch as the outbox would, sometimes twice. A lost trigger is left to the sweep. */
async function sendEdits({ day, client, random }, { shop, job }, changes) {
  const edits = buildEdits(changes, TEST_START_TIME);
  for (let copyCount = random.pickItem([1, 1, 2]); copyCount > 0; copyCount--) {
    await insertEditBatch(day.server, shop.fitter, job.id, edits);
    await client.sendOnce('foldJobEdits', [job.id]);
  }
}

function assignFitter({ client }, { shop, job }) {
  return client.call(shop.admin, 'assignJob', { jobId: job.id, fitterId: shop.fitter.id });
}

async function completeJob(visit, booking, extraChanges = []) {
  await assignFitter(visit, booking);
  await sendEdits(visit, booking, [...COMPLETION_CHANGES, ...extraChanges]);
  expectFields(visit, booking, { status: 'completed' });
}

async function payByTap({ day, client }, { shop, job }) {
  const { readerToken } = await client.call(shop.fitter, 'startTapPayment', { jobId: job.id });
  await day.processor.presentCard(readerToken, 'approved');
  await client.call(shop.fitter, 'confirmTapPayment', { jobId: job.id });
}

async function payByQrCode({ day, client }, { shop, job }) {
  const { url } = await client.call(shop.fitter, 'createPayLink', {
    jobId: job.id,
    key: 'key',
    method: 'qr',
  });
  const { redirectUrl } = await client.sendUntilAnswered('openPayLink', [
    url.split('/').at(-1),
    'pay',
  ]);
  if (!redirectUrl) return;
  const paymentId = redirectUrl.split('/').at(-1);
  await day.processor.presentCard(paymentId, 'approved');
  for (const event of await day.processor.takeEvents(paymentId)) {
    await client.sendOnce('receiveEvent', [event]);
  }
}

async function moveJob(visit, booking) {
  const { id: jobId, shopId, installPlace, durationMin } = booking.job;
  const slotStart = await pickSlot(visit, visit.driver, { shopId, installPlace, durationMin });
  await visit.client.call(visit.driver, 'moveBooking', { jobId, slotStart });
  expectFields(visit, booking, { slotStart });
}

async function cancelJob(visit, booking) {
  await visit.client.call(visit.driver, 'cancelBooking', { jobId: booking.job.id, reason: '' });
  expectFields(visit, booking, { status: 'cancelled' });
}

async function abandonJob(visit, booking) {
  await assignFitter(visit, booking);
  await sendEdits(visit, booking, [
    ...START_CHANGES,
    { kind: 'couldNotComplete', reason: 'No key' },
  ]);
  expectFields(visit, booking, { status: 'cancelled' });
}

async function completeWhileShopCancels(visit, booking) {
  const { shop, job } = booking;
  await assignFitter(visit, booking);
  const [cancellation] = await Promise.all([
    visit.client
      .call(shop.admin, 'cancelShopBooking', { jobId: job.id, reason: 'Rain' })
      .catch(ignoreRefusal),
    sendEdits(visit, booking, COMPLETION_CHANGES),
  ]);
  expectFields(visit, booking, { status: cancellation ? 'cancelled' : 'completed' });
}

async function completeJobWithTwoPayments(visit, booking) {
  await completeJob(visit, booking);
  await Promise.all([payByTap, payByQrCode].map((pay) => pay(visit, booking).catch(ignoreRefusal)));
  if (booking.job.paymentMode === 'on_day') expectFields(visit, booking, { paymentStatus: 'paid' });
}

async function completeForCashAndRefund(visit, booking) {
  await completeJob(visit, booking, [{ kind: 'cash' }]);
  expectFields(visit, booking, { paymentStatus: 'paid' });
  const refund = { jobId: booking.job.id, key: 'key', amountCents: REFUND_CENTS, reason: 'Late' };
  await visit.client.call(booking.shop.admin, 'refundPayment', refund);
  expectFields(visit, booking, { refundedCents: REFUND_CENTS });
}

async function completeWithExtraWork(visit, booking) {
  const { day, driver, client } = visit;
  const { shop, job } = booking;
  const key = { jobId: job.id, quoteId: 'quote' };
  const terms = {
    title: 'Valve',
    description: '',
    priceCents: 1999,
    durationMin: 15,
    guaranteeMonths: 0,
  };
  await client.call(shop.fitter, 'offerExtraWork', { ...key, ...terms, photoIds: [] });
  const { linkedJobId, priceCents } = await day.server.readDocument(
    `jobs/${job.id}/extraQuotes/quote`,
  );
  day.shownCentsByKey.set(linkedJobId, priceCents);
  await client.call(driver, 'acceptExtraWork', { ...key, card: buildTestCard() });
  day.expectedFieldsByJobId.set(linkedJobId, { paymentStatus: 'paid' });

  await completeJob(visit, booking);
  await completeJob(visit, { shop, job: { id: linkedJobId } });
}

export const JOB_FLOWS = [
  { runFlow: completeJob, paysByCard: true },
  { runFlow: moveJob, paysByCard: true },
  { runFlow: cancelJob, paysByCard: true },
  { runFlow: completeJobWithTwoPayments, paysByCard: false },
  { runFlow: completeForCashAndRefund, paysByCard: false },
  { runFlow: completeWhileShopCancels, paysByCard: true },
  { runFlow: moveJob, paysByCard: false },
  { runFlow: completeWithExtraWork, paysByCard: true },
  { runFlow: abandonJob, paysByCard: true },
];
