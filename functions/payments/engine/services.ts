import { DomainError } from '@/domain/common/domain-error';
import type { Instant } from '@/domain/common/time';
import type { Job } from '@/domain/jobs/job';
import type { Ledger } from '@/domain/payments/ledger';
import type { PaymentGateway } from '../gateway';

export type LedgerUpdate = (stored: Ledger | null, job: Job | null) => Ledger;

/** All that the payment engine touches. It has no Firestore import, so it also runs in memory. */
export interface PaymentServices {
  gateway: PaymentGateway | null;
  getNow: () => Instant;
  findLedger: (jobId: string) => Promise<Ledger | null>;
  /** Reads the ledger and its job, then writes the result and the job's payment fields, atomically. */
  updateLedger: (jobId: string, update: LedgerUpdate) => Promise<Ledger>;
  issueReceipt: (ledger: Ledger) => Promise<void>;
  logFailure: (operation: string, error: unknown) => void;
}

/** Runs one gateway request, and reports an unknown outcome in words that a user can act on. */
export async function callGateway<T>(
  { gateway, logFailure }: PaymentServices,
  sendRequest: (gateway: PaymentGateway) => Promise<T>,
): Promise<T> {
  if (!gateway) throw new DomainError('payments.errors.noGateway');
  try {
    return await sendRequest(gateway);
  } catch (error) {
    logFailure('Payment gateway request', error);
    throw new DomainError('payments.errors.unconfirmed');
  }
}
