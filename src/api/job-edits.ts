import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';
import { DomainError } from '@/domain/common/domain-error';
import { getEditsPath, type JobEdit } from '@/domain/jobs/job-edit';
import { createId } from '../services/create-id';
import { getFirebase } from './firebase';
import { sendRequest } from './send-request';

/** Keeps one account's unsent work from going out under another account's token. */
export async function requireSignedInUser(uid: string): Promise<void> {
  const { auth } = getFirebase();
  await auth.authStateReady();
  if (auth.currentUser?.uid !== uid) throw new DomainError('common.errors.signedOut');
}

/**
 * Creates one batch document. A write-only transaction is sent now or never. `setDoc` would hold
 * the write through an outage, and its stale `sentAt` would shift every edit by that long.
 */
export function writeEditBatch(authorId: string, jobId: string, edits: JobEdit[]): Promise<void> {
  const { db } = getFirebase();
  const id = createId();
  const batch = { id, jobId, authorId, edits, receivedAt: serverTimestamp(), isFolded: false };
  return sendRequest(() =>
    runTransaction(
      db,
      async (transaction) => {
        transaction.set(doc(db, getEditsPath(jobId), id), { ...batch, sentAt: Date.now() });
      },
      { maxAttempts: 1 },
    ),
  );
}
