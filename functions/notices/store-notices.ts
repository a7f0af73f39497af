import { GrpcStatus, type BulkWriter } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { DAY_MS } from '@/domain/common/time';
import { queryMembers } from '@/domain/members/queries';
import { NOTICE_CHANNELS, type Delivery } from '@/domain/notices/delivery';
import type { Audience, NoticeDraft } from '@/domain/notices/draft-notices';
import { getNoticesPath, type Notice, type NoticeKind } from '@/domain/notices/notice';
import type { ServerContext } from '../core/context';
import { getReference, hasGrpcStatus, runQuery } from '../core/database';

const NOTICE_LIFETIME_MS = 30 * DAY_MS;
const CONFIRMATION_KINDS: NoticeKind[] = [
  'booking_confirmed',
  'booking_moved',
  'booking_cancelled',
];

/** `uid` is the caller, where a call caused the notice. */
export type NoticeContext = Pick<ServerContext, 'db' | 'getNow'> & { uid?: string };

interface Recipient {
  uid: string;
  isInAppOnly: boolean;
}

async function listRecipients({ db }: NoticeContext, audience: Audience): Promise<Recipient[]> {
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

/** Resolves to false if `uid` already has this notice. */
async function writeNotice(
  { db }: NoticeContext,
  writer: BulkWriter,
  uid: string,
  notice: Notice,
): Promise<boolean> {
  const reference = getReference(db, getNoticesPath(uid), notice.id);
  const document = { ...notice, deleteAt: new Date(notice.at + NOTICE_LIFETIME_MS) };
  try {
    // A thread has one notice, which each message replaces.
    if (notice.kind === 'message') await writer.set(reference, document);
    else await writer.create(reference, document);
    return true;
  } catch (error) {
    if (hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) return false;
    throw error;
  }
}

async function createRecipientNotices(
  context: NoticeContext,
  draft: NoticeDraft,
): Promise<(Recipient & { notice: Notice })[]> {
  const notice = createNotice(draft, context.getNow());
  const recipients = await listRecipients(context, draft.audience);
  // A customer's own booking change is confirmed by mail without a badge. A member's needs neither.
  return recipients
    .filter(({ uid }) => notice.shopId === null || uid !== context.uid)
    .map(({ uid, isInAppOnly }) => ({
      uid,
      notice: {
        ...notice,
        isRead: uid === context.uid && CONFIRMATION_KINDS.includes(notice.kind),
      },
      isInAppOnly: isInAppOnly || draft.isInAppOnly === true,
    }));
}

/** Stores each recipient's copy, and returns the deliveries due for those that are new. */
export async function storeNotices(
  context: NoticeContext,
  drafts: NoticeDraft[],
): Promise<Delivery[]> {
  const copies = (
    await Promise.all(drafts.map((draft) => createRecipientNotices(context, draft)))
  ).flat();
  const writer = context.db.bulkWriter({ throttling: false });
  const writes = copies.map(({ uid, notice }) => writeNotice(context, writer, uid, notice));
  const [isNewByIndex] = await Promise.all([Promise.all(writes), writer.close()]);
  return copies
    .filter(({ isInAppOnly }, index) => isNewByIndex[index] && !isInAppOnly)
    .map(({ uid, notice }) => ({ uid, notice, channels: NOTICE_CHANNELS }));
}
