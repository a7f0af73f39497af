import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Job } from '@/domain/jobs/job';
import { getSlotRange } from '@/domain/scheduling/calendar';
import { getVehiclesPath } from '@/domain/vehicles/vehicle';
import type { ServerContext } from '../core/context';
import { findDocument, getReference } from '../core/database';
import { removeReservation } from '../scheduling/calendar';
import { adjustStock, findTirePrices } from '../tires/stock';

/**
 * Reads what an active `job` holds. The returned function releases its calendar time, stock and
 * car, and does not write the job. Call it once, in the transaction that ends the job.
 */
export async function prepareJobClosure(
  context: ServerContext,
  transaction: Transaction,
  job: Job,
  outcome: 'completed' | 'cancelled',
): Promise<() => void> {
  const vehicleReference = getReference(context.db, getVehiclesPath(job.customerId), job.vehicleId);
  const listedTires = job.tires.filter(({ priceId }) => priceId);
  const [vehicle, prices] = await Promise.all([
    findDocument(vehicleReference, transaction),
    findTirePrices(context, job.shopId, listedTires, transaction),
  ]);
  const isCompleted = outcome === 'completed';
  // The van's next drive starts at this job, so the calendar still needs it.
  const keepsReservation =
    isCompleted && job.installPlace !== 'shop' && context.getNow() >= job.slotStart;

  return () => {
    if (!job.parentJobId && !keepsReservation) {
      removeReservation(context, transaction, job.shopId, { id: job.id, ...getSlotRange(job) });
    }
    listedTires.forEach(({ quantity }, index) => {
      const price = prices[index];
      const deltas = { stockDelta: isCompleted ? -quantity : 0, reservedDelta: -quantity };
      if (price) adjustStock(context, transaction, price, deltas);
    });
    if (vehicle) {
      transaction.update(vehicleReference, { activeJobIds: FieldValue.arrayRemove(job.id) });
    }
  };
}
