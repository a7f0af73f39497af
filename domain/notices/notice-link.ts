import { TARGET_BY_NOTICE_KIND, type Notice, type NoticeTarget } from './notice';

/** Returns the app path of the screen that a notice opens, for both mail and the notices list. */
export function getNoticeLink({ kind, targetId, shopId }: Notice): string {
  const links: Record<NoticeTarget, string> = {
    lead: `/leads/${targetId}`,
    request: `/requests/${targetId}`,
    thread: `/chat/${targetId}`,
    job: shopId ? `/jobs/${targetId}` : `/bookings/${targetId}`,
    reviews: '/shop/reviews',
    verification: '/shop/verification',
  };
  return links[TARGET_BY_NOTICE_KIND[kind]];
}
