import type { Job } from '@/domain/jobs/job';

/** Listeners report a change one after another, so copies of one job differ for a moment. */
export function keepNewestCopies(copies: Job[]): Job[] {
  const jobsById = new Map<string, Job>();
  for (const copy of copies) {
    if (copy.updatedAt >= (jobsById.get(copy.id)?.updatedAt ?? 0)) jobsById.set(copy.id, copy);
  }
  return [...jobsById.values()];
}
