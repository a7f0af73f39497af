import { randomUUID } from 'node:crypto';
import { insertCustomer, insertJob, insertShop } from '@/dev/sample-data/insert-records';
import { appendMessage } from '@/domain/chat/append-message';
import { getRequestThreadId } from '@/domain/chat/thread';
import { bookJob } from './book-job';
import { sendRequest } from './requests';

const CUSTOMER_PHONE = '+15125550142';

async function insertParties({ context }) {
  const [{ shop, admin }, { customer }] = await Promise.all([
    insertShop(context),
    insertCustomer(context, { phone: CUSTOMER_PHONE }),
  ]);
  return { shop, admin, customer };
}

/** Inserts a customer, a shop and a direct booking between them. */
export async function insertJobChat(server, jobOverrides) {
  const parties = await insertParties(server);
  const job = await insertJob(server.context, parties, jobOverrides);
  return { ...parties, job, threadId: job.threadId };
}

/** Inserts a customer and a shop, and sends a request that reaches every shop inserted so far. */
export async function insertRequestChat(server) {
  const parties = await insertParties(server);
  const text = 'The brakes squeal.';
  const requestId = await sendRequest(server, parties.customer, {
    summary: text,
    transcript: text,
    installPlace: 'home',
  });
  return { ...parties, requestId, threadId: getRequestThreadId(requestId, parties.shop.id) };
}

/** Has the chat's shop quote and its customer accept. Returns the job. */
export async function bookRequest(server, { shop, admin, customer, requestId }, overrides) {
  const need = { installPlace: 'home', zip: '78745', durationMin: 60 };
  const { days } = await server.call(admin, 'listSlots', {
    ...need,
    shopId: shop.id,
    movedJobId: null,
  });
  const slotStart = days.flatMap((day) => day.slotStarts).at(-1);
  await server.call(admin, 'sendQuote', {
    requestId,
    priceCents: 24_000,
    durationMin: need.durationMin,
    guaranteeMonths: 12,
    slotStart,
    note: '',
  });
  return bookJob(
    server,
    { shop, customer },
    { item: { kind: 'quote', requestId }, slotStart, ...overrides },
  );
}

export function sendMessage(server, sender, threadId, body, messageId = randomUUID()) {
  return server.call(sender, 'sendMessage', {
    threadId,
    messageId,
    body,
    at: server.context.getNow(),
  });
}

/** Fills a chat with "Message 1" to "Message `count`", from each side in turn. */
export async function insertMessages(server, { customer, admin, threadId }, count) {
  const { db, getNow } = server.context;
  await server.call(customer, 'openThread', { threadId });
  let thread = await server.readDocument(`threads/${threadId}`);
  const batch = db.batch();
  for (let sequence = 1; sequence <= count; sequence++) {
    const senderId = sequence % 2 === 0 ? admin.id : customer.id;
    const fields = { id: randomUUID(), senderId, memberName: '', body: `Message ${sequence}` };
    const appended = appendMessage(thread, { ...fields, at: 0, sentAt: 0 }, getNow());
    thread = appended.thread;
    batch.set(db.doc(`threads/${threadId}/messages/${fields.id}`), appended.message);
  }
  await batch.set(db.doc(`threads/${threadId}`), thread).commit();
}
