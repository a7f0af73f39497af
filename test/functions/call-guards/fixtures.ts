import { randomUUID } from 'node:crypto';
import { buildProfile } from '@/dev/sample-data/build-records';
import { insertFitter, insertJob, insertShop, insertUser } from '@/dev/sample-data/insert-records';
import { DAY_MS } from '@/domain/common/time';
import { insertMarket } from '../../support/book-job';
import { settleCompletedJob } from '../../support/payments';
import { createTestServer, TEST_START_TIME } from '../../support/server';

export const FREE_SLOT = TEST_START_TIME + 2 * DAY_MS;
export const WORK_TERMS = { priceCents: 5000, durationMin: 30, guaranteeMonths: 0 };

/** Inserts a shop with a job for tomorrow, and people who have no right to either. */
export async function insertScenario() {
  const server = createTestServer();
  const { context } = server;
  const [market, otherShop, otherCustomer] = await Promise.all([
    insertMarket(server),
    insertShop(context, { coverageZips: ['02134'] }),
    insertUser(context),
  ]);
  const shopId = market.shop.id;
  const fitter = await insertFitter(context, shopId);
  const slotStart = TEST_START_TIME + DAY_MS;
  const job = await insertJob(context, { ...market, fitter }, { slotStart });

  // These two still hold an admin's token. The removal is older than the hand-in period.
  const demotedAdmin = { ...fitter, role: 'admin' };
  const removedMember = buildProfile({ role: 'admin', shopId });
  await context.db
    .batch()
    .set(context.db.doc(`profiles/${removedMember.id}`), { ...removedMember, shopId: null })
    .set(context.db.doc(`shops/${shopId}/removals/${removedMember.id}`), {
      removedAt: TEST_START_TIME - 2 * DAY_MS,
    })
    .commit();

  const unauthorizedUsers = {
    otherShopAdmin: otherShop.admin,
    otherCustomer,
    demotedAdmin,
    removedMember,
  };
  return {
    server,
    ...market,
    fitter,
    ...unauthorizedUsers,
    signedOut: null,
    shopId,
    jobId: job.id,
  };
}

export async function offerExtraWork({ server, fitter, jobId }) {
  const key = { jobId, quoteId: randomUUID() };
  const offer = { ...WORK_TERMS, title: 'Valve', description: '', photoIds: [] };
  await server.call(fitter, 'offerExtraWork', { ...key, ...offer });
  return key;
}

export function completeWithCash({ server, fitter, jobId }) {
  const cashReport = { fitterId: fitter.id, at: TEST_START_TIME };
  return settleCompletedJob(server, { id: jobId }, { cashReport });
}

export async function requestCode({ server }) {
  const contact = 'new@example.com';
  await server.call(null, 'sendCode', { contact, language: 'en' });
  return { contact, code: await server.readLatestCode(contact) };
}

export function createInvite({ server, admin }) {
  return server.call(admin, 'createInvite', { idempotencyKey: 'key' });
}

export async function removeFitter({ server, admin, fitter, jobId }) {
  await server.call(admin, 'removeMember', { uid: fitter.id });
  return { jobId, sentAt: TEST_START_TIME };
}

export function writeDocument({ server }, path) {
  return server.context.db.doc(path).set({ id: path.split('/').at(-1) });
}
