import type { CollectionPath } from '../common/collections';
import type { Instant } from '../common/time';

/** A shop's latest submission of business documents. A shop that has none is not verified. */
export interface Verification {
  shopId: string;
  /** A decision names it, so that it never applies to photos that the operator has not seen. */
  submissionId: string;
  status: 'pending' | 'approved' | 'refused';
  /** The operator's words; empty unless refused. */
  refusalReason: string;
  photoUrls: string[];
  submittedAt: Instant;
}

export const VERIFICATION_DOCUMENT_ID = 'verification';

export function getVerificationPath(shopId: string): CollectionPath<Verification> {
  return `shops/${shopId}/office`;
}

/** The parent of the submitted photos. */
export function getVerificationDocumentPath(shopId: string): string {
  return `${getVerificationPath(shopId)}/${VERIFICATION_DOCUMENT_ID}`;
}
