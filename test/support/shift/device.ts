import { DomainError } from '@/domain/common/domain-error';
import { Outbox } from '@/src/offline/outbox';
import { applyWaitingEdits } from '@/src/offline/outbox-entry';
import { createMemoryStorage } from '../memory-storage';

/** A phone that runs the real outbox over a link that is `up`, `down` or `losingReplies`. */
export class SimulatedDevice {
  link = 'up';
  storage = createMemoryStorage();
  /** Every entry that the outbox accepted, as first queued, with the true time. */
  queuedEntries = new Map();
  localPhotoIds = new Set();
  unexpectedErrors = [];
  idCount = 0;

  constructor({ author, server, jobs, clockErrorMs }) {
    Object.assign(this, { author, server, clockErrorMs, savedJobs: [...jobs] });
    this.restart();
  }

  getNow() {
    return this.server.clock.now + this.clockErrorMs;
  }

  createId() {
    return `${this.author.role}-${++this.idCount}`;
  }

  async sendRequest(handleRequest) {
    if (this.link === 'down') throw new DomainError('common.errors.unreachable');
    const reply = await handleRequest();
    if (this.link === 'losingReplies') throw new DomainError('common.errors.unreachable');
    return reply;
  }

  /** Keeps the storage and discards the outbox's in-memory state. */
  restart() {
    const { author, server } = this;
    this.outbox = new Outbox(author.id, {
      storage: this.storage,
      createId: () => this.createId(),
      getNow: () => this.getNow(),
      deletePhoto: async (photo) => void this.localPhotoIds.delete(photo.id),
      reportError: (error) => this.unexpectedErrors.push(error),
      transport: {
        sendEdits: (jobId, edits) =>
          this.sendRequest(() =>
            server.receiveBatch({ jobId, author, edits, sentAt: this.getNow() }),
          ),
        uploadPhoto: (entry) => this.sendRequest(() => server.receivePhoto(entry)),
        sendMessage: (entry) => this.sendRequest(() => server.receiveMessage(entry)),
      },
    });
    this.outbox.state.subscribe(({ entries }) => {
      for (const entry of entries.filter(({ id }) => !this.queuedEntries.has(id))) {
        this.queuedEntries.set(entry.id, { ...entry, trueTime: server.clock.now });
      }
    });
  }

  getEntries() {
    return this.outbox.state.getState().entries;
  }

  getShownJob(jobIndex) {
    return applyWaitingEdits(this.savedJobs[jobIndex], this.getEntries(), this.author);
  }

  async receiveJob(jobIndex) {
    if (this.link === 'down') return;
    this.savedJobs[jobIndex] = await this.server.database.readJob(this.savedJobs[jobIndex].id);
    await this.outbox.confirmEdits(this.savedJobs[jobIndex], this.author.id);
  }
}
