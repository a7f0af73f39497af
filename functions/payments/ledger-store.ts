import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import type { NoticeEvent } from '@/domain/notices/notice-event';
import { getJobPaymentFields } from '@/domain/payments/balance';
import { LEDGERS_PATH, type Ledger } from '@/domain/payments/ledger';
import { listPaymentNotices } from '@/domain/payments/payment-notices';
import type { ServerContext } from '../core/context';
import { findDocument, findDocuments, getReference } from '../core/database';
import { sendNotice } from '../notices/send-notice';
import { recordTakings } from '../takings/record-takings';
import type { LedgerUpdate } from './engine/services';

async function writeLedger(
  { db, getNow }: ServerContext,
  transaction: Transaction,
  jobId: string,
  update: LedgerUpdate,
): Promise<{ ledger: Ledger; notices: NoticeEvent[] }> {
  const ledgerReference = getReference(db, LEDGERS_PATH, jobId);
  const jobReference = getReference(db, JOBS_PATH, jobId);
  const references = [ledgerReference, jobReference];
  const [previous, job] = (await findDocuments<Ledger | Job>(references, transaction)) as [
    Ledger | null,
    Job | null,
  ];
  const ledger = update(previous, job);
  if (!isDeepStrictEqual(ledger, previous)) transaction.set(ledgerReference, ledger);
  if (!job) return { ledger, notices: [] };

  const paymentFields = getJobPaymentFields(ledger);
  const updatedJob = { ...job, ...paymentFields };
  if (!isDeepStrictEqual(updatedJob, job)) {
    transaction.update(jobReference, { ...paymentFields, updatedAt: getNow() });
  }
  await recordTakings(db, transaction, { job, previous, ledger });
  return { ledger, notices: listPaymentNotices(job, updatedJob, ledger) };
}

/** Writes a ledger, its job's payment fields and the shop's takings in one transaction. */
export async function updateLedger(
  context: ServerContext,
  jobId: string,
  update: LedgerUpdate,
): Promise<Ledger> {
  const { ledger, notices } = await context.db.runTransaction((transaction) =>
    writeLedger(context, transaction, jobId, update),
  );
  if (notices.length > 0) await sendNotice(context, ...notices);
  return ledger;
}

export function findLedger({ db }: ServerContext, jobId: string): Promise<Ledger | null> {
  return findDocument(getReference(db, LEDGERS_PATH, jobId));
}
