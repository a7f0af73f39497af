import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { foldJobEdits } from '@/functions/jobs/fold-job-edits';
import { buildEdits } from './job-edits';

/** Stores a batch as the outbox would. No trigger fires in a test server's project. */
export async function insertEditBatch({ context }, author, jobId, edits) {
  const id = randomUUID();
  await context.db.doc(`jobs/${jobId}/edits/${id}`).create({
    id,
    jobId,
    authorId: author.id,
    edits,
    sentAt: context.getNow(),
    receivedAt: FieldValue.serverTimestamp(),
    isFolded: false,
  });
}

export async function foldChanges(server, author, jobId, changes) {
  await insertEditBatch(server, author, jobId, buildEdits(changes, server.context.getNow()));
  await foldJobEdits(server.context, jobId);
}
