import type { ServerContext } from '../core/context';
import { logFailure } from '../core/log';
import { refreshLedger } from './engine/reconcile';
import { getPaymentServices } from './payment-services';

/**
 * Brings a job's money in line with its state: capture, release, cash, refund and receipt. It is
 * safe to repeat and never throws: the sweep retries whatever is left.
 */
export async function settleJobPayment(context: ServerContext, jobId: string): Promise<void> {
  try {
    await refreshLedger(getPaymentServices(context), jobId);
  } catch (error) {
    logFailure('Payment settlement', error);
  }
}
