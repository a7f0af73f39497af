import { getLedgerTerms } from '@/domain/payments/ledger';
import type { UserContext } from '../core/context';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireCustomerJob } from '../jobs/job-access';
import { countCardAttempt } from './card-attempt-limit';
import { coverJobWithCard } from './engine/card-holds';
import { getPaymentServices } from './payment-services';

export async function payByCard(
  context: UserContext,
  { jobId, card }: HandlerInput<'payByCard'>,
): Promise<HandlerOutput<'payByCard'>> {
  const job = await requireCustomerJob(context, jobId);
  await countCardAttempt(context);
  await coverJobWithCard(getPaymentServices(context), getLedgerTerms(job), card);
  return {};
}
