import type { Auth } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';
import { createProfile, PROFILES_PATH } from '@/domain/account/profile';
import type { PublicContext } from '../core/context';
import { findDocument, getReference } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { syncClaims } from './claims';
import { consumeCode } from './codes';
import { getContactReference } from './contact-index';

function findOrCreateProfile(
  { db, getNow }: PublicContext,
  { contact, mode, language }: HandlerInput<'signIn'>,
): Promise<string> {
  const contactReference = getContactReference(db, contact.address);
  return db.runTransaction(async (transaction) => {
    const owner = await findDocument(contactReference, transaction);
    if (owner) return owner.uid;
    const uid = randomUUID();
    const profile = createProfile({
      id: uid,
      role: mode,
      locale: language,
      createdAt: getNow(),
      [contact.channel]: contact.address,
    });
    transaction.create(contactReference, { uid });
    transaction.create(getReference(db, PROFILES_PATH, uid), profile);
    return uid;
  });
}

async function ensureAuthUser(auth: Auth, uid: string): Promise<void> {
  const { notFound } = await auth.getUsers([{ uid }]);
  if (notFound.length > 0) await auth.createUser({ uid });
}

export async function signIn(
  context: PublicContext,
  input: HandlerInput<'signIn'>,
): Promise<HandlerOutput<'signIn'>> {
  await consumeCode(context, input.contact, input.code);
  const uid = await findOrCreateProfile(context, input);
  await ensureAuthUser(context.auth, uid);
  await syncClaims(context, uid);
  // Claims inside a custom token would override later role changes, so the token carries none.
  return { token: await context.auth.createCustomToken(uid) };
}
