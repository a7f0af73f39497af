import { expect, test } from 'vitest';
import { buildJob } from '@/dev/sample-data/build-records';
import { getCentsToCollect, listOtherDueJobs } from './amount-to-collect';
import { cardSchema } from './card';
import { getPaymentState, getRefundableCents } from './payment-state';

const cashReport = { fitterId: 'fitter', at: 0 };

test.each([
  ['a completed, unpaid job', { status: 'completed' }, 21_500],
  ['a job with a held card', { paymentMode: 'in_app' }, 0],
  ['a job with cash in the outbox', { cashReport }, 0],
  ['a cancelled job', { status: 'cancelled' }, 0],
  ['a refunded job', { paymentStatus: 'refunded' }, 0],
])('the amount to collect on %s', (_name, fields, expectedCents) => {
  expect(getCentsToCollect(buildJob(fields))).toBe(expectedCents);
});

test('cash does not read as paid until the server has entered it', () => {
  expect(getPaymentState(buildJob({ cashReport }))).toBe('cashWaiting');
});

test('a pending refund cannot be refunded again', () => {
  const job = buildJob({ paymentStatus: 'paid', refundedCents: 1000, pendingRefundCents: 500 });
  expect(getRefundableCents(job)).toBe(20_000);
});

test('a card number is refused in place of a token', () => {
  expect(cardSchema.safeParse({ token: '4242 4242 4242 4242', shouldKeep: false }).success).toBe(
    false,
  );
});

test("a visit's other balances are its unpaid linked jobs", () => {
  const job = buildJob();
  const unpaidExtra = buildJob({ parentJobId: job.id });
  const heldExtra = buildJob({ parentJobId: job.id, paymentMode: 'in_app' });
  const jobs = [job, unpaidExtra, heldExtra, buildJob()];
  expect(listOtherDueJobs(job, jobs)).toEqual([unpaidExtra]);
  expect(listOtherDueJobs(unpaidExtra, jobs)).toEqual([job]);
});

test('a tap that is being captured does not read as a hold until completion', () => {
  const job = buildJob({ paymentStatus: 'authorized', isBeingCharged: true });
  expect(getPaymentState(job)).toBe('charging');
});
