import { requestRefund } from '@/domain/payments/refunds';
import type { MemberContext } from '../core/context';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { deriveId } from '../core/hash';
import { requireShopJob } from '../jobs/job-access';
import { reconcileLedger } from './engine/reconcile';
import { getPaymentServices } from './payment-services';

/** Resolves once the refund is recorded. If the processor is down, the sweep sends it later. */
export async function refundPayment(
  context: MemberContext,
  { jobId, key, amountCents, reason }: HandlerInput<'refundPayment'>,
): Promise<HandlerOutput<'refundPayment'>> {
  await requireShopJob(context, jobId);
  // A processor's idempotency keys are global, so the app's key is scoped to the job.
  const id = deriveId(context, 'refund', jobId, key);
  await reconcileLedger(getPaymentServices(context), jobId, (ledger, now) =>
    requestRefund(ledger, { id, amountCents, note: reason }, now),
  );
  return {};
}
