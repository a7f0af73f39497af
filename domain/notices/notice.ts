import type { CollectionPath } from '../common/collections';
import type { Instant } from '../common/time';
import type { RequestCategory } from '../requests/categories';

/** What each kind of notice is about. A notice's `targetId` is the ID of that record. */
export const TARGET_BY_NOTICE_KIND = {
  new_lead: 'lead',
  new_quote: 'request',
  request_expired: 'request',
  message: 'thread',
  booking_confirmed: 'job',
  booking_received: 'job',
  booking_moved: 'job',
  booking_cancelled: 'job',
  job_assigned: 'job',
  fitter_on_the_way: 'job',
  job_completed: 'job',
  reminder: 'job',
  payment_declined: 'job',
  extra_work_offered: 'job',
  extra_work_accepted: 'job',
  extra_work_declined: 'job',
  refund: 'job',
  review_reply: 'job',
  new_review: 'reviews',
  verification_approved: 'verification',
  verification_refused: 'verification',
} as const;

export type NoticeKind = keyof typeof TARGET_BY_NOTICE_KIND;
export type NoticeTarget = (typeof TARGET_BY_NOTICE_KIND)[NoticeKind];

/** The values in a notice's text. They are formatted when read, in the reader's language. */
export interface NoticeValues {
  /** A shop's name or a person's first name. */
  name?: string;
  /** An excerpt of text that a user wrote. */
  text?: string;
  category?: RequestCategory;
  zip?: string;
  reference?: string;
  amountCents?: number;
  rating?: number;
  slotStart?: Instant;
  timeZone?: string;
}

export interface Notice {
  id: string;
  kind: NoticeKind;
  targetId: string;
  /** The shop as whose member the reader gets it; null for a customer's notice. */
  shopId: string | null;
  values: NoticeValues;
  isRead: boolean;
  at: Instant;
}

export function getNoticesPath(uid: string): CollectionPath<Notice> {
  return `profiles/${uid}/notices`;
}

/** False for the notice of a shop that the reader has since left. */
export function isNoticeCurrent(notice: Notice, readerShopId: string | null): boolean {
  return notice.shopId === null || notice.shopId === readerShopId;
}

/** Without `targetId`, any record of the `target` type matches. */
export function isNoticeAbout(notice: Notice, target: NoticeTarget, targetId?: string): boolean {
  const isSameRecord = targetId === undefined || targetId === notice.targetId;
  return TARGET_BY_NOTICE_KIND[notice.kind] === target && isSameRecord;
}
