import type { DocumentReference } from 'firebase-admin/firestore';
import { DomainError } from '@/domain/common/domain-error';
import {
  encodeInviteCode,
  INVITE_LIFETIME_MS,
  INVITES_PATH,
  MAX_OPEN_INVITES,
  type Invite,
} from '@/domain/members/invite';
import { queryOpenInvites } from '@/domain/members/queries';
import type { MemberContext, ServerContext } from '../core/context';
import { findDocument, getReference, runQuery } from '../core/database';
import type { HandlerInput, HandlerOutput } from '../core/handlers';
import { hashWithSecret } from '../core/hash';

export function getInviteReference(
  context: ServerContext,
  code: string,
): DocumentReference<Invite> {
  return getReference(context.db, INVITES_PATH, hashWithSecret(context, `invite:${code}`));
}

export async function createInvite(
  context: MemberContext,
  { idempotencyKey }: HandlerInput<'createInvite'>,
): Promise<HandlerOutput<'createInvite'>> {
  const { db, shopId, uid } = context;
  const now = context.getNow();
  // Derived from the caller's key, so that a retry gets the same code although it is never stored.
  const digest = hashWithSecret(context, `inviteCode:${shopId}:${uid}:${idempotencyKey}`);
  const code = encodeInviteCode(Buffer.from(digest, 'hex'));
  const reference = getInviteReference(context, code);

  return db.runTransaction(async (transaction) => {
    const existing = await findDocument(reference, transaction);
    if (existing?.shopId === shopId) return { code, expiresAt: existing.expiresAt };
    const openInvites = await runQuery(db, queryOpenInvites(shopId, now), transaction);
    if (openInvites.length >= MAX_OPEN_INVITES) {
      throw new DomainError('office.errors.tooManyInvites', { limit: MAX_OPEN_INVITES });
    }
    const expiresAt = now + INVITE_LIFETIME_MS;
    transaction.create(reference, {
      id: reference.id,
      shopId,
      creatorId: uid,
      codeEnding: code.slice(-2),
      expiresAt,
      deleteAt: new Date(expiresAt),
    });
    return { code, expiresAt };
  });
}

export async function listInvites({
  db,
  shopId,
  getNow,
}: MemberContext): Promise<HandlerOutput<'listInvites'>> {
  return { invites: await runQuery(db, queryOpenInvites(shopId, getNow())) };
}

export async function withdrawInvite(
  { db, shopId }: MemberContext,
  { inviteId }: HandlerInput<'withdrawInvite'>,
): Promise<HandlerOutput<'withdrawInvite'>> {
  const reference = getReference(db, INVITES_PATH, inviteId);
  const invite = await findDocument(reference);
  if (invite?.shopId !== shopId) throw new DomainError('common.errors.notFound');
  await reference.update({ expiresAt: 0 });
  return {};
}
