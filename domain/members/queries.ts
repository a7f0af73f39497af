import type { QuerySpec } from '../common/collections';
import type { Instant } from '../common/time';
import { INVITES_PATH, MAX_OPEN_INVITES, type Invite } from './invite';
import { getMembersPath, MAX_MEMBERS, type Member } from './member';

export function queryMembers(shopId: string, limit: number = MAX_MEMBERS): QuerySpec<Member> {
  return { path: getMembersPath(shopId), orderBy: [['joinedAt', 'asc']], limit };
}

export function queryOpenInvites(shopId: string, now: Instant): QuerySpec<Invite> {
  return {
    path: INVITES_PATH,
    where: [
      ['shopId', '==', shopId],
      ['expiresAt', '>', now],
    ],
    orderBy: [['expiresAt', 'desc']],
    limit: MAX_OPEN_INVITES,
  };
}
