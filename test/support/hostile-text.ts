import { randomUUID } from 'node:crypto';
import {
  insertShop,
  insertTirePrices,
  insertUser,
  insertVehicle,
} from '@/dev/sample-data/insert-records';
import { bookJob } from './book-job';
import { sendMessage } from './chat';
import { foldChanges } from './edit-batches';
import { buildAnswerChange, buildNoteChange, buildStatusChange } from './job-edits';
import { sendQuote, sendRequest } from './requests';

/** A formula, markup, and i18next's placeholder and nesting syntax. */
export const HOSTILE_LINE = '=1+1,"<img src=x>{{url}}$t(common.save)';
/** Adds a forged line after each kind of line break, and direction controls that are never closed. */
export const HOSTILE_TEXT = `${HOSTILE_LINE}\r\nForged:1\rForged:2\u2028Forged:3\u2069\u202eend`;

/** Inserts a quoted request and a booking, with `HOSTILE_TEXT` in every name and note. */
export async function insertHostileBooking(server) {
  const { context } = server;
  const name = HOSTILE_TEXT;
  const { shop, admin } = await insertShop(context, {}, { name, phone: '+15125550100' });
  await server.call(admin, 'updateShopDetails', {
    name,
    businessId: HOSTILE_LINE,
    street: HOSTILE_TEXT,
    zip: '78704',
  });
  const [price] = await insertTirePrices(context, shop.id, [{ brand: name, model: name }]);
  const addresses = { home: { street: HOSTILE_TEXT, zip: '78745' }, work: null };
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
    summary: HOSTILE_TEXT,
    transcript: HOSTILE_TEXT,
  });
  await sendQuote(server, admin, requestId, { note: HOSTILE_TEXT });
  const job = await bookJob(server, { shop, customer, price }, { accessNotes: HOSTILE_TEXT });
  for (const sender of [customer, admin])
    await sendMessage(server, sender, job.threadId, HOSTILE_TEXT);
  await server.call(admin, 'offerExtraWork', {
    jobId: job.id,
    quoteId: randomUUID(),
    title: HOSTILE_TEXT,
    description: HOSTILE_TEXT,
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
    buildNoteChange(HOSTILE_TEXT),
    buildAnswerChange('signerName', HOSTILE_TEXT),
    ...['en_route', 'in_progress', 'completed'].map(buildStatusChange),
    { kind: 'cash' },
  ]);
  await server.call(admin, 'refundPayment', {
    jobId,
    key: 'key',
    amountCents: 100,
    reason: HOSTILE_TEXT,
  });
  await server.call(customer, 'submitReview', { jobId, rating: 5, text: HOSTILE_TEXT });
  await server.call(admin, 'replyToReview', { jobId, text: HOSTILE_TEXT });
}
