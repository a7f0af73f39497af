import type { Profile } from '@/domain/account/profile';
import { JOBS_PATH } from '@/domain/jobs/job';
import type { ServerContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import { readReceiptContent } from './read-receipt';
import { renderReceiptHtml, renderReceiptText } from './render-receipt';

export async function mailReceipt(
  context: ServerContext,
  { email, locale }: Profile,
  jobId: string,
): Promise<void> {
  if (!email) return;
  const job = await requireDocument(getReference(context.db, JOBS_PATH, jobId));
  const content = await readReceiptContent(context, job, locale);
  await context.mail.sendMail({
    to: email,
    subject: `${content.title} · ${content.businessName}`,
    text: renderReceiptText(content, locale),
    html: renderReceiptHtml(content, locale),
  });
}
