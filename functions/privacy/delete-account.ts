import { PROFILES_PATH, type Profile } from '@/domain/account/profile';
import { queryUpcomingBookings } from '@/domain/bookings/queries';
import { DomainError } from '@/domain/common/domain-error';
import { queryFitterActiveJobs, queryShopActiveJobs } from '@/domain/jobs/queries';
import { queryMembers } from '@/domain/members/queries';
import { findDeletionBlocker, type AccountSnapshot } from '@/domain/privacy/deletion-blocker';
import { queryAllBookings } from '@/domain/privacy/queries';
import { BUSINESS_DOCUMENT_ID, getBusinessPath } from '@/domain/shops/business';
import { getVerificationDocumentPath } from '@/domain/verification/verification';
import { getContactReference } from '../account/contact-index';
import type { UserContext } from '../core/context';
import { findDocument, getReference, runQuery } from '../core/database';
import type { HandlerOutput } from '../core/handlers';
import { removeMember } from '../members/remove-member';
import { deleteSubcollections } from './delete-subcollections';
import { eraseCustomerData } from './erase-customer-data';
import { listAllRecords } from './list-records';

async function readAccountSnapshot(
  { db, uid }: UserContext,
  shopId: string | null,
): Promise<AccountSnapshot> {
  const bookings = await listAllRecords(db, queryAllBookings(uid));
  if (!shopId) return { uid, bookings, members: [], dependentJob: undefined };
  const members = await runQuery(db, queryMembers(shopId));
  const jobsQuery =
    members.length === 1 ? queryShopActiveJobs(shopId) : queryFitterActiveJobs(shopId, uid);
  const [dependentJob] = await runQuery(db, { ...jobsQuery, limit: 1 });
  return { uid, bookings, members, dependentJob };
}

/** Deleting the only member unlists the shop and deletes its verification and street. */
async function leaveShop(
  context: UserContext,
  shopId: string,
  isOnlyMember: boolean,
): Promise<void> {
  const { db, uid } = context;
  if (isOnlyMember) {
    await db.recursiveDelete(db.doc(getVerificationDocumentPath(shopId)));
    await getReference(db, getBusinessPath(shopId), BUSINESS_DOCUMENT_ID).update({ street: '' });
  }
  await removeMember(context, { shopId, uid, canCloseShop: true });
}

async function deleteProfile({ db, uid }: UserContext, profile: Profile): Promise<void> {
  const reference = getReference(db, PROFILES_PATH, uid);
  await deleteSubcollections(reference);
  await db.runTransaction(async (transaction) => {
    // Another device may have booked since the first check.
    const [booking] = await runQuery(db, queryUpcomingBookings(uid), transaction);
    if (booking)
      throw new DomainError('privacy.errors.activeBooking', { reference: booking.reference });
    for (const address of [profile.email, profile.phone].filter(Boolean)) {
      transaction.delete(getContactReference(db, address));
    }
    transaction.delete(reference);
  });
}

/** The profile goes after all else, so that a user whose deletion failed can still retry it. */
export async function deleteAccount(context: UserContext): Promise<HandlerOutput<'deleteAccount'>> {
  const { db, auth, uid } = context;
  const profile = await findDocument(getReference(db, PROFILES_PATH, uid));
  if (profile) {
    const account = await readAccountSnapshot(context, profile.shopId);
    const blocker = findDeletionBlocker(account, context.getNow());
    if (blocker) throw blocker;
    if (profile.shopId) await leaveShop(context, profile.shopId, account.members.length === 1);
    await eraseCustomerData(context, account.bookings);
    await deleteProfile(context, profile);
  }
  const { users } = await auth.getUsers([{ uid }]);
  if (users.length > 0) await auth.deleteUser(uid);
  return {};
}
