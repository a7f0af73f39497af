import { DomainError, hasErrorCode } from '@/domain/common/domain-error';
import { MAX_JOB_PHOTOS } from '@/domain/common/limits';
import { JOBS_PATH } from '@/domain/jobs/job';
import { requireSignedInUser } from '../api/auth';
import { callServer } from '../api/call-server';
import { writeEditBatch } from '../api/job-edits';
import { uploadPhoto } from '../api/photos';
import { readLocalPhoto } from '../services/photos/photo-store';
import type { PhotoEntry } from './outbox-entry';
import type { OutboxTransport } from './outbox-sender';

interface HandInResult {
  isHandedIn: boolean;
}

async function handInPhoto({ jobId, photo, stage, at }: PhotoEntry): Promise<HandInResult> {
  return callServer('handInJobPhoto', {
    jobId,
    photoId: photo.id,
    stage,
    at,
    full: await readLocalPhoto(photo, 'full'),
    thumbnail: await readLocalPhoto(photo, 'thumbnail'),
    sentAt: Date.now(),
  });
}

/** Where the rules refuse `send` because `uid` has left the shop, `handIn` delivers the work instead. */
async function sendOrHandIn<T>(
  uid: string,
  send: () => Promise<T>,
  handIn: () => Promise<HandInResult>,
): Promise<T> {
  await requireSignedInUser(uid);
  try {
    return await send();
  } catch (error) {
    if (!hasErrorCode(error, 'common.errors.forbidden')) throw error;
    await requireSignedInUser(uid);
    const { isHandedIn } = await handIn();
    throw isHandedIn ? new DomainError('fitter.errors.removed') : error;
  }
}

function convertHandInError(error: unknown): never {
  const isClosed = hasErrorCode(error, 'common.errors.notFound');
  throw isClosed ? new DomainError('fitter.errors.handInClosed') : error;
}

export function createTransport(uid: string): OutboxTransport {
  return {
    sendEdits: (jobId, edits) =>
      sendOrHandIn(
        uid,
        () => writeEditBatch(uid, jobId, edits),
        () =>
          callServer('handInJobEdits', { jobId, edits, sentAt: Date.now() }).catch(
            convertHandInError,
          ),
      ),
    uploadPhoto: (entry) =>
      sendOrHandIn(
        uid,
        () =>
          uploadPhoto(`${JOBS_PATH}/${entry.jobId}`, entry.photo, {
            uid,
            maxCount: MAX_JOB_PHOTOS,
          }),
        () => handInPhoto(entry).catch(convertHandInError),
      ),
    sendMessage: async ({ id, threadId, body, at }) => {
      await requireSignedInUser(uid);
      await callServer('sendMessage', { threadId, messageId: id, body, at, sentAt: Date.now() });
    },
  };
}
