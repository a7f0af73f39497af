import { DomainError } from '@/domain/common/domain-error';
import { jobEditSchema, type JobEdit } from '@/domain/jobs/job-edit';
import type { LocalPhoto } from '@/domain/photos/photo';
import { isWaiting, type MessageEntry, type OutboxEntry, type PhotoEntry } from './outbox-entry';
import type { OutboxStore } from './outbox-store';
import { findSendRefusal, getQueueKey, takeBatch } from './send-policy';

/** Each operation is safe to repeat after a lost reply. */
export interface OutboxTransport {
  sendEdits: (jobId: string, edits: JobEdit[]) => Promise<void>;
  /** Resolves to the photo's document path. */
  uploadPhoto: (entry: PhotoEntry) => Promise<string>;
  sendMessage: (entry: MessageEntry) => Promise<void>;
}

export interface SenderServices {
  transport: OutboxTransport;
  deletePhoto: (photo: LocalPhoto) => Promise<void>;
  reportError: (error: unknown) => void;
}

export class OutboxSender {
  private readonly store: OutboxStore;
  private readonly streamId: string;
  private readonly services: SenderServices;
  private readonly runningQueues = new Map<string, Promise<void>>();
  /** Edits that the server has received. They stay in the store until their job shows the result. */
  private readonly deliveredEdits = new WeakSet<OutboxEntry>();

  constructor(store: OutboxStore, streamId: string, services: SenderServices) {
    this.store = store;
    this.streamId = streamId;
    this.services = services;
  }

  /** Resolves once every queue is empty or has failed. It never rejects. */
  async flushQueues(): Promise<void> {
    const entries = await this.store.runExclusive(() => this.listUnsentEntries());
    await Promise.all([...new Set(entries.map(getQueueKey))].map((key) => this.flushQueue(key)));
  }

  private listUnsentEntries(): OutboxEntry[] {
    return this.store
      .getEntries()
      .filter((entry) => isWaiting(entry) && !this.deliveredEdits.has(entry));
  }

  private flushQueue(queueKey: string): Promise<void> {
    const run = this.runningQueues.get(queueKey) ?? this.drainQueue(queueKey);
    this.runningQueues.set(queueKey, run);
    return run;
  }

  private async drainQueue(queueKey: string): Promise<void> {
    let shouldContinue = true;
    while (shouldContinue) shouldContinue = await this.sendNext(queueKey);
    this.runningQueues.delete(queueKey);
  }

  /** Resolves to false if the queue is empty or must wait for a retry. */
  private async sendNext(queueKey: string): Promise<boolean> {
    const queue = this.listUnsentEntries().filter((entry) => getQueueKey(entry) === queueKey);
    const [head] = queue;
    if (!head) return false;
    const entries =
      head.kind === 'edit' ? takeBatch(queue.filter((entry) => entry.kind === 'edit')) : [head];
    const wasAnswered = await this.sendEntries(head, entries).then(
      () => true,
      (error: unknown) => this.handleFailure(head, entries, error),
    );
    this.store.state.setState({ hasSendFailed: !wasAnswered });
    return wasAnswered;
  }

  private async sendEntries(head: OutboxEntry, entries: OutboxEntry[]): Promise<void> {
    const { transport } = this.services;
    if (head.kind === 'photo') return this.sendPhoto(head);
    if (head.kind === 'message') {
      await transport.sendMessage(head);
      return this.store.runExclusive(() => this.store.removeEntries(entries));
    }
    // Parsing strips the fields that only this device needs.
    await transport.sendEdits(
      head.jobId,
      entries.map((entry) => jobEditSchema.parse(entry)),
    );
    entries.forEach((entry) => this.deliveredEdits.add(entry));
  }

  private async sendPhoto(entry: PhotoEntry): Promise<void> {
    const { photo, stage, ...fields } = entry;
    const path = await this.services.transport.uploadPhoto(entry);
    await this.store.runExclusive(() =>
      this.store.saveEntries([
        {
          ...fields,
          kind: 'edit',
          streamId: this.streamId,
          sequence: this.store.takeSequence(),
          change: { kind: 'photo', stage, path },
          replaces: null,
          taskLabel: '',
        },
      ]),
    );
    await this.services.deletePhoto(photo).catch(this.services.reportError);
    void this.flushQueues();
  }

  /** Resolves to true if the failure was the server's final answer. */
  private async handleFailure(
    head: OutboxEntry,
    entries: OutboxEntry[],
    error: unknown,
  ): Promise<boolean> {
    const isRepeat = this.store.state.getState().hasSendFailed;
    if (!(error instanceof DomainError) && !isRepeat) this.services.reportError(error);
    const refusal = findSendRefusal(head, error);
    if (!refusal) return false;
    await this.store.runExclusive(async () => {
      for (const entry of entries) await this.store.refuseEntry(entry, refusal);
    });
    return true;
  }
}
