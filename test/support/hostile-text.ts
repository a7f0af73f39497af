import { randomUUID } from 'node:crypto';
import {
  insertShop,
  insertTirePrices,
  insertUser,
  insertVehicle,
} from '@/dev/sample-data/insert-records';
import { DAY_MS } from '@/domain/common/time';
import { getServicePagesPath } from '@/domain/providers/service-page';
import { bookJob } from './book-job';
import { sendMessage } from './chat';
import { foldChanges } from './edit-batches';
import { buildAnswerChange, buildNoteChange, buildStatusChange } from './job-edits';
import { insertRule, sendQuote, sendRequest } from './requests';

/** A formula, markup, and i18next's placeholder and nesting syntax. */
export const HOSTILE_LINE = '=1+1,"<img src=x>{{url}}$t(common.save)';

/**
 * Adds a forged line after each kind of line break, and direction controls that are never closed.
 * `tag`, of at most 8 characters, tells one field's text from another's.
 */
export function buildHostileText(tag) {
  return `${HOSTILE_LINE}\r\nForged:1\rForged:2\u2028Forged:3\u2069\u2067\u202b\u202e#${tag}`;
}

export const HOSTILE_NAME = buildHostileText('name');

/** Inserts a quoted request and a booking, with hostile text in every name and note. */
export async function insertHostileBooking(server) {
  const { context } = server;
  const name = HOSTILE_NAME;
  const { shop, admin } = await insertShop(context, {}, { name, phone: '+15125550100' });
  await server.call(admin, 'updateShopDetails', {
    name,
    businessId: HOSTILE_LINE,
    street: buildHostileText('street'),
    zip: '78704',
  });
  const [price] = await insertTirePrices(context, shop.id, [{ brand: name, model: name }]);
  // Masking hides any text of the customer's that starts as their street does.
  const street = `4500 Manchaca ${buildHostileText('street')}`;
  const addresses = { home: { street, zip: '78745' }, work: null };
  const customer = await insertUser(context, {
    name,
    addresses,
    phone: '+15125550101',
    defaultVehicleId: 'car',
  });
  await insertVehicle(context, {
    id: 'car',
    ownerId: customer.id,
    year: null,
    make: name,
    model: name,
  });

  const requestId = await sendRequest(server, customer, {
    summary: buildHostileText('summary'),
    transcript: buildHostileText('spoken'),
  });
  await sendQuote(server, admin, requestId, { note: buildHostileText('quote') });
  const job = await bookJob(
    server,
    { shop, customer, price },
    { accessNotes: buildHostileText('access'), notBefore: context.getNow() + DAY_MS },
  );
  for (const sender of [customer, admin])
    await sendMessage(server, sender, job.threadId, buildHostileText('message'));
  await server.call(admin, 'offerExtraWork', {
    jobId: job.id,
    quoteId: randomUUID(),
    title: buildHostileText('extra'),
    description: buildHostileText('detail'),
    priceCents: 1000,
    durationMin: 15,
    guaranteeMonths: 0,
    photoIds: [],
  });
  return { shop, admin, customer, price, requestId, job };
}

/** Completes that booking for cash, refunds a part of it, and reviews it. */
export async function completeHostileBooking(server, { admin, customer, job: { id: jobId } }) {
  await foldChanges(server, admin, jobId, [
    buildNoteChange(buildHostileText('note')),
    buildAnswerChange('signerName', buildHostileText('signer')),
    ...['en_route', 'in_progress', 'completed'].map(buildStatusChange),
    { kind: 'cash' },
  ]);
  await server.call(admin, 'refundPayment', {
    jobId,
    key: 'key',
    amountCents: 100,
    reason: buildHostileText('refund'),
  });
  await server.call(customer, 'submitReview', {
    jobId,
    rating: 5,
    text: buildHostileText('review'),
  });
  await server.call(admin, 'replyToReview', { jobId, text: buildHostileText('reply') });
}

/** Books a service page of that booking's shop, far enough ahead for either side to cancel. */
export async function bookHostileService(server, { shop, customer }) {
  const { db, getNow } = server.context;
  await db.doc(`${getServicePagesPath(shop.id)}/page`).set({
    id: 'page',
    shopId: shop.id,
    title: buildHostileText('service'),
    category: 'oil_maintenance',
    included: [buildHostileText('included')],
    durationMin: 30,
    guaranteeMonths: 0,
    priceCents: 8900,
  });
  const item = { kind: 'service', servicePageId: 'page' };
  return bookJob(server, { shop, customer }, { item, notBefore: getNow() + DAY_MS });
}

/** Has the shop cancel a new booking of that service. Returns the job. */
export async function cancelHostileService(server, booking) {
  const job = await bookHostileService(server, booking);
  const { admin } = booking;
  await server.call(admin, 'cancelShopBooking', {
    jobId: job.id,
    reason: buildHostileText('cancel'),
  });
  // The job is closed, so this reason becomes a conflict note.
  await foldChanges(server, admin, job.id, [
    { kind: 'couldNotComplete', reason: buildHostileText('failure') },
  ]);
  return job;
}

/** Sends a request that a rule of that booking's shop quotes for. Returns its ID. */
export async function requestHostileRuleQuote(server, { shop, customer }) {
  await insertRule(server.context, shop.id, { note: buildHostileText('rule') });
  return sendRequest(server, customer);
}
