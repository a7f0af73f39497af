import type { Transaction } from 'firebase-admin/firestore';
import { THREADS_PATH, type ThreadSubject } from '@/domain/chat/thread';
import type { Job } from '@/domain/jobs/job';
import type { ServerContext } from '../core/context';
import { getReference } from '../core/database';

export function getJobThreadSubject(job: Job): ThreadSubject {
  return {
    id: job.threadId,
    customerId: job.customerId,
    customerName: job.customer.name,
    shopId: job.shopId,
    shopName: job.shopName,
    category: job.category,
    requestId: job.requestId,
    jobId: job.id,
  };
}

/** Starts the job's thread, or carries its request's thread on, and ends masking. It only writes. */
export function openJobThread({ db }: ServerContext, transaction: Transaction, job: Job): void {
  const reference = getReference(db, THREADS_PATH, job.threadId);
  transaction.set(reference, getJobThreadSubject(job), { merge: true });
}
