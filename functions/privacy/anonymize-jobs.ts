import { getExtraQuotesPath } from '@/domain/extra-work/extra-quote';
import { getConflictNotesPath } from '@/domain/jobs/conflict-note';
import { JOBS_PATH } from '@/domain/jobs/job';
import { anonymizeConflictNote, getAnonymousJobFields } from '@/domain/privacy/anonymize';
import {
  queryJobConflictNotes,
  queryJobEditBatches,
  queryJobExtraQuotes,
} from '@/domain/privacy/queries';
import type { ServerContext } from '../core/context';
import { deleteQueryResults, findDocuments, getReference } from '../core/database';
import { requireZipArea } from '../geo/zip-table';
import { foldJobEdits } from '../jobs/fold-job-edits';
import { listAllRecords } from './list-records';

/** Folds first, so that none of the fitter's work is lost. */
async function deleteEditBatches(context: ServerContext, jobIds: string[]): Promise<void> {
  const query = queryJobEditBatches(jobIds);
  for (const { jobId, isFolded } of await listAllRecords(context.db, query)) {
    if (!isFolded) await foldJobEdits(context, jobId);
  }
  await deleteQueryResults(context.db, query);
}

/**
 * Removes the customer from at most `MAX_IN_FILTER_VALUES` closed jobs, and from every record that
 * copies a part of them.
 */
export async function anonymizeJobs(context: ServerContext, jobIds: string[]): Promise<void> {
  const { db, getNow } = context;
  await deleteEditBatches(context, jobIds);

  await db.runTransaction(async (transaction) => {
    const references = jobIds.map((id) => getReference(db, JOBS_PATH, id));
    const jobs = (await findDocuments(references, transaction)).filter((job) => job !== null);
    const notes = await listAllRecords(db, queryJobConflictNotes(jobIds));
    const quotes = await listAllRecords(db, queryJobExtraQuotes(jobIds));

    for (const job of jobs) {
      const fields = getAnonymousJobFields(job, requireZipArea(job.zip));
      transaction.update(getReference(db, JOBS_PATH, job.id), { ...fields, updatedAt: getNow() });
      for (const note of notes.filter(({ jobId }) => jobId === job.id)) {
        const reference = getReference(db, getConflictNotesPath(job.shopId), note.id);
        transaction.set(reference, anonymizeConflictNote(note));
      }
    }
    for (const { jobId, id } of quotes) {
      transaction.update(getReference(db, getExtraQuotesPath(jobId), id), { description: '' });
    }
  });
}
