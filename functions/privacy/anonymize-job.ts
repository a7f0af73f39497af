import { getExtraQuotesPath } from '@/domain/extra-work/extra-quote';
import { queryExtraQuotes } from '@/domain/extra-work/queries';
import { getConflictNotesPath } from '@/domain/jobs/conflict-note';
import { JOBS_PATH, type Job } from '@/domain/jobs/job';
import { getEditsPath } from '@/domain/jobs/job-edit';
import { anonymizeConflictNote, getAnonymousJobFields } from '@/domain/privacy/anonymize';
import { queryJobConflictNotes } from '@/domain/privacy/queries';
import type { ServerContext } from '../core/context';
import { getReference, requireDocument, runQuery } from '../core/database';
import { foldJobEdits } from '../jobs/fold-job-edits';
import { requireZipArea } from '../shops/shop-location';
import { listAllRecords } from './list-records';

/** Removes the customer from a closed job, and from every record that copies a part of it. */
export async function anonymizeJob(context: ServerContext, { id, shopId }: Job): Promise<void> {
  const { db, getNow } = context;
  // Folded first, so that deleting the batches loses none of the fitter's work.
  await foldJobEdits(context, id);
  await db.recursiveDelete(db.collection(getEditsPath(id)));

  await db.runTransaction(async (transaction) => {
    const jobReference = getReference(db, JOBS_PATH, id);
    const job = await requireDocument(jobReference, transaction);
    const notes = await listAllRecords(db, queryJobConflictNotes(shopId, id));
    const quotes = await runQuery(db, queryExtraQuotes(id));

    const fields = getAnonymousJobFields(job, requireZipArea(job.zip));
    transaction.update(jobReference, { ...fields, updatedAt: getNow() });
    for (const note of notes) {
      transaction.set(
        getReference(db, getConflictNotesPath(shopId), note.id),
        anonymizeConflictNote(note),
      );
    }
    for (const quote of quotes) {
      transaction.update(getReference(db, getExtraQuotesPath(id), quote.id), { description: '' });
    }
  });
}
