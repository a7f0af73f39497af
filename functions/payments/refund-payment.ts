import { requestRefund } from '@/domain/payments/refunds';
import type { MemberContext } from '../core/context';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { hashWithSecret } from '../core/hash';
import { reconcileLedger } from './engine/reconcile';
import { requireShopJob } from './job-access';
import { getPaymentServices } from './payment-services';

/** Resolves once the refund is recorded. If the processor is down, the sweep sends it later. */
export async function refundPayment(
  context: MemberContext,
  { jobId, key, amountCents, reason }: HandlerInput<'refundPayment'>,
): Promise<HandlerOutput<'refundPayment'>> {
  await requireShopJob(context, jobId);
  // A processor's idempotency keys are global, so the app's key is scoped to the job.
  const id = hashWithSecret(context, `refund:${jobId}:${key}`).slice(0, 32);
  await reconcileLedger(getPaymentServices(context), jobId, (ledger, now) =>
    requestRefund(ledger, { id, amountCents, note: reason }, now),
  );
  return {};
}
