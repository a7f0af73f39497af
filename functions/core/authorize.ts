import type { CallAccess } from '@/domain/common/call-definition';
import { DomainError } from '@/domain/common/domain-error';
import { findMember } from '../members/find-member';
import type { MemberContext, PublicContext, ServerContext, UserContext } from './context';

export interface Caller {
  ipAddress: string;
  /** The verified ID token's subject and claims; null when signed out. */
  token: { uid: string; role?: unknown; shopId?: unknown } | null;
}

export async function authorizeCaller(
  context: ServerContext,
  { ipAddress, token }: Caller,
  access: CallAccess,
): Promise<PublicContext | UserContext | MemberContext> {
  if (access === 'public') return { ...context, ipAddress };
  if (!token) throw new DomainError('common.errors.signedOut');
  const { uid, role, shopId } = token;
  if (access === 'user') return { ...context, ipAddress, uid };

  if (typeof shopId !== 'string') throw new DomainError('common.errors.forbidden');
  // A token outlives a removal or demotion by up to an hour, so the membership is read too.
  const member = await findMember(context.db, shopId, uid);
  const isAdmin = role === 'admin' && member?.role === 'admin';
  if (!member || (access === 'admin' && !isAdmin)) throw new DomainError('common.errors.forbidden');
  return { ...context, ipAddress, uid, shopId, member };
}
