import type { Language } from '@/domain/common/languages';
import type { Job } from '@/domain/jobs/job';
import { LEDGERS_PATH } from '@/domain/payments/ledger';
import { RECEIPTS_PATH, type ReceiptContent } from '@/domain/receipts/receipt';
import type { ServerContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import { buildReceiptContent } from './receipt-content';

export async function readReceiptContent(
  { db }: ServerContext,
  job: Job,
  language: Language,
): Promise<ReceiptContent> {
  const [receipt, { entries }] = await Promise.all([
    requireDocument(getReference(db, RECEIPTS_PATH, job.id)),
    requireDocument(getReference(db, LEDGERS_PATH, job.id)),
  ]);
  return buildReceiptContent({ receipt, job, entries }, language);
}
