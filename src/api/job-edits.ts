import { serverTimestamp } from 'firebase/firestore';
import { DomainError } from '@/domain/common/domain-error';
import { getEditsPath, type JobEdit } from '@/domain/jobs/job-edit';
import { createId } from '../services/create-id';
import { setDocumentUnqueued } from './documents';
import { getFirebase } from './firebase';

/** Keeps one account's unsent work from going out under another account's token. */
export async function requireSignedInUser(uid: string): Promise<void> {
  const { auth } = getFirebase();
  await auth.authStateReady();
  if (auth.currentUser?.uid !== uid) throw new DomainError('common.errors.signedOut');
}

/** Creates one batch document. If it were queued, its stale `sentAt` would shift every edit's time. */
export function writeEditBatch(authorId: string, jobId: string, edits: JobEdit[]): Promise<void> {
  const id = createId();
  return setDocumentUnqueued(getEditsPath(jobId), id, {
    id,
    jobId,
    authorId,
    edits,
    sentAt: Date.now(),
    receivedAt: serverTimestamp(),
    isFolded: false,
  });
}
