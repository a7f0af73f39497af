import type { Transaction } from 'firebase-admin/firestore';
import { DomainError } from '@/domain/common/domain-error';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import type { MemberContext, UserContext } from '../core/context';
import { getReference, requireDocument } from '../core/database';
import { findMember } from '../members/find-member';

export async function requireCustomerJob({ db, uid }: UserContext, jobId: string): Promise<Job> {
  const job = await requireDocument(getReference(db, JOBS_PATH, jobId));
  if (job.customerId !== uid) throw new DomainError('common.errors.notFound');
  return job;
}

export async function requireShopJob(
  { db, shopId }: MemberContext,
  jobId: string,
  transaction?: Transaction,
): Promise<Job> {
  const job = await requireDocument(getReference(db, JOBS_PATH, jobId), transaction);
  if (job.shopId !== shopId) throw new DomainError('common.errors.notFound');
  return job;
}

export async function requireCustomerOrShopJob(
  { db, uid }: UserContext,
  jobId: string,
): Promise<Job> {
  const job = await requireDocument(getReference(db, JOBS_PATH, jobId));
  if (job.customerId === uid) return job;
  const member = await findMember(db, job.shopId, uid);
  if (!member) throw new DomainError('common.errors.notFound');
  return job;
}
