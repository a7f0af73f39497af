import type { CallInput } from '@/domain/calls';
import { MAX_JOB_PHOTOS } from '@/domain/common/limits';
import { JOBS_PATH } from '@/domain/jobs/job';
import { parsePhotoPath, type LocalPhoto } from '@/domain/photos/photo';
import { callServer } from './call-server';
import { uploadPhoto } from './photos';

/** Uploads `photos` to the job, then sends the quote. Both steps are safe to repeat. */
export async function sendExtraQuote(
  quote: Omit<CallInput<'offerExtraWork'>, 'photoIds'>,
  photos: LocalPhoto[],
  uid: string,
): Promise<void> {
  const jobPath = `${JOBS_PATH}/${quote.jobId}`;
  const photoIds: string[] = [];
  for (const photo of photos) {
    const path = await uploadPhoto(jobPath, photo, { uid, maxCount: MAX_JOB_PHOTOS });
    photoIds.push(parsePhotoPath(path).id);
  }
  await callServer('offerExtraWork', { ...quote, photoIds });
}
