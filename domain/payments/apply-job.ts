import type { Job } from '../jobs/job';
import { getLedgerTerms, type Ledger, type LedgerEntry } from './ledger';

const CASH_PAYMENT_ID = 'cash';

function listNewCashEntries(ledger: Ledger, { cashReport, agreedPriceCents }: Job): LedgerEntry[] {
  const isEntered = ledger.entries.some(({ id }) => id === CASH_PAYMENT_ID);
  if (!cashReport || isEntered || agreedPriceCents === 0) return [];
  return [
    {
      id: CASH_PAYMENT_ID,
      paymentId: CASH_PAYMENT_ID,
      method: 'cash',
      amountCents: agreedPriceCents,
      cardLabel: '',
      collectorId: cashReport.fitterId,
      note: '',
      at: cashReport.at,
    },
  ];
}

/** Copies what the job says into the ledger: its price, its state and any cash taken. */
export function applyJob(ledger: Ledger, job: Job): Ledger {
  const { status } = job;
  return {
    ...ledger,
    ...getLedgerTerms(job),
    jobState: status === 'completed' || status === 'cancelled' ? status : 'active',
    entries: [...ledger.entries, ...listNewCashEntries(ledger, job)],
  };
}
