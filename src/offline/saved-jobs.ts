import { create } from 'zustand';
import { DAY_MS } from '@/domain/common/time';
import type { Job } from '@/domain/jobs/job';
import { reportError } from '../services/crash-reports';
import { readStoredJson, writeStoredJson } from '../services/json-storage';

const STORAGE_KEY = 'offline.jobs';
/** Covers today and tomorrow from any hour of the day. */
const SAVED_RANGE_MS = 2 * DAY_MS;

export interface JobsOwner {
  uid: string;
  shopId: string;
}

interface StoredJobs extends JobsOwner {
  jobs: Job[];
}

interface SavedJobsState {
  /** As the server last sent them: the fitter's own, and any other with unsent work. */
  jobs: Job[] | undefined;
  error: unknown;
  isStorageFull: boolean;
}

const INITIAL_STATE: SavedJobsState = { jobs: undefined, error: null, isStorageFull: false };

export const useSavedJobs = create<SavedJobsState>(() => INITIAL_STATE);

export async function readSavedJobs({ uid, shopId }: JobsOwner): Promise<Job[] | undefined> {
  const stored = await readStoredJson<StoredJobs>(STORAGE_KEY);
  return stored?.uid === uid && stored.shopId === shopId ? stored.jobs : undefined;
}

/** Shows `jobs`, and stores those that are due soon or have unsent work for an offline start. */
export async function saveJobs(
  owner: JobsOwner,
  jobs: Job[],
  waitingJobIds: string[],
): Promise<void> {
  useSavedJobs.setState({ jobs, error: null });
  const savedUntil = Date.now() + SAVED_RANGE_MS;
  const stored: StoredJobs = {
    ...owner,
    jobs: jobs.filter((job) => job.slotStart < savedUntil || waitingJobIds.includes(job.id)),
  };
  const isStorageFull = await writeStoredJson(STORAGE_KEY, stored).then(
    () => false,
    () => true,
  );
  useSavedJobs.setState({ isStorageFull });
}

/** The jobs hold customers' contact details, so they must not outlive a membership or a sign-in. */
export function clearSavedJobs(): void {
  useSavedJobs.setState(INITIAL_STATE);
  writeStoredJson(STORAGE_KEY, null).catch(reportError);
}
