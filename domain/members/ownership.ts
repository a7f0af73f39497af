import { DomainError } from '../common/domain-error';
import type { Member } from './member';

interface AdminRightsLoss {
  members: Member[];
  ownerId: string;
  /** Who makes the change. */
  callerId: string;
  /** Who is demoted, is removed or leaves. */
  memberId: string;
}

/**
 * Returns who owns the shop once `memberId` has no admin rights, or throws if that is not allowed.
 * The owner is always an admin and only they can step down, so a shop always keeps an admin.
 */
export function resolveNextOwnerId({
  members,
  ownerId,
  callerId,
  memberId,
}: AdminRightsLoss): string {
  if (memberId !== ownerId) return ownerId;
  if (callerId !== ownerId) throw new DomainError('office.errors.ownerProtected');
  const successor = members.find(({ id, role }) => role === 'admin' && id !== ownerId);
  if (!successor) throw new DomainError('office.errors.lastAdmin');
  return successor.id;
}
