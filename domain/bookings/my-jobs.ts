import type { Instant } from '../common/time';
import type { Job } from '../jobs/job';
import type { Request } from '../requests/request';

export type MyJobsEntry = { id: string; isActive: boolean; at: Instant } & (
  { kind: 'booking'; job: Job } | { kind: 'request'; request: Request }
);

interface HistoryPage {
  /** Newest first. */
  entries: MyJobsEntry[];
  hasMore: boolean;
}

export function createBookingEntry(job: Job, isActive: boolean): MyJobsEntry {
  return { kind: 'booking', id: job.id, isActive, at: job.createdAt, job };
}

export function createRequestEntry(request: Request, isActive: boolean): MyJobsEntry {
  return { kind: 'request', id: request.id, isActive, at: request.sentAt, request };
}

/** Merges separately paged lists, newest first, as far back as every one of them is complete. */
export function mergeHistory(pages: HistoryPage[]): MyJobsEntry[] {
  const completeSince = Math.max(
    ...pages.map(({ entries, hasMore }) => (hasMore ? (entries.at(-1)?.at ?? 0) : 0)),
  );
  return pages
    .flatMap(({ entries }) => entries)
    .filter(({ at }) => at >= completeSince)
    .sort((first, second) => second.at - first.at);
}
