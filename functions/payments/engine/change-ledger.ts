import { DomainError } from '@/domain/common/domain-error';
import type { Instant } from '@/domain/common/time';
import { applyJob } from '@/domain/payments/apply-job';
import { decideSettlement } from '@/domain/payments/decide-settlement';
import {
  createLedger,
  getLedgerTerms,
  type Ledger,
  type LedgerTerms,
} from '@/domain/payments/ledger';
import type { PaymentServices } from './services';

export type LedgerChange = (ledger: Ledger, now: Instant) => Ledger;

/**
 * The one way that a ledger is written: bring it up to date with its job, apply `change`, then
 * decide what follows. `initialTerms` creates the ledger of a job that does not exist yet.
 */
export function changeLedger(
  services: PaymentServices,
  jobId: string,
  change: LedgerChange = (ledger) => ledger,
  initialTerms?: LedgerTerms,
): Promise<Ledger> {
  return services.updateLedger(jobId, (stored, job) => {
    const terms = job ? getLedgerTerms(job) : initialTerms;
    const ledger = stored ?? (terms && createLedger(terms));
    if (!ledger) throw new DomainError('common.errors.notFound');
    const now = services.getNow();
    return decideSettlement(change(job ? applyJob(ledger, job) : ledger, now), now);
  });
}
