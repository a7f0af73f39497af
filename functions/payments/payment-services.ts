import type { ServerContext } from '../core/context';
import { logFailure } from '../core/log';
import { issueReceipt } from '../receipts/issue-receipt';
import type { PaymentServices } from './engine/services';
import { findLedger, updateLedger } from './ledger-store';

/** Connects the payment engine to Firestore. */
export function getPaymentServices(context: ServerContext): PaymentServices {
  return {
    gateway: context.gateway,
    getNow: context.getNow,
    findLedger: (jobId) => findLedger(context, jobId),
    updateLedger: (jobId, update) => updateLedger(context, jobId, update),
    issueReceipt: (ledger) => issueReceipt(context, ledger),
    logFailure,
  };
}
