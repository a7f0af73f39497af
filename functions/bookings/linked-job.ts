import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { createWorkLine } from '@/domain/bookings/price-lines';
import { getVisitId, JOBS_PATH, type Job } from '@/domain/jobs/job';
import { createJobWork } from '@/domain/jobs/job-work';
import { createJobTasks } from '@/domain/jobs/tasks';
import { createJobPayment } from '@/domain/payments/job-payment';
import { getVehiclesPath } from '@/domain/vehicles/vehicle';
import type { ServerContext } from '../core/context';
import { findDocument, getReference } from '../core/database';
import { createJobReference } from './job-reference';

type ExtraWork = Pick<
  Job,
  'id' | 'title' | 'description' | 'durationMin' | 'guaranteeMonths' | 'paymentMode'
> & { priceCents: number };

/**
 * Books extra work for the same visit as `parentJob`. It reads the car and then writes, so call it
 * after the transaction's other reads and before its other writes.
 */
export async function createLinkedJob(
  context: ServerContext,
  transaction: Transaction,
  parentJob: Job,
  { priceCents, paymentMode, ...work }: ExtraWork,
): Promise<Job> {
  const { db, getNow } = context;
  const now = getNow();
  const tasks = createJobTasks({ category: 'other', hasTires: false, included: [work.title] });
  const job: Job = {
    ...parentJob,
    ...work,
    ...createJobWork(tasks, now),
    ...createJobPayment(paymentMode),
    reference: createJobReference(context, work.id),
    parentJobId: getVisitId(parentJob),
    requestId: null,
    quoteId: null,
    servicePageId: null,
    category: 'other',
    tires: [],
    remindAt: null,
    agreedPriceCents: priceCents,
    priceLines: [createWorkLine(work.title, priceCents)],
    createdAt: now,
    updatedAt: now,
  };
  const vehicleReference = getReference(db, getVehiclesPath(job.customerId), job.vehicleId);
  if (await findDocument(vehicleReference, transaction)) {
    transaction.update(vehicleReference, { activeJobIds: FieldValue.arrayUnion(job.id) });
  }
  transaction.create(getReference(db, JOBS_PATH, job.id), job);
  return job;
}
