import { PROFILES_PATH } from '@/domain/account/profile';
import { DomainError } from '@/domain/common/domain-error';
import type { UserContext } from '../core/context';
import { findDocument, getReference, requireDocument } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { consumeCode } from './codes';
import { getContactReference } from './contact-index';

export async function setContact(
  context: UserContext,
  { contact, code }: HandlerInput<'setContact'>,
): Promise<HandlerOutput<'setContact'>> {
  const { db, uid } = context;
  const profileReference = getReference(db, PROFILES_PATH, uid);
  const contactReference = getContactReference(db, contact.address);
  // A repeated call finds its code used up, so it must stop before the check.
  if ((await findDocument(contactReference))?.uid === uid) return {};
  await consumeCode(context, contact, code);

  await db.runTransaction(async (transaction) => {
    const profile = await requireDocument(profileReference, transaction);
    const owner = await findDocument(contactReference, transaction);
    if (owner?.uid === uid) return;
    if (owner) throw new DomainError('account.errors.contactInUse');

    const previousAddress = profile[contact.channel];
    if (previousAddress) transaction.delete(getContactReference(db, previousAddress));
    transaction.create(contactReference, { uid });
    transaction.update(profileReference, { [contact.channel]: contact.address });
  });
  return {};
}
