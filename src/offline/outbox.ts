import type { StoreApi } from 'zustand/vanilla';
import type { Instant } from '@/domain/common/time';
import { getChangedTaskLabel } from '@/domain/jobs/conflict-note';
import { getEditOutcome } from '@/domain/jobs/fold';
import type { Job } from '@/domain/jobs/job';
import {
  createRefusalError,
  findRefusal,
  getFieldValues,
  isRedundant,
  type EditAuthor,
} from '@/domain/jobs/job-change';
import { jobChangeSchema, type JobChange } from '@/domain/jobs/job-edit';
import type { PhotoStage } from '@/domain/jobs/job-work';
import type { LocalPhoto } from '@/domain/photos/photo';
import {
  applyWaitingEdits,
  listWaitingEdits,
  type EditEntry,
  type OutboxEntry,
} from './outbox-entry';
import { OutboxSender, type SenderServices } from './outbox-sender';
import { OutboxStore, type EntryStorage, type OutboxState } from './outbox-store';

interface OutboxServices extends SenderServices {
  storage: EntryStorage;
  createId: () => string;
  getNow: () => Instant;
}

/** One account's unsent work. An entry leaves only when the server has it or its author discards it. */
export class Outbox {
  readonly state: StoreApi<OutboxState>;
  private readonly services: OutboxServices;
  private readonly store: OutboxStore;
  private readonly sender: OutboxSender;
  /** New on each launch, so that two devices or browser tabs never share a sequence. */
  private readonly streamId: string;

  constructor(uid: string, services: OutboxServices) {
    this.services = services;
    this.streamId = services.createId();
    this.store = new OutboxStore(uid, services.storage, services.reportError);
    this.sender = new OutboxSender(this.store, this.streamId, services);
    this.state = this.store.state;
  }

  flushQueues(): Promise<void> {
    return this.sender.flushQueues();
  }

  /** Queues all of `changes`, or rejects with a DomainError and queues none. */
  queueChanges(job: Job, changes: JobChange[], author: EditAuthor): Promise<void> {
    return this.queueEntries(() => {
      const entries: EditEntry[] = [];
      let currentJob = applyWaitingEdits(job, this.store.getEntries(), author);
      for (const rawChange of changes) {
        const change = jobChangeSchema.safeParse(rawChange).data;
        if (!change) throw createRefusalError('invalid');
        if (isRedundant(currentJob, change, author)) continue;
        const refusal = findRefusal(currentJob, change, author);
        if (refusal) throw createRefusalError(refusal);
        const entry = this.createEditEntry(currentJob, change);
        entries.push(entry);
        currentJob = applyWaitingEdits(currentJob, [entry], author);
      }
      return entries;
    });
  }

  /** Takes over the photo's files, and deletes them if the entry cannot be stored. */
  async queuePhoto(job: Job, photo: LocalPhoto, stage: PhotoStage): Promise<void> {
    const fields = { jobId: job.id, jobReference: job.reference, photo, stage };
    try {
      await this.queueEntries(() => [{ ...this.createBaseEntry(), kind: 'photo', ...fields }]);
    } catch (error) {
      await this.services.deletePhoto(photo).catch(this.services.reportError);
      throw error;
    }
  }

  queueMessage(threadId: string, body: string): Promise<void> {
    return this.queueEntries(() => [
      { ...this.createBaseEntry(), kind: 'message', threadId, body },
    ]);
  }

  /** Removes the edits that `serverJob` has accepted and marks those that it refused. */
  confirmEdits(serverJob: Job, authorId: string): Promise<void> {
    return this.store.runExclusive(async () => {
      const acceptedEdits: EditEntry[] = [];
      for (const edit of listWaitingEdits(this.store.getEntries(), serverJob.id)) {
        const outcome = getEditOutcome(serverJob, authorId, edit);
        if (outcome === 'waiting') continue;
        if (outcome === 'accepted') acceptedEdits.push(edit);
        else await this.store.refuseEntry(edit, createRefusalError(outcome));
      }
      await this.store.removeEntries(acceptedEdits);
    });
  }

  /** Sends a refused photo or message again. */
  retryEntry(id: string): Promise<void> {
    return this.queueEntries(() => {
      const entry = this.findRefusedEntry(id);
      return entry && entry.kind !== 'edit' ? [{ ...entry, refusal: null }] : [];
    });
  }

  /** Only a refused entry can be discarded. */
  discardEntry(id: string): Promise<void> {
    return this.store.runExclusive(async () => {
      const entry = this.findRefusedEntry(id);
      if (!entry) return;
      await this.store.removeEntries([entry]);
      if (entry.kind === 'photo') await this.services.deletePhoto(entry.photo);
    });
  }

  private findRefusedEntry(id: string): OutboxEntry | undefined {
    return this.store.getEntries().find((entry) => entry.id === id && entry.refusal);
  }

  private async queueEntries(createEntries: () => OutboxEntry[]): Promise<void> {
    await this.store.runExclusive(() => this.store.saveEntries(createEntries()));
    void this.flushQueues();
  }

  private createBaseEntry(): Pick<OutboxEntry, 'id' | 'sequence' | 'at' | 'refusal'> {
    const { createId, getNow } = this.services;
    return { id: createId(), sequence: this.store.takeSequence(), at: getNow(), refusal: null };
  }

  private createEditEntry(job: Job, change: JobChange): EditEntry {
    return {
      ...this.createBaseEntry(),
      kind: 'edit',
      jobId: job.id,
      jobReference: job.reference,
      streamId: this.streamId,
      change,
      replaces: getFieldValues(job, change)?.current ?? null,
      taskLabel: getChangedTaskLabel(job, change),
    };
  }
}
