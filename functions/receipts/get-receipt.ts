import { LEDGERS_PATH } from '@/domain/payments/ledger';
import { RECEIPTS_PATH } from '@/domain/receipts/receipt';
import type { UserContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireCustomerOrShopJob } from '../jobs/job-access';
import { buildReceiptContent } from './receipt-content';
import { renderReceiptHtml } from './render-receipt';

export async function getReceipt(
  context: UserContext,
  { jobId, language }: HandlerInput<'getReceipt'>,
): Promise<HandlerOutput<'getReceipt'>> {
  const [job, receipt, { entries }] = await Promise.all([
    requireCustomerOrShopJob(context, jobId),
    requireDocument(getReference(context.db, RECEIPTS_PATH, jobId)),
    requireDocument(getReference(context.db, LEDGERS_PATH, jobId)),
  ]);
  const content = buildReceiptContent({ receipt, job, entries }, language);
  return { content, html: renderReceiptHtml(content, language) };
}
