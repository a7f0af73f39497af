import type { QuerySpec } from '../common/collections';
import { getMembersPath, MAX_MEMBERS, type Member } from './member';

export function queryMembers(shopId: string, limit: number = MAX_MEMBERS): QuerySpec<Member> {
  return { path: getMembersPath(shopId), orderBy: [['joinedAt', 'asc']], limit };
}
