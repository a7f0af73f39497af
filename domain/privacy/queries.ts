import { getMessagesPath, THREADS_PATH, type ChatMessage, type Thread } from '../chat/thread';
import type { QuerySpec } from '../common/collections';
import type { ExtraQuote } from '../extra-work/extra-quote';
import type { ConflictNote } from '../jobs/conflict-note';
import { JOBS_PATH, type Job } from '../jobs/job';
import { EDITS_COLLECTION_ID, type EditBatch } from '../jobs/job-edit';
import { REPORTS_PATH, type Report } from '../moderation/report';
import { getNoticesPath, type Notice } from '../notices/notice';
import { getQuotesPath, type Quote } from '../requests/quote';
import { REQUESTS_PATH, type Request } from '../requests/request';

const PAGE_SIZE = 500;

export function queryAllBookings(customerId: string): QuerySpec<Job> {
  return { path: JOBS_PATH, where: [['customerId', '==', customerId]], limit: PAGE_SIZE };
}

export function queryAllRequests(customerId: string): QuerySpec<Request> {
  return { path: REQUESTS_PATH, where: [['customerId', '==', customerId]], limit: PAGE_SIZE };
}

export function queryAllThreads(customerId: string): QuerySpec<Thread> {
  return { path: THREADS_PATH, where: [['customerId', '==', customerId]], limit: PAGE_SIZE };
}

export function queryAllReports(reporterId: string): QuerySpec<Report> {
  return { path: REPORTS_PATH, where: [['reporterId', '==', reporterId]], limit: PAGE_SIZE };
}

export function queryAllQuotes(requestId: string): QuerySpec<Quote> {
  return { path: getQuotesPath(requestId), limit: PAGE_SIZE };
}

export function queryAllMessages(threadId: string): QuerySpec<ChatMessage> {
  return { path: getMessagesPath(threadId), orderBy: [['sequence', 'asc']], limit: PAGE_SIZE };
}

export function queryAllNotices(uid: string): QuerySpec<Notice> {
  return { path: getNoticesPath(uid), limit: PAGE_SIZE };
}

export function queryJobEditBatches(jobIds: string[]): QuerySpec<EditBatch> {
  return {
    path: EDITS_COLLECTION_ID,
    isCollectionGroup: true,
    where: [['jobId', 'in', jobIds]],
    limit: PAGE_SIZE,
  };
}

export function queryJobConflictNotes(jobIds: string[]): QuerySpec<ConflictNote> {
  return {
    path: 'conflictNotes',
    isCollectionGroup: true,
    where: [['jobId', 'in', jobIds]],
    limit: PAGE_SIZE,
  };
}

export function queryJobExtraQuotes(jobIds: string[]): QuerySpec<ExtraQuote> {
  return {
    path: 'extraQuotes',
    isCollectionGroup: true,
    where: [['jobId', 'in', jobIds]],
    limit: PAGE_SIZE,
  };
}
