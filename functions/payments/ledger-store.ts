import { isDeepStrictEqual } from 'node:util';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import { getJobPaymentFields } from '@/domain/payments/balance';
import { LEDGERS_PATH, type Ledger } from '@/domain/payments/ledger';
import { listPaymentNotices } from '@/domain/payments/payment-notices';
import type { ServerContext } from '../core/context';
import { findDocument, findDocuments, getReference } from '../core/database';
import { runTransactionWithNotices } from '../notices/pending-notices';
import { recordTakings } from '../takings/record-takings';
import type { LedgerUpdate } from './engine/services';

/** Writes a ledger, its job's payment fields and the shop's takings in one transaction. */
export function updateLedger(
  context: ServerContext,
  jobId: string,
  update: LedgerUpdate,
): Promise<Ledger> {
  const { db, getNow } = context;
  const ledgerReference = getReference(db, LEDGERS_PATH, jobId);
  const jobReference = getReference(db, JOBS_PATH, jobId);
  const references = [ledgerReference, jobReference];
  return runTransactionWithNotices(context, async (transaction, addNotice) => {
    const documents = await findDocuments<Ledger | Job>(references, transaction);
    const [previous, job] = documents as [Ledger | null, Job | null];
    const ledger = update(previous, job);
    if (!isDeepStrictEqual(ledger, previous)) transaction.set(ledgerReference, ledger);
    if (!job) return ledger;

    const paymentFields = getJobPaymentFields(ledger);
    const updatedJob = { ...job, ...paymentFields };
    if (!isDeepStrictEqual(updatedJob, job)) {
      transaction.update(jobReference, { ...paymentFields, updatedAt: getNow() });
    }
    await recordTakings(db, transaction, { job, previous, ledger });
    for (const event of listPaymentNotices(job, updatedJob, ledger)) addNotice(event);
    return ledger;
  });
}

export function findLedger({ db }: ServerContext, jobId: string): Promise<Ledger | null> {
  return findDocument(getReference(db, LEDGERS_PATH, jobId));
}
