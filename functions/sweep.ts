import type { ServerContext } from './core/context';
import { logFailure } from './core/log';
import { jobSweepTasks } from './jobs';
import { requestSweepTasks } from './requests';
import { bookingSweepTasks } from './bookings';
import { paymentSweepTasks } from './payments';
import { sendQueuedDeliveries } from './notices/deliver-notices';
import { deleteOldPositions } from './dispatch/delete-old-positions';

const sweepTasks = [
  ...jobSweepTasks,
  ...requestSweepTasks,
  ...bookingSweepTasks,
  ...paymentSweepTasks,
  deleteOldPositions,
  sendQueuedDeliveries,
];

/** Runs every periodic task. A failing task does not stop the others. */
export async function runSweep(context: ServerContext): Promise<void> {
  for (const task of sweepTasks) {
    await task(context).catch((error: unknown) => logFailure(`Sweep task ${task.name}`, error));
  }
}
