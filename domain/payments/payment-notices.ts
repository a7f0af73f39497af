import type { Job } from '../jobs/job';
import type { NoticeEvent } from '../notices/notice-event';
import type { Ledger } from './ledger';

/** Lists what to tell people after a ledger write changed `previousJob` to `job`. */
export function listPaymentNotices(previousJob: Job, job: Job, ledger: Ledger): NoticeEvent[] {
  const notices: NoticeEvent[] = [];
  if (job.paymentProblem && !previousJob.paymentProblem) {
    notices.push({ kind: 'payment_declined', job, key: String(ledger.attempts.length) });
  }
  const amountCents = job.refundedCents - previousJob.refundedCents;
  if (amountCents > 0) {
    notices.push({ kind: 'refund', job, key: String(ledger.entries.length), amountCents });
  }
  return notices;
}
