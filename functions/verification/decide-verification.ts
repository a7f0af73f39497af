import { SHOPS_PATH } from '@/domain/shops/shop';
import type { ServerContext } from '../core/context';
import { findDocument, getReference } from '../core/database';
import { queueNotice } from '../notices/send-notice';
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
  await db.runTransaction(async (transaction) => {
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
  });
  await queueNotice(context, {
    kind: 'verification_decided',
    shopId,
    isApproved,
    key: `${submissionId}-${isApproved}`,
  });
}
