import { DomainError } from '@/domain/common/domain-error';
import { getPaymentStatus } from '@/domain/payments/balance';
import { getLedgerTerms } from '@/domain/payments/ledger';
import type { MemberContext } from '../core/context';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { requireShopJob } from '../jobs/job-access';
import { refreshLedger } from './engine/reconcile';
import { startTapAttempt } from './engine/start-attempt';
import { getPaymentServices } from './payment-services';

export async function startTapPayment(
  context: MemberContext,
  { jobId }: HandlerInput<'startTapPayment'>,
): Promise<HandlerOutput<'startTapPayment'>> {
  const terms = getLedgerTerms(await requireShopJob(context, jobId));
  return { readerToken: await startTapAttempt(getPaymentServices(context), terms, context.uid) };
}

/** Takes the outcome from the processor, never from the phone. Throws unless the job is covered. */
export async function confirmTapPayment(
  context: MemberContext,
  { jobId }: HandlerInput<'confirmTapPayment'>,
): Promise<HandlerOutput<'confirmTapPayment'>> {
  await requireShopJob(context, jobId);
  const ledger = await refreshLedger(getPaymentServices(context), jobId);
  if (getPaymentStatus(ledger) !== 'unpaid') return {};
  const isDeclined =
    ledger.attempts.findLast(({ method }) => method === 'tap')?.state === 'declined';
  throw new DomainError(`payments.errors.${(isDeclined && ledger.problem) || 'unconfirmed'}`);
}
