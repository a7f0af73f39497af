import type { ExtraQuote } from '@/domain/extra-work/extra-quote';
import type { Job } from '@/domain/jobs/job';
import type { ServerContext } from '../core/context';
import { sendNotice } from '../notices/send-notice';

export function sendAnswerNotice(
  context: ServerContext,
  { job, quote, isAccepted }: { job: Job; quote: ExtraQuote; isAccepted: boolean },
): Promise<void> {
  const { id: key, priceCents: amountCents } = quote;
  return sendNotice(context, { kind: 'extra_work_answered', job, key, amountCents, isAccepted });
}
