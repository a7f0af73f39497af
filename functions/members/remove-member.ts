import type { Transaction } from 'firebase-admin/firestore';
import { PROFILES_PATH } from '@/domain/account/profile';
import { DomainError } from '@/domain/common/domain-error';
import { DAY_MS } from '@/domain/common/time';
import { JOBS_PATH } from '@/domain/jobs/job';
import { queryFitterActiveJobs, queryShopActiveJobs } from '@/domain/jobs/queries';
import { INVITES_PATH } from '@/domain/members/invite';
import { getMembersPath } from '@/domain/members/member';
import { resolveNextOwnerId } from '@/domain/members/ownership';
import { queryMembers, queryOpenInvites } from '@/domain/members/queries';
import { getRemovalsPath } from '@/domain/members/removal';
import { getShopPositionsPath } from '@/domain/positions/position';
import { createCoverageFields } from '@/domain/shops/coverage-fields';
import { SHOPS_PATH, type Shop } from '@/domain/shops/shop';
import { syncClaims } from '../account/claims';
import type { UserContext } from '../core/context';
import { findDocument, getReference, requireDocument, runQuery } from '../core/database';
import { deleteJobPosition } from '../dispatch/job-position';

const REMOVAL_RETENTION_MS = 30 * DAY_MS;
/** Far above what one fitter's calendar can hold, so that no job keeps a removed fitter. */
const MAX_UNASSIGNED_JOBS = 2000;

interface MemberRemoval {
  shopId: string;
  uid: string;
  /** Lets a shop's only member leave, which unlists the shop permanently. */
  canCloseShop?: boolean;
}

async function prepareShopClosure(
  { db }: UserContext,
  transaction: Transaction,
  { id: shopId, location }: Shop,
): Promise<Partial<Shop>> {
  const activeJobs = await runQuery(db, { ...queryShopActiveJobs(shopId), limit: 1 }, transaction);
  if (activeJobs.length > 0) throw new DomainError('office.errors.shopHasJobs');
  return { suspended: true, ...createCoverageFields([]), location: { ...location, street: '' } };
}

/** Ends a membership, unassigns the member's active jobs and withdraws the invites that they made. */
export async function removeMember(
  context: UserContext,
  { shopId, uid, canCloseShop = false }: MemberRemoval,
): Promise<void> {
  const { db } = context;
  const now = context.getNow();
  const shopReference = getReference(db, SHOPS_PATH, shopId);
  const removalReference = getReference(db, getRemovalsPath(shopId), uid);

  const isRemoved = await db.runTransaction(async (transaction) => {
    const members = await runQuery(db, queryMembers(shopId), transaction);
    const member = members.find(({ id }) => id === uid);
    if (!member) {
      if (await findDocument(removalReference, transaction)) return false;
      throw new DomainError('common.errors.notFound');
    }
    const shop = await requireDocument(shopReference, transaction);
    const { ownerId } = shop;
    const shopChanges =
      canCloseShop && members.length === 1
        ? await prepareShopClosure(context, transaction, shop)
        : {
            ownerId: resolveNextOwnerId({ members, ownerId, callerId: context.uid, memberId: uid }),
          };
    const jobs = await runQuery(
      db,
      { ...queryFitterActiveJobs(shopId, uid), limit: MAX_UNASSIGNED_JOBS },
      transaction,
    );
    const invites = await runQuery(db, queryOpenInvites(shopId, now), transaction);

    transaction.update(shopReference, shopChanges);
    transaction.delete(getReference(db, getMembersPath(shopId), uid));
    transaction.delete(getReference(db, getShopPositionsPath(shopId), uid));
    transaction.update(getReference(db, PROFILES_PATH, uid), { role: 'fitter', shopId: null });
    transaction.set(removalReference, {
      id: uid,
      name: member.name,
      removedAt: now,
      deleteAt: new Date(now + REMOVAL_RETENTION_MS),
    });
    for (const job of jobs) {
      transaction.update(getReference(db, JOBS_PATH, job.id), {
        fitterId: null,
        fitterName: '',
        updatedAt: now,
      });
      deleteJobPosition(db, transaction, job);
    }
    for (const invite of invites.filter(({ creatorId }) => creatorId === uid)) {
      transaction.update(getReference(db, INVITES_PATH, invite.id), { expiresAt: 0 });
    }
    return true;
  });
  if (isRemoved) await syncClaims(context, uid);
}
