import { queryAllUnfoldedBatches } from '@/domain/jobs/queries';
import type { ServerContext } from '../core/context';
import { sweepItems } from '../core/sweep-task';
import { settleJobPayment } from '../payments/settle-job-payment';
import { commitNextBatches, isStaleJobError, type FoldCommit } from './fold-batches';

const MAX_COMMIT_ATTEMPTS = 8;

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
  if (commit.changesBalance) await settleJobPayment(context, jobId);
  if (commit.hasMoreBatches) await foldJobEdits(context, jobId);
}

/** Folds the batches whose trigger failed or never fired. */
export function foldMissedBatches(context: ServerContext): Promise<void> {
  return sweepItems(context, queryAllUnfoldedBatches(), (_context, { jobId }) =>
    foldJobEdits(context, jobId),
  );
}
