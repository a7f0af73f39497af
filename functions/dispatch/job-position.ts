import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Job } from '@/domain/jobs/job';
import { getJobPositionsPath } from '@/domain/positions/position';
import { getReference } from '../core/database';

/** Call it in each transaction that ends a drive to `job`, after which the rules allow no new one. */
export function deleteJobPosition(db: Firestore, transaction: Transaction, job: Job): void {
  if (job.status !== 'en_route' || !job.fitterId) return;
  transaction.delete(getReference(db, getJobPositionsPath(job.id), job.fitterId));
}
