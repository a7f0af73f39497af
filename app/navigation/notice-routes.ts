import {
  isNoticeAbout,
  type Notice,
  type NoticeKind,
  type NoticeTarget,
} from '@/domain/notices/notice';
import type { TabName } from './TabBar';

/** The tab whose list shows the target. A kind without one stays unread until it is opened. */
export const TAB_BY_NOTICE_KIND: Partial<Record<NoticeKind, TabName>> = {
  new_lead: 'Leads',
  job_assigned: 'Today',
  booking_received: 'Dispatch',
  new_quote: 'MyJobs',
  request_expired: 'MyJobs',
  booking_confirmed: 'MyJobs',
  reminder: 'MyJobs',
  fitter_on_the_way: 'MyJobs',
  job_completed: 'MyJobs',
};

const TARGET_BY_ROUTE_NAME: Record<string, NoticeTarget> = {
  Lead: 'lead',
  Request: 'request',
  Chat: 'thread',
  Job: 'job',
  Booking: 'job',
  ShopReviews: 'reviews',
  Verification: 'verification',
};

export interface OpenRoute {
  name: string;
  params?: { jobId?: string; requestId?: string; threadId?: string };
}

/** True if `route` shows what `notice` is about. */
export function isNoticeShownBy(notice: Notice, route: OpenRoute | undefined): boolean {
  if (!route) return false;
  if (route.name === TAB_BY_NOTICE_KIND[notice.kind]) return true;
  const { jobId, requestId, threadId } = route.params ?? {};
  const target = TARGET_BY_ROUTE_NAME[route.name];
  return target !== undefined && isNoticeAbout(notice, target, jobId ?? requestId ?? threadId);
}
