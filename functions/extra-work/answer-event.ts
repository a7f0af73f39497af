import type { ExtraQuote } from '@/domain/extra-work/extra-quote';
import type { Job } from '@/domain/jobs/job';
import type { NoticeEvent } from '@/domain/notices/notice-event';

export function createAnswerEvent(
  job: Job,
  quote: ExtraQuote,
  answer: 'accepted' | 'declined',
): NoticeEvent {
  const { id: key, priceCents: amountCents } = quote;
  return { kind: 'extra_work_answered', job, key, amountCents, isAccepted: answer === 'accepted' };
}
