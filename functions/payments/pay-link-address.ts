import type { DocumentReference } from 'firebase-admin/firestore';
import { PAY_LINKS_PATH, type PayLink } from '@/domain/payments/pay-link';
import type { ServerContext } from '../core/context';
import { getReference } from '../core/database';
import { hashWithSecret } from '../core/hash';

export function getPayLinkUrl({ publicUrl }: ServerContext, token: string): string {
  return `${publicUrl}/pay/${token}`;
}

/** Only a hash of `token` is stored, so a copy of the database opens no link. */
export function getPayLinkReference(
  context: ServerContext,
  token: string,
): DocumentReference<PayLink> {
  return getReference(context.db, PAY_LINKS_PATH, hashWithSecret(context, `payLinkId:${token}`));
}
