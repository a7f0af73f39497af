import { serverTimestamp } from 'firebase/firestore';
import { getEditsPath, type JobEdit } from '@/domain/jobs/job-edit';
import { createId } from '../services/create-id';
import { commitUnqueued } from './documents';

/** Creates one batch document. If it were queued, its stale `sentAt` would shift every edit's time. */
export function writeEditBatch(authorId: string, jobId: string, edits: JobEdit[]): Promise<void> {
  const id = createId();
  const data = {
    id,
    jobId,
    authorId,
    edits,
    sentAt: Date.now(),
    receivedAt: serverTimestamp(),
    isFolded: false,
  };
  return commitUnqueued([{ path: getEditsPath(jobId), id, data }]);
}
