import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { DAY_MS } from '@/domain/common/time';
import { queryMembers } from '@/domain/members/queries';
import { NOTICE_CHANNELS, QUEUED_DELIVERIES_PATH, type Delivery } from '@/domain/notices/delivery';
import type { Audience, NoticeDraft } from '@/domain/notices/draft-notices';
import { getNoticesPath, type Notice, type NoticeKind } from '@/domain/notices/notice';
import { PENDING_NOTICES_PATH, type PendingNotices } from '@/domain/notices/pending-notices';
import type { ServerContext } from '../core/context';
import { getReference, hasGrpcStatus, runQuery } from '../core/database';

const NOTICE_LIFETIME_MS = 30 * DAY_MS;
const CONFIRMATION_KINDS: NoticeKind[] = [
  'booking_confirmed',
  'booking_moved',
  'booking_cancelled',
];

interface Recipient {
  uid: string;
  isInAppOnly: boolean;
}

interface NoticeCopy extends Recipient {
  notice: Notice;
}

async function listRecipients(db: Firestore, audience: Audience): Promise<Recipient[]> {
  if (audience.type === 'user') return [{ uid: audience.uid, isInAppOnly: false }];
  const members = await runQuery(db, queryMembers(audience.shopId));
  if (audience.type === 'members') {
    return members.map(({ id, role }) => ({ uid: id, isInAppOnly: role !== 'admin' }));
  }
  return members
    .filter(({ id, role }) => role === 'admin' || id === audience.fitterId)
    .map(({ id }) => ({ uid: id, isInAppOnly: false }));
}

function createNotice({ kind, targetId, values, key, audience }: NoticeDraft, at: number): Notice {
  const { shopId } = audience;
  const identity = JSON.stringify([kind, targetId, shopId, key]);
  const id = createHash('sha256').update(identity).digest('hex').slice(0, 32);
  return { id, kind, targetId, shopId, values, isRead: false, at };
}

async function listCopies(
  db: Firestore,
  draft: NoticeDraft,
  { callerId, at }: PendingNotices,
): Promise<NoticeCopy[]> {
  const notice = createNotice(draft, at);
  const recipients = await listRecipients(db, draft.audience);
  // A customer's own booking change is confirmed by mail without a badge. A member's needs neither.
  return recipients
    .filter(({ uid }) => notice.shopId === null || uid !== callerId)
    .map(({ uid, isInAppOnly }) => ({
      uid,
      notice: { ...notice, isRead: uid === callerId && CONFIRMATION_KINDS.includes(notice.kind) },
      isInAppOnly: isInAppOnly || draft.isInAppOnly === true,
    }));
}

/** Writes a copy and queues its delivery atomically. Does neither if `uid` already has the notice. */
async function writeCopy(
  db: Firestore,
  { uid, notice, isInAppOnly }: NoticeCopy,
): Promise<Delivery | null> {
  const batch = db.batch();
  const reference = getReference(db, getNoticesPath(uid), notice.id);
  const document = { ...notice, deleteAt: new Date(notice.at + NOTICE_LIFETIME_MS) };
  // A thread has one notice, which each message replaces.
  if (notice.kind === 'message') batch.set(reference, document);
  else batch.create(reference, document);

  const delivery = isInAppOnly
    ? null
    : { id: `${uid}-${notice.id}`, uid, notice, channels: NOTICE_CHANNELS, queuedAt: notice.at };
  if (delivery) batch.set(getReference(db, QUEUED_DELIVERIES_PATH, delivery.id), delivery);
  try {
    await batch.commit();
    return delivery;
  } catch (error) {
    if (hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) return null;
    throw error;
  }
}

/** Replaces `pending` with each recipient's copy, and returns the deliveries that it queued. */
export async function storeNotices(
  { db }: Pick<ServerContext, 'db'>,
  pending: PendingNotices,
): Promise<Delivery[]> {
  const copies = await Promise.all(pending.drafts.map((draft) => listCopies(db, draft, pending)));
  const deliveries = await Promise.all(copies.flat().map((copy) => writeCopy(db, copy)));
  await getReference(db, PENDING_NOTICES_PATH, pending.id).delete();
  return deliveries.filter((delivery) => delivery !== null);
}
