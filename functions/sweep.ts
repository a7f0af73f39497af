import { cancelAbandonedExtraWork } from './bookings/abandoned-extra-work';
import { sendReminders } from './bookings/send-reminders';
import type { ServerContext } from './core/context';
import { logFailure } from './core/log';
import type { SweepTask } from './core/sweep-task';
import { deleteOldPositions } from './dispatch/delete-old-positions';
import { foldMissedBatches } from './jobs/fold-job-edits';
import { sendMissedNotices } from './notices/pending-notices';
import { sweepPayments } from './payments/sweep-payments';
import { expireRequests, resumeFanOuts } from './requests/sweep-requests';

const SWEEP_TASKS: SweepTask[] = [
  foldMissedBatches,
  resumeFanOuts,
  expireRequests,
  sendReminders,
  cancelAbandonedExtraWork,
  sweepPayments,
  deleteOldPositions,
  sendMissedNotices,
];

/** Runs every periodic task concurrently, so that a slow or failing one blocks no other. */
export async function runSweep(context: ServerContext): Promise<void> {
  await Promise.all(
    SWEEP_TASKS.map((task) =>
      task(context).catch((error: unknown) => logFailure(`Sweep task ${task.name}`, error)),
    ),
  );
}
