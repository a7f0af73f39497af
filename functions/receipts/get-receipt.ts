import type { UserContext } from '../core/context';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireCustomerOrShopJob } from '../jobs/job-access';
import { readReceiptContent } from './read-receipt';
import { renderReceiptHtml } from './render-receipt';

export async function getReceipt(
  context: UserContext,
  { jobId, language }: HandlerInput<'getReceipt'>,
): Promise<HandlerOutput<'getReceipt'>> {
  const job = await requireCustomerOrShopJob(context, jobId);
  const content = await readReceiptContent(context, job, language);
  return { content, html: renderReceiptHtml(content, language) };
}
