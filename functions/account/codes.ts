import { randomInt } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { Contact } from '@/domain/account/contact';
import { addCode, checkCode, CODE_LENGTH, type IssuedCode } from '@/domain/account/sign-in-code';
import type { CollectionPath } from '@/domain/common/collections';
import { DomainError } from '@/domain/common/domain-error';
import { HOUR_MS } from '@/domain/common/time';
import type { ServerContext } from '../core/context';
import { findDocument, getReference } from '../core/database';
import { hashWithSecret } from '../core/hash';

interface StoredCodes {
  codes: IssuedCode[];
  /** Read by Firestore's TTL policy. */
  deleteAt: Date;
}

const SIGN_IN_CODES_PATH: CollectionPath<StoredCodes> = 'signInCodes';

function getCodesReference(
  context: ServerContext,
  contact: Contact,
): DocumentReference<StoredCodes> {
  return getReference(context.db, SIGN_IN_CODES_PATH, hashWithSecret(context, contact.address));
}

function hashCode(context: ServerContext, contact: Contact, code: string): string {
  return hashWithSecret(context, `${contact.address}:${code}`);
}

export async function issueCode(context: ServerContext, contact: Contact): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const reference = getCodesReference(context, contact);
  const now = context.getNow();
  await context.db.runTransaction(async (transaction) => {
    const stored = await findDocument(reference, transaction);
    const codes = addCode(stored?.codes ?? [], hashCode(context, contact, code), now);
    transaction.set(reference, { codes, deleteAt: new Date(now + HOUR_MS) });
  });
  return code;
}

export async function consumeCode(
  context: ServerContext,
  contact: Contact,
  code: string,
): Promise<void> {
  const reference = getCodesReference(context, contact);
  // The error is thrown after the commit, since a throw inside would roll back the attempt count.
  const errorCode = await context.db.runTransaction(async (transaction) => {
    const stored = await findDocument(reference, transaction);
    const check = checkCode(
      stored?.codes ?? [],
      hashCode(context, contact, code),
      context.getNow(),
    );
    if (stored) transaction.update(reference, { codes: check.remainingCodes });
    return check.errorCode;
  });
  if (errorCode) throw new DomainError(errorCode);
}
