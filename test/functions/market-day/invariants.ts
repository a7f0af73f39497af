// Each check recomputes its answer from the stored documents, without the code under test.
import { expect } from 'vitest';
import { readProcessorPayments } from '@/dev/payments/processor-store';
import { MINUTE_MS } from '@/domain/common/time';
import { getTakingsDaysPath } from '@/domain/takings/takings';
import { listAllDocuments } from '../../support/list-documents';
import { INITIAL_STOCK } from './market';

const isActive = ({ status }) => status !== 'completed' && status !== 'cancelled';
const sumField = (items, field) => items.reduce((total, item) => total + item[field], 0);

async function checkCapacity({ server }, shop, jobs) {
  const visits = jobs.filter((job) => job.shopId === shop.id && isActive(job) && !job.parentJobId);
  for (const { slotStart, installPlace } of visits) {
    const concurrentVisits = visits.filter(
      (other) =>
        other.installPlace === installPlace &&
        other.slotStart <= slotStart &&
        slotStart < other.slotStart + other.durationMin * MINUTE_MS,
    );
    const capacity = installPlace === 'shop' ? shop.bayCount : shop.vanCount;
    expect.soft(concurrentVisits.length, 'jobs in one slot').toBeLessThanOrEqual(capacity);
  }

  const weeks = await server.readCollection(`shops/${shop.id}/calendars`);
  const reservations = weeks.flatMap((week) => Object.values(week.reservations ?? {}));
  expect
    .soft(reservations.map(({ id, start }) => [id, start]).sort(), 'reservations')
    .toEqual(visits.map(({ id, slotStart }) => [id, slotStart]).sort());
}

async function checkStock({ server }, shop, jobs) {
  const [{ prices }] = await server.readCollection(`shops/${shop.id}/tirePrices`);
  for (const { id, stock, reserved } of Object.values(prices)) {
    const countTires = (matchingJobs) =>
      sumField(
        matchingJobs.flatMap((job) => job.tires).filter(({ priceId }) => priceId === id),
        'quantity',
      );
    expect.soft({ stock, reserved }).toEqual({
      stock: INITIAL_STOCK - countTires(jobs.filter(({ status }) => status === 'completed')),
      reserved: countTires(jobs.filter(isActive)),
    });
    expect.soft(stock - reserved, 'available stock').toBeGreaterThanOrEqual(0);
  }
}

async function checkOneBookingPerRequest({ server }, jobs) {
  for (const request of await server.readCollection('requests')) {
    const bookings = jobs.filter(({ requestId }) => requestId === request.id);
    const quotes = await server.readCollection(`requests/${request.id}/quotes`);
    expect
      .soft(bookings.map(({ id }) => id))
      .toEqual(request.status === 'accepted' ? [request.jobId] : []);
    expect
      .soft(quotes.filter(({ status }) => status === 'accepted').map(({ shopId }) => shopId))
      .toEqual(bookings.map(({ shopId }) => shopId));
  }
}

function checkTotals({ shownCentsByKey }, jobs) {
  const getKey = (job) => (job.parentJobId ? job.id : job.accessNotes);
  expect.soft(new Set(jobs.map(getKey)).size, 'distinct checkouts').toBe(jobs.length);
  for (const job of jobs) {
    const lineTotal = job.priceLines.reduce(
      (total, line) => total + line.quantity * line.unitCents,
      0,
    );
    const shownCents = shownCentsByKey.get(getKey(job));
    expect.soft([job.agreedPriceCents, lineTotal]).toEqual([shownCents, shownCents]);
  }
}

/** A document that names a shop or one of its members counts as seen by that shop. */
async function checkContactRelease({ server, shops, drivers }, jobs) {
  const documents = await listAllDocuments(server);
  const createTimesByPath = new Map(documents.map(({ path, createTime }) => [path, createTime]));
  for (const driver of drivers) {
    const isPrivate = ({ path, text }) =>
      path.startsWith(`profiles/${driver.id}`) ||
      /^requests\/[^/]+$/.test(path) ||
      [driver.email, driver.phone].some((address) =>
        text.includes(`"to":{"stringValue":"${address}"}`),
      );
    const sharedDocuments = documents.filter(
      (document) =>
        driver.secrets.some((secret) => document.text.includes(secret)) && !isPrivate(document),
    );
    for (const { id, admin, fitter } of shops) {
      const bookings = jobs.filter((job) => job.customerId === driver.id && job.shopId === id);
      const releaseTime = Math.min(
        ...bookings.map((job) => createTimesByPath.get(`jobs/${job.id}`)),
      );
      const earlyDocuments = sharedDocuments.filter(
        ({ path, text, updateTime }) =>
          updateTime < releaseTime &&
          [id, admin.email, fitter.email].some((name) => (path + text).includes(name)),
      );
      expect.soft(earlyDocuments, 'contact details before a booking').toEqual([]);
    }
  }
}

/** These hold at every moment, so also right after a crash. */
export async function checkBookingInvariants(day) {
  const jobs = await day.server.readCollection('jobs');
  for (const shop of day.shops) {
    await checkCapacity(day, shop, jobs);
    await checkStock(day, shop, jobs);
  }
  await checkOneBookingPerRequest(day, jobs);
  checkTotals(day, jobs);
  await checkContactRelease(day, jobs);
}

function checkJobMoney(job, { entries, payments, refundedCents }) {
  const charges = payments.filter(({ state }) => state === 'captured');
  const chargedCents =
    sumField(charges, 'amountCents') -
    sumField(
      charges.flatMap(({ refunds }) => refunds),
      'amountCents',
    );
  const cardEntries = entries.filter(({ method }) => method !== 'cash');
  expect.soft(sumField(cardEntries, 'amountCents'), 'ledger against processor').toBe(chargedCents);

  const paidCents = job?.paymentStatus === 'paid' ? job.agreedPriceCents - refundedCents : 0;
  expect
    .soft(sumField(entries, 'amountCents'), 'amount paid')
    .toBe(job?.status === 'cancelled' ? 0 : paidCents);

  const livePayments = payments.filter(({ state }) => state === 'held');
  const needsHold = job && isActive(job) && job.paymentMode === 'in_app';
  expect
    .soft(
      livePayments.map(({ amountCents }) => amountCents),
      'holds',
    )
    .toEqual(needsHold ? [job.agreedPriceCents] : []);
}

/** These hold once the sweep has finished what the crash and the lost calls left. */
export async function checkSettlement({ server, shops, expectedFieldsByJobId }) {
  const [jobs, ledgers, processorPayments] = await Promise.all([
    server.readCollection('jobs'),
    server.readCollection('payments'),
    readProcessorPayments(server.context.db),
  ]);
  const findJob = (jobId) => jobs.find(({ id }) => id === jobId);
  for (const [jobId, fields] of expectedFieldsByJobId)
    expect.soft(findJob(jobId)).toMatchObject(fields);

  for (const jobId of new Set([
    ...jobs.map(({ id }) => id),
    ...processorPayments.map((payment) => payment.jobId),
  ])) {
    checkJobMoney(findJob(jobId), {
      entries: ledgers.find(({ id }) => id === jobId)?.entries ?? [],
      payments: processorPayments.filter((payment) => payment.jobId === jobId),
      refundedCents: expectedFieldsByJobId.get(jobId)?.refundedCents ?? 0,
    });
  }

  for (const shop of shops) {
    const isOfShop = ({ shopId }) => shopId === shop.id;
    const takings = await server.readCollection(getTakingsDaysPath(shop.id));
    const entries = ledgers.filter(isOfShop).flatMap((ledger) => ledger.entries);
    expect.soft(sumField(takings, 'amountCents'), 'takings').toBe(sumField(entries, 'amountCents'));

    const paidJobs = jobs.filter(
      (job) => isOfShop(job) && ['paid', 'refunded'].includes(job.paymentStatus),
    );
    expect
      .soft(
        paidJobs.map((job) => job.receiptNumber).sort((a, b) => a - b),
        'receipt numbers',
      )
      .toEqual(paidJobs.map((_, index) => index + 1));
  }
}

/** Whatever the crash interrupted, both sides hear of each booking, in the app and by mail. */
export async function checkBookingNotices({ server, shops, drivers }) {
  const jobs = await server.readCollection('jobs');
  const messages = await server.readCollection('devInbox');
  for (const job of jobs.filter(({ parentJobId }) => !parentJobId)) {
    const readersByKind = {
      booking_confirmed: drivers.find(({ id }) => id === job.customerId),
      booking_received: shops.find(({ id }) => id === job.shopId).admin,
    };
    for (const [kind, reader] of Object.entries(readersByKind)) {
      const notices = await server.readCollection(`profiles/${reader.id}/notices`);
      expect
        .soft(notices, kind)
        .toContainEqual(expect.objectContaining({ kind, targetId: job.id }));
      const isMailed = messages.some(
        ({ to, text }) => to === reader.email && text.includes(job.id),
      );
      expect.soft(isMailed, `mail of ${kind}`).toBe(true);
    }
  }
}
