import { queryAllUnfoldedBatches } from '@/domain/jobs/queries';
import { needsTravel } from '@/domain/jobs/transitions';
import type { NoticeEvent } from '@/domain/notices/notice-event';
import type { ServerContext } from '../core/context';
import { generatePages } from '../core/database';
import { logFailure } from '../core/log';
import { sendNotice } from '../notices/send-notice';
import { settleJobPayment } from '../payments/settle-job-payment';
import { commitNextBatches, isStaleJobError, type FoldCommit } from './fold-batches';

const MAX_COMMIT_ATTEMPTS = 8;

function findNoticeEvent({ before, after: job }: FoldCommit): NoticeEvent | null {
  if (job.status === before.status) return null;
  if (job.status === 'completed') return { kind: 'job_completed', job };
  if (job.status === 'cancelled') return { kind: 'booking_cancelled', job };
  return job.status === 'en_route' && needsTravel(job) ? { kind: 'fitter_on_the_way', job } : null;
}

async function commitWithRetries(
  context: ServerContext,
  jobId: string,
): Promise<FoldCommit | null> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await commitNextBatches(context, jobId);
    } catch (error) {
      if (!isStaleJobError(error) || attempt === MAX_COMMIT_ATTEMPTS) throw error;
    }
  }
}

/**
 * Folds every unfolded batch of a job in order of arrival. It ignores which batch fired the
 * trigger, so a repeated or out-of-order event changes nothing.
 */
export async function foldJobEdits(context: ServerContext, jobId: string): Promise<void> {
  const commit = await commitWithRetries(context, jobId);
  if (!commit) return;
  const noticeEvent = findNoticeEvent(commit);
  await Promise.all([
    commit.changesBalance && settleJobPayment(context, jobId),
    noticeEvent && sendNotice(context, noticeEvent),
  ]);
  if (commit.hasMoreBatches) await foldJobEdits(context, jobId);
}

/** Folds the batches whose trigger failed or never fired. */
export async function foldMissedBatches(context: ServerContext): Promise<void> {
  for await (const batches of generatePages(context.db, queryAllUnfoldedBatches())) {
    for (const jobId of new Set(batches.map((batch) => batch.jobId))) {
      await foldJobEdits(context, jobId).catch((error: unknown) =>
        logFailure(`Fold of job ${jobId}`, error),
      );
    }
  }
}
