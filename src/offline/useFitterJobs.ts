import { useMemo } from 'react';
import { compareJobs } from '@/domain/jobs/day-plan';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import { useProfile } from '../auth/useSession';
import type { Loadable } from '../hooks/loadable';
import { useLiveDocument } from '../hooks/useLive';
import { refreshJobs } from './job-sync';
import { keepNewestCopies } from './keep-newest-copies';
import { applyWaitingEdits } from './outbox-entry';
import { useSavedJobs } from './saved-jobs';
import { useEditAuthor, useOutboxEntries } from './useOutbox';

/** The signed-in fitter's open and recently closed jobs, by slot, with the waiting edits applied. */
export function useFitterJobs(): Loadable<Job[]> {
  const { jobs, error } = useSavedJobs();
  const entries = useOutboxEntries();
  const author = useEditAuthor();
  const data = useMemo(
    () =>
      jobs
        ?.filter((job) => job.fitterId === author.id)
        .map((job) => applyWaitingEdits(job, entries, author))
        .sort(compareJobs),
    [jobs, entries, author],
  );
  return { data, error, retry: refreshJobs };
}

/** Any job of the shop, live or else as saved, with the waiting edits applied. */
export function useFitterJob(jobId: string): Loadable<Job | null> {
  const { data: liveJob, error, retry } = useLiveDocument(JOBS_PATH, jobId);
  const { shopId } = useProfile();
  const savedJob = useSavedJobs(({ jobs }) => jobs?.find((job) => job.id === jobId));
  const entries = useOutboxEntries();
  const author = useEditAuthor();
  const data = useMemo(() => {
    const [job] = keepNewestCopies([savedJob, liveJob].flatMap((copy) => copy ?? []));
    return job ? applyWaitingEdits(job, entries, author) : liveJob;
  }, [savedJob, liveJob, entries, author]);
  // A member can also read their own booking at another shop, which is not theirs to work on.
  return { data: data && data.shopId !== shopId ? null : data, error, retry };
}
