import { getMessagesPath, THREADS_PATH, type ChatMessage, type Thread } from '../chat/thread';
import type { CollectionPath, QuerySpec } from '../common/collections';
import { JOBS_PATH, type Job } from '../jobs/job';
import { REPORTS_PATH, type Report } from '../moderation/report';
import { getNoticesPath, type Notice } from '../notices/notice';
import { getQuotesPath, type Quote } from '../requests/quote';
import { REQUESTS_PATH, type Request } from '../requests/request';

const PAGE_SIZE = 500;

/** An export or a deletion must reach every record, so these queries page by ID. */
function queryPage<T extends { id: string }>(
  path: CollectionPath<T>,
  afterId: string,
): QuerySpec<T> {
  const idField = 'id' as Extract<keyof T, string>;
  return { path, orderBy: [[idField, 'asc']], startAfter: [afterId], limit: PAGE_SIZE };
}

export function queryJobPage(customerId: string, afterId: string): QuerySpec<Job> {
  return { ...queryPage(JOBS_PATH, afterId), where: [['customerId', '==', customerId]] };
}

export function queryRequestPage(customerId: string, afterId: string): QuerySpec<Request> {
  return { ...queryPage(REQUESTS_PATH, afterId), where: [['customerId', '==', customerId]] };
}

export function queryThreadPage(customerId: string, afterId: string): QuerySpec<Thread> {
  return { ...queryPage(THREADS_PATH, afterId), where: [['customerId', '==', customerId]] };
}

export function queryReportPage(reporterId: string, afterId: string): QuerySpec<Report> {
  return { ...queryPage(REPORTS_PATH, afterId), where: [['reporterId', '==', reporterId]] };
}

export function queryQuotePage(requestId: string, afterId: string): QuerySpec<Quote> {
  return queryPage(getQuotesPath(requestId), afterId);
}

export function queryMessagePage(threadId: string, afterId: string): QuerySpec<ChatMessage> {
  return queryPage(getMessagesPath(threadId), afterId);
}

export function queryNoticePage(uid: string, afterId: string): QuerySpec<Notice> {
  return queryPage(getNoticesPath(uid), afterId);
}
