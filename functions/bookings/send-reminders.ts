import { queryDueReminders } from '@/domain/bookings/queries';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import { isJobActive } from '@/domain/jobs/job-work';
import type { ServerContext } from '../core/context';
import { findDocument, generatePages, getReference } from '../core/database';
import { runTransactionWithNotices } from '../notices/pending-notices';

function sendReminder(context: ServerContext, dueJob: Job): Promise<void> {
  const reference = getReference(context.db, JOBS_PATH, dueJob.id);
  return runTransactionWithNotices(context, async (transaction, addNotice) => {
    const job = await findDocument(reference, transaction);
    // A job that was moved meanwhile has a new reminder time.
    if (job?.remindAt !== dueJob.remindAt) return;
    transaction.update(reference, { remindAt: null });
    if (isJobActive(job) && job.slotStart > context.getNow()) addNotice({ kind: 'reminder', job });
  });
}

export async function sendReminders(context: ServerContext): Promise<void> {
  for await (const dueJobs of generatePages(context.db, queryDueReminders(context.getNow()))) {
    await Promise.all(dueJobs.map((job) => sendReminder(context, job)));
  }
}
