import { SHOPS_PATH } from '@/domain/shops/shop';
import type { ServerContext } from '../core/context';
import { findDocument, getReference } from '../core/database';
import { createPendingNotices } from '../notices/pending-notices';
import { storeNotices } from '../notices/store-notices';
import { getVerificationReference } from './verification-store';

interface Decision {
  shopId: string;
  submissionId: string;
  /** Null approves. */
  refusalReason: string | null;
}

/** Records the operator's decision. No call leads here: only the operator's script does. */
export async function decideVerification(
  context: Pick<ServerContext, 'db' | 'getNow'>,
  { shopId, submissionId, refusalReason }: Decision,
): Promise<void> {
  const { db } = context;
  const isApproved = refusalReason === null;
  const reference = getVerificationReference(db, shopId);
  const pendingNotices = await db.runTransaction(async (transaction) => {
    const verification = await findDocument(reference, transaction);
    if (verification?.submissionId !== submissionId) {
      throw new Error(
        `submissionId "${submissionId}" is not the current submission of shop "${shopId}".`,
      );
    }
    transaction.update(reference, {
      status: isApproved ? 'approved' : 'refused',
      refusalReason: refusalReason ?? '',
    });
    transaction.update(getReference(db, SHOPS_PATH, shopId), { verified: isApproved });
    const key = `${submissionId}-${isApproved}`;
    return createPendingNotices(context, transaction, [
      { kind: 'verification_decided', shopId, isApproved, key },
    ]);
  });
  // The script has no mail or SMS sender, so the next sweep sends the deliveries.
  await storeNotices(context, pendingNotices);
}
