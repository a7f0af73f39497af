import { buildJob } from '@/dev/sample-data/build-records';
import { getJobPaymentFields } from '@/domain/payments/balance';
import { refreshLedger } from '@/functions/payments/engine/reconcile';
import { createMemoryProcessor } from '../../support/memory-processor';

const START_TIME = Date.UTC(2027, 1, 1, 15);

/** One job's database records and the stand-in processor, in memory, under the real engine. */
export function createPaymentSystem({ amountCents = 21_500, onCommit = () => {} } = {}) {
  const clock = { now: START_TIME };
  const processor = createMemoryProcessor(clock);
  const terms = { id: 'job', shopId: 'shop', customerId: 'customer', amountCents };
  const records = { job: null, ledger: null, receiptEntryCount: 0 };

  const services = {
    gateway: processor.gateway,
    getNow: () => clock.now,
    findLedger: async () => records.ledger,
    updateLedger: async (_jobId, update) => {
      records.ledger = update(records.ledger, records.job);
      records.job &&= { ...records.job, ...getJobPaymentFields(records.ledger) };
      onCommit();
      return records.ledger;
    },
    issueReceipt: async ({ entries }) => {
      records.receiptEntryCount = Math.max(records.receiptEntryCount, entries.length);
    },
    logFailure: () => {},
  };

  return {
    clock,
    processor,
    terms,
    records,
    services,
    listPayments: (state) =>
      [...processor.paymentsById.values()].filter((item) => item.state === state),
    createJob: (paymentMode) => {
      records.job ??= buildJob({ id: terms.id, paymentMode, agreedPriceCents: amountCents });
    },
    changeJob: (changes) => {
      records.job = { ...records.job, ...changes, needsSettlement: true };
    },
    /** Acts only if one of the sweep's two queries would find the job. */
    runSweep: async (sweepServices = services) => {
      const isDue = (records.ledger?.reconcileAt ?? Infinity) <= clock.now;
      if (isDue || records.job?.needsSettlement) await refreshLedger(sweepServices, terms.id);
    },
  };
}
