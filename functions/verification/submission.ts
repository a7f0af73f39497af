import { randomUUID } from 'node:crypto';
import { DomainError } from '@/domain/common/domain-error';
import type { MemberContext } from '../core/context';
import { findDocument } from '../core/database';
import type { HandlerOutput } from '../core/handlers';
import {
  deleteVerification,
  getVerificationReference,
  listVerificationPhotoPaths,
} from './verification-store';

export async function submitVerification({
  db,
  shopId,
  getNow,
}: MemberContext): Promise<HandlerOutput<'submitVerification'>> {
  const reference = getVerificationReference(db, shopId);
  await db.runTransaction(async (transaction) => {
    if (await findDocument(reference, transaction)) return;
    const photoUrls = await listVerificationPhotoPaths(db, transaction, shopId);
    if (photoUrls.length === 0) throw new DomainError('office.errors.papersMissing');
    transaction.set(reference, {
      shopId,
      submissionId: randomUUID(),
      status: 'pending',
      refusalReason: '',
      photoUrls,
      submittedAt: getNow(),
    });
  });
  return {};
}

export async function withdrawVerification({
  db,
  shopId,
}: MemberContext): Promise<HandlerOutput<'withdrawVerification'>> {
  await db.runTransaction(async (transaction) => {
    const current = await findDocument(getVerificationReference(db, shopId), transaction);
    if (current?.status === 'approved') throw new DomainError('office.errors.alreadyVerified');
    deleteVerification(db, transaction, shopId);
  });
  return {};
}
