import { formatAmountInput } from '../common/amount';
import { escapeCsvText, formatCsv } from '../common/csv';
import type { TakingsEntry } from './takings';

// Fixed in every language, so that a bookkeeper's import mapping keeps working.
const HEADERS = ['Date', 'Job', 'Type', 'Method', 'Amount', 'Fitter', 'Car', 'Note'];

/** One row for each payment and refund, oldest first. A refund's amount is negative. */
export function exportTakingsCsv(entries: TakingsEntry[]): string {
  const rows = [...entries]
    .sort((a, b) => a.at - b.at)
    .map((entry) => [
      entry.date,
      escapeCsvText(entry.reference),
      entry.amountCents < 0 ? 'refund' : 'payment',
      entry.method,
      formatAmountInput(entry.amountCents),
      ...[entry.fitterName, entry.vehicleTitle, entry.note].map(escapeCsvText),
    ]);
  return formatCsv([HEADERS, ...rows]);
}
