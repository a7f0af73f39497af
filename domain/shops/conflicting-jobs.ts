import type { Job } from '../jobs/job';
import { getSlotRange } from '../scheduling/calendar';
import { fitsOpeningHours } from '../scheduling/opening-hours';
import type { ShopSettings } from './shop';

function isAtShop(job: Job): boolean {
  return job.installPlace === 'shop';
}

/** Counts the jobs, itself included, that hold a bay or a van as `job` does when it starts. */
function countConcurrentJobs(job: Job, jobs: Job[]): number {
  return jobs.filter((other) => {
    const { start, end } = getSlotRange(other);
    return isAtShop(other) === isAtShop(job) && start <= job.slotStart && job.slotStart < end;
  }).length;
}

function checkJob(settings: ShopSettings, job: Job, concurrentCount: number): boolean[] {
  return [
    fitsOpeningHours(settings, job),
    concurrentCount <= (isAtShop(job) ? settings.bayCount : settings.vanCount),
    isAtShop(job) || settings.coverageZips.includes(job.zip),
  ];
}

/** Lists the booked jobs that the change puts outside the hours, the capacity or the coverage. */
export function listConflictingJobs(before: ShopSettings, after: ShopSettings, jobs: Job[]): Job[] {
  const bookedJobs = jobs.filter((job) => job.status === 'booked' && job.parentJobId === null);
  return bookedJobs.filter((job) => {
    const concurrentCount = countConcurrentJobs(job, bookedJobs);
    const resultsBefore = checkJob(before, job, concurrentCount);
    return checkJob(after, job, concurrentCount).some(
      (passes, index) => !passes && resultsBefore[index],
    );
  });
}
