import { queryDueReminders } from '@/domain/bookings/queries';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import { isJobActive } from '@/domain/jobs/job-work';
import type { ServerContext } from '../core/context';
import { findDocument, generatePages, getReference } from '../core/database';
import { sendNotice } from '../notices/send-notice';

/** Leaves the new reminder time of a job that was moved meanwhile. */
function clearReminder({ db }: ServerContext, job: Job): Promise<void> {
  const reference = getReference(db, JOBS_PATH, job.id);
  return db.runTransaction(async (transaction) => {
    const currentJob = await findDocument(reference, transaction);
    if (currentJob?.remindAt === job.remindAt) transaction.update(reference, { remindAt: null });
  });
}

/** Sends before it clears, so a crash in between repeats a notice, which is then ignored. */
export async function sendReminders(context: ServerContext): Promise<void> {
  const now = context.getNow();
  for await (const dueJobs of generatePages(context.db, queryDueReminders(now))) {
    const events = dueJobs
      .filter((job) => isJobActive(job) && job.slotStart > now)
      .map((job) => ({ kind: 'reminder' as const, job }));
    await sendNotice(context, ...events);
    await Promise.all(dueJobs.map((job) => clearReminder(context, job)));
  }
}
