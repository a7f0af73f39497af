import type { QuerySpec } from '@/domain/common/collections';
import { DAY_MS } from '@/domain/common/time';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import { queryFitterActiveJobs, queryFitterRecentJobs } from '@/domain/jobs/queries';
import { fetchQuery, watchDocument, watchQuery, type Unsubscribe } from '../api/documents';
import { reportError } from '../services/crash-reports';
import { keepNewestCopies } from './keep-newest-copies';
import type { Outbox } from './outbox';
import { listWaitingJobIds } from './outbox-entry';
import { readSavedJobs, saveJobs, useSavedJobs, type JobsOwner } from './saved-jobs';

/** Keeps a member's saved jobs current, and tells the outbox what became of its edits. */
class JobSync {
  private readonly owner: JobsOwner;
  private readonly outbox: Outbox;
  private readonly queries: QuerySpec<Job>[];
  private readonly resultsByQuery = new Map<QuerySpec<Job>, Job[]>();
  /** Keyed by query or by job ID. A listener that failed is absent, so a refresh starts it again. */
  private readonly listeners = new Map<QuerySpec<Job> | string, Unsubscribe>();
  private readonly stopOutboxWatch: Unsubscribe;
  private isStopped = false;

  constructor(owner: JobsOwner, outbox: Outbox) {
    this.owner = owner;
    this.outbox = outbox;
    this.queries = [
      queryFitterActiveJobs(owner.shopId, owner.uid),
      queryFitterRecentJobs(owner.shopId, owner.uid, Date.now() - DAY_MS),
    ];
    this.stopOutboxWatch = outbox.state.subscribe(() => this.watchEditedJobs());
  }

  stop(): void {
    this.isStopped = true;
    this.stopOutboxWatch();
    this.listeners.forEach((stopListener) => stopListener());
  }

  async restoreJobs(): Promise<void> {
    const savedJobs = await readSavedJobs(this.owner);
    if (!this.isStopped) useSavedJobs.setState(({ jobs }) => ({ jobs: jobs ?? savedJobs }));
  }

  async refresh(): Promise<void> {
    this.watchOwnJobs();
    this.watchEditedJobs();
    // The listeners deliver the jobs but stay silent in an outage, which a fetch reports.
    const error = await Promise.all(this.queries.map(fetchQuery)).then(
      () => null,
      (fetchError: unknown) => fetchError,
    );
    if (!this.isStopped) useSavedJobs.setState({ error });
  }

  private getWaitingJobIds(): string[] {
    return listWaitingJobIds(this.outbox.state.getState().entries);
  }

  /** Null until both queries have answered. */
  private getOwnJobIds(): string[] | null {
    if (this.resultsByQuery.size < this.queries.length) return null;
    return [...this.resultsByQuery.values()].flat().map((job) => job.id);
  }

  private watchOwnJobs(): void {
    for (const query of this.queries.filter((spec) => !this.listeners.has(spec))) {
      const onData = (jobs: Job[]): void => {
        this.resultsByQuery.set(query, jobs);
        this.watchEditedJobs();
        this.receiveJobs(jobs).catch(reportError);
      };
      const onError = (error: unknown): void => {
        this.listeners.delete(query);
        useSavedJobs.setState({ error });
      };
      this.listeners.set(query, watchQuery(query, { onData, onError }));
    }
  }

  /** An edited job may be outside the fitter's queries: reassigned since, or edited by an admin. */
  private watchEditedJobs(): void {
    const ownJobIds = this.getOwnJobIds();
    if (!ownJobIds) return;
    const jobIds = this.getWaitingJobIds().filter((id) => !ownJobIds.includes(id));
    for (const [key, stopListener] of this.listeners) {
      if (typeof key !== 'string' || jobIds.includes(key)) continue;
      stopListener();
      this.listeners.delete(key);
    }
    for (const jobId of jobIds.filter((id) => !this.listeners.has(id))) {
      const stopListener = watchDocument(JOBS_PATH, jobId, {
        onData: (job) => job && this.receiveJobs([job]).catch(reportError),
        onError: () => this.listeners.delete(jobId),
      });
      this.listeners.set(jobId, stopListener);
    }
  }

  private async receiveJobs(receivedJobs: Job[]): Promise<void> {
    const waitingJobIds = this.getWaitingJobIds();
    const ownJobIds = this.getOwnJobIds();
    const keptIds = ownJobIds && new Set([...ownJobIds, ...waitingJobIds]);
    const knownJobs = keepNewestCopies([...(useSavedJobs.getState().jobs ?? []), ...receivedJobs]);
    const jobs = keptIds ? knownJobs.filter((job) => keptIds.has(job.id)) : knownJobs;
    // Saved first: a restart must not find an edit in neither the outbox nor the saved job.
    await saveJobs(this.owner, jobs, waitingJobIds);
    for (const job of receivedJobs.filter(({ id }) => waitingJobIds.includes(id))) {
      await this.outbox.confirmEdits(job, this.owner.uid);
    }
  }
}

let currentSync: JobSync | null = null;

export function startJobSync(owner: JobsOwner, outbox: Outbox): Unsubscribe {
  const sync = new JobSync(owner, outbox);
  currentSync = sync;
  sync.restoreJobs().catch(reportError);
  void sync.refresh();
  return () => {
    sync.stop();
    currentSync = null;
  };
}

export async function refreshJobs(): Promise<void> {
  await currentSync?.refresh();
}
