import type { CollectionPath } from '../common/collections';
import type { Instant } from '../common/time';

/** What is fixed when a receipt is issued. The customer's details are read from the job each time. */
export interface Receipt {
  /** The job's ID. */
  id: string;
  number: number;
  issuedAt: Instant;
  business: { name: string; address: string; businessId: string };
  /** How many ledger entries the last mailed copy showed. */
  entryCount: number;
}

export interface ReceiptSection {
  title: string;
  rows: { label: string; value: string }[];
}

/** A receipt in one language, as plain text. The screen, the mail and the PDF all show this. */
export interface ReceiptContent {
  title: string;
  businessName: string;
  sections: ReceiptSection[];
  total: { label: string; amountCents: number };
}

export const RECEIPTS_PATH: CollectionPath<Receipt> = 'receipts';
export const RECEIPT_COUNTER_ID = 'receiptCounter';

export function getReceiptCounterPath(shopId: string): CollectionPath<{ lastNumber: number }> {
  return `shops/${shopId}/office`;
}

export function formatReceiptNumber(receiptNumber: number): string {
  return String(receiptNumber).padStart(5, '0');
}
