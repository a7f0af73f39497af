import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Lead } from '@/domain/requests/lead';
import { getLeadReference, getQuoteReference } from './references';

/** Writes a lead's changes. A changed quote also goes to the document that the customer reads. */
export function updateLead(
  db: Firestore,
  transaction: Transaction,
  lead: Lead,
  changes: Partial<Pick<Lead, 'status' | 'quote' | 'jobId'>>,
): void {
  transaction.update(getLeadReference(db, lead.id, lead.shopId), changes);
  if (changes.quote && changes.quote !== lead.quote) {
    transaction.set(getQuoteReference(db, lead.id, lead.shopId), changes.quote);
  }
}
