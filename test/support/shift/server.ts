import { isJobActive } from '@/domain/jobs/job-work';

/** Passes requests to `database`, in memory or the emulator's, and records the order of writes. */
export class RecordingServer {
  batches = [];
  unfoldedEdits = [];
  /** Each edit's first arrival and each cancellation, in the order in which the job met them. */
  history = [];
  photoIdsByJob = {};
  messageIds = new Set();
  arrivedEditIds = new Set();

  constructor(database, clock) {
    Object.assign(this, { database, clock });
  }

  async receiveBatch(batch) {
    this.batches.push(batch);
    for (const edit of batch.edits.filter(({ id }) => !this.arrivedEditIds.has(id))) {
      this.arrivedEditIds.add(edit.id);
      this.unfoldedEdits.push({ jobId: batch.jobId, authorId: batch.author.id, edit });
    }
    await this.database.writeBatch({ ...batch, receivedAt: this.clock.now });
    // Firestore never gives two commits the same time.
    this.clock.now += 1;
  }

  receivePhoto({ jobId, photo }) {
    const photoIds = (this.photoIdsByJob[jobId] ??= []);
    if (!photoIds.includes(photo.id)) photoIds.push(photo.id);
    return `jobs/${jobId}/photos/${photoIds.indexOf(photo.id)}`;
  }

  receiveMessage({ id }) {
    this.messageIds.add(id);
  }

  async fireTrigger(jobId) {
    await this.database.foldBatches(jobId);
    this.history.push(...this.unfoldedEdits.filter((arrival) => arrival.jobId === jobId));
    this.unfoldedEdits = this.unfoldedEdits.filter((arrival) => arrival.jobId !== jobId);
  }

  async cancelJob(jobId) {
    const job = await this.database.readJob(jobId);
    if (!isJobActive(job)) return;
    await this.database.updateJob(jobId, {
      status: 'cancelled',
      statusHistory: [...job.statusHistory, { status: 'cancelled', at: this.clock.now }],
      cancellation: { by: 'customer', couldNotComplete: false, reason: '' },
    });
    this.history.push({ jobId, isCancellation: true });
  }

  async reassignJob(jobId, fitterId) {
    await this.database.updateJob(jobId, { fitterId });
    this.history.push({ jobId, isReassignment: true });
  }
}
