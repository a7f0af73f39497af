import { getMaskedFirstName, maskContacts } from '../chat/mask-contacts';
import type { Thread } from '../chat/thread';
import type { GeoPoint } from '../geo/distance';
import { isPersonalAnswer } from '../jobs/answers';
import type { ConflictNote } from '../jobs/conflict-note';
import type { Job } from '../jobs/job';
import type { Lead } from '../requests/lead';
import type { Review } from '../reviews/review';

export const ANONYMOUS_LEAD_FIELDS: Partial<Lead> = {
  customerFirstName: '',
  summary: '',
  transcript: '',
  typedAnswers: [],
  photoUrls: [],
};

/** The stars stay, so that the shop's rating still matches its reviews. */
export const ANONYMOUS_REVIEW_FIELDS: Partial<Review> = { author: null, text: '' };

/** Leaves the shop its record of the work, with no more of the customer than a lead shows. */
export function getAnonymousJobFields(job: Job, zipCenter: GeoPoint): Partial<Job> {
  const { lat, lon } = zipCenter;
  return {
    customer: { name: getMaskedFirstName(job.customer.name), phone: '', email: '' },
    vehicle: { ...job.vehicle, plate: '', plateRegion: '' },
    description: '',
    accessNotes: '',
    notes: job.notes.map((note) => ({ ...note, text: maskContacts(note.text) })),
    formAnswers: Object.fromEntries(
      Object.entries(job.formAnswers).filter(([key]) => !isPersonalAnswer(key)),
    ),
    cancellation: job.cancellation && {
      ...job.cancellation,
      reason: maskContacts(job.cancellation.reason),
    },
    ...(job.installPlace !== 'shop' && { address: job.zip, lat, lon, isLocationApproximate: true }),
  };
}

export function anonymizeConflictNote(note: ConflictNote): ConflictNote {
  const { change } = note;
  if (change.kind === 'note') {
    return { ...note, change: { ...change, text: maskContacts(change.text) } };
  }
  if (change.kind === 'couldNotComplete') {
    return { ...note, change: { ...change, reason: maskContacts(change.reason) } };
  }
  if (change.kind === 'answer' && isPersonalAnswer(change.key)) {
    return { ...note, change: { ...change, value: '' }, previousValue: '' };
  }
  return note;
}

/** Returns the empty thread that tells the shop why it can no longer write. */
export function closeThread(thread: Thread): Thread {
  const { id, customerId, shopId, shopName, category, requestId, jobId } = thread;
  return {
    id,
    customerId,
    customerName: '',
    shopId,
    shopName,
    category,
    requestId,
    jobId,
    isClosed: true,
  };
}
