import { beforeAll, describe, expect, test } from 'vitest';
import { getChargedCents } from '@/dev/payments/processor-payment';
import { sumCents } from '@/domain/payments/balance';
import { createPaymentSystem } from './payment-system';
import { simulateHistory } from './simulate-history';

const HISTORY_COUNT = 1000;
const MIN_SCENARIO_COUNT = 10;
const histories = [];

beforeAll(async () => {
  for (let seed = 1; seed <= HISTORY_COUNT; seed++) histories.push(await simulateHistory(seed));
}, 120_000);

/** Pass a failing seed to simulateHistory to replay it. */
function findSeeds(predicate) {
  return histories.filter(predicate).map(({ seed }) => seed);
}

function countPayments({ processorPayments }, state) {
  return processorPayments.filter((payment) => payment.state === state).length;
}

function getCardCents({ processorPayments }) {
  return processorPayments.reduce((total, payment) => total + getChargedCents(payment), 0);
}

function listEntries({ ledger }, predicate) {
  return ledger?.entries.filter(predicate) ?? [];
}

/** What left the customer's hands: the processor's charges, plus cash less cash handed back. */
function getCustomerPaidCents(history) {
  const cashCents = history.job?.cashReport ? history.job.agreedPriceCents : 0;
  const cashRefunds = listEntries(
    history,
    (entry) => entry.method === 'cash' && entry.amountCents < 0,
  );
  return getCardCents(history) + cashCents + sumCents(cashRefunds);
}

function isOwed({ job }) {
  return ['unpaid', 'authorized'].includes(job?.paymentStatus) && job.status !== 'cancelled';
}

describe('after 1,000 payment histories with injected faults', () => {
  test("the processor's payments equal the ledger to the cent", () => {
    const hasLedgerMismatch = (history) =>
      getCardCents(history) !== sumCents(listEntries(history, ({ method }) => method !== 'cash'));
    expect(findSeeds(hasLedgerMismatch)).toEqual([]);
  });

  test('no job had two card charges, even briefly', () => {
    expect(findSeeds((history) => countPayments(history, 'captured') > 1)).toEqual([]);
  });

  test('a paid job cost exactly its price less refunds, and any other job cost nothing', () => {
    const getExpectedCents = ({ job }) =>
      job?.paymentStatus === 'paid' ? job.agreedPriceCents - job.refundedCents : 0;
    expect(
      findSeeds((history) => getCustomerPaidCents(history) !== getExpectedCents(history)),
    ).toEqual([]);
  });

  test('money went back only for a cancellation or at the request of an admin', () => {
    const hasUnrequestedRefund = (history) =>
      history.job?.refundedCents > 0 &&
      history.job.status !== 'cancelled' &&
      listEntries(history, ({ note }) => note).length === 0;
    expect(findSeeds(hasUnrequestedRefund)).toEqual([]);
  });

  test('no job read paid, at any commit, before money was taken', () => {
    expect(findSeeds(({ wasFalselyPaid }) => wasFalselyPaid)).toEqual([]);
  });

  test('an authorized job has one hold, and any other job has none', () => {
    const getExpectedCount = ({ job }) => (job?.paymentStatus === 'authorized' ? 1 : 0);
    expect(
      findSeeds((history) => countPayments(history, 'held') !== getExpectedCount(history)),
    ).toEqual([]);
  });

  test('no hold or card charge outlives a cancelled job or a failed booking', () => {
    const hasUnreleasedFunds = (history) =>
      (!history.job || history.job.status === 'cancelled') &&
      (countPayments(history, 'held') > 0 || getCardCents(history) > 0);
    expect(findSeeds(hasUnreleasedFunds)).toEqual([]);
  });

  test('no completed job is left with an uncaptured hold', () => {
    expect(
      findSeeds(({ job }) => job?.status === 'completed' && job.paymentStatus === 'authorized'),
    ).toEqual([]);
  });

  test('no card is kept once nothing is owed', () => {
    const hasUnneededCard = (history) =>
      !isOwed(history) && history.processorPayments.some((item) => item.isCardKept);
    expect(findSeeds(hasUnneededCard)).toEqual([]);
  });

  test('the sweep has nothing left to do once nothing is owed', () => {
    expect(findSeeds((history) => !isOwed(history) && history.ledger?.reconcileAt)).toEqual([]);
  });

  test("a completed job's receipt covers every entry", () => {
    const isStale = ({ job, ledger, receiptEntryCount }) =>
      job?.status === 'completed' && receiptEntryCount !== ledger.entries.length;
    expect(findSeeds(isStale)).toEqual([]);
  });

  test('nothing threw except injected faults and refusals', () => {
    expect(histories.flatMap(({ unexpectedErrors }) => unexpectedErrors)).toEqual([]);
  });
});

describe('the histories cover', () => {
  test('a fault before and after every gateway call', () => {
    const expectedFaults = Object.keys(createPaymentSystem().services.gateway).flatMap((name) => [
      `before ${name}`,
      `after ${name}`,
    ]);
    const faults = new Set(histories.flatMap((history) => [...history.faults]));
    expect(expectedFaults.filter((label) => !faults.has(label))).toEqual([]);
  });

  test.each([
    ['a link and a tap held at the same moment', ({ hadRace }) => hadRace],
    [
      'a hold whose booking failed',
      ({ job, processorPayments }) => !job && processorPayments.some((item) => item.holdExpiresAt),
    ],
    [
      'a renewal',
      ({ ledger }) => ledger?.attempts.some((item) => /^renewal/.test(item.requestKey)),
    ],
    [
      'cash beside a card charge',
      (history) => history.job?.cashReport && countPayments(history, 'captured'),
    ],
    [
      'a cancellation after a charge',
      (history) => history.job?.status === 'cancelled' && countPayments(history, 'captured'),
    ],
    ['a partial refund', ({ job }) => job?.paymentStatus === 'paid' && job.refundedCents > 0],
  ])('%s', (_name, predicate) => {
    expect(findSeeds(predicate).length).toBeGreaterThanOrEqual(MIN_SCENARIO_COUNT);
  });
});
