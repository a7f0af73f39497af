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

/** Runs every periodic task concurrently, so that a slow or failing one blocks no other. */
export async function runSweep(context: ServerContext): Promise<void> {
  await Promise.all(
    sweepTasks.map((task) =>
      task(context).catch((error: unknown) => logFailure(`Sweep task ${task.name}`, error)),
    ),
  );
}
