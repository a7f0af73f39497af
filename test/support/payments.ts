import { buildTestCard } from '@/dev/payments/test-cards';
import {
  insertCustomer,
  insertFitter,
  insertJob,
  insertShop,
} from '@/dev/sample-data/insert-records';
import { settleJobPayment } from '@/functions/payments/settle-job-payment';

/** Inserts a shop with an admin and a fitter, and a customer. */
export async function insertParties({ context }, shopFields = {}) {
  const [{ shop, admin }, { customer }] = await Promise.all([
    insertShop(context, shopFields),
    insertCustomer(context),
  ]);
  return { shop, admin, customer, fitter: await insertFitter(context, shop.id) };
}

/** Inserts a $215 job and holds a test card for it. */
export async function insertHeldJob(server, parties, cardName = 'approved') {
  const job = await insertJob(server.context, parties, { paymentMode: 'in_app' });
  await server.call(parties.customer, 'payByCard', {
    jobId: job.id,
    card: buildTestCard(cardName),
  });
  return job;
}

/** Writes `changes` as a fold of job edits would, then settles. Returns the job afterwards. */
export async function settleJob(server, { id }, changes) {
  await server.context.db.doc(`jobs/${id}`).update({ ...changes, needsSettlement: true });
  await settleJobPayment(server.context, id);
  return server.readDocument(`jobs/${id}`);
}

export function settleCompletedJob(server, job, changes = {}) {
  const statusHistory = [{ status: 'completed', at: server.context.getNow() }];
  return settleJob(server, job, { status: 'completed', statusHistory, ...changes });
}
