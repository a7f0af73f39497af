import { hasErrorCode } from '@/domain/common/domain-error';
import { MAX_REQUEST_PHOTOS } from '@/domain/common/limits';
import type { LocalPhoto } from '@/domain/photos/photo';
import { queryOwnRequest } from '@/domain/requests/queries';
import { getRequestPath } from '@/domain/requests/request';
import { omitHiddenFields, type RequestFormValues } from '@/domain/requests/request-form';
import { reportError } from '../services/crash-reports';
import { deleteLocalPhoto } from '../services/photos/photo-store';
import { writePendingPhotos } from '../services/request-drafts';
import { callServer } from './call-server';
import { watchQuery, type Unsubscribe } from './documents';
import { uploadPhoto } from './photos';

/**
 * Resolves as soon as the request is stored. The call itself returns only after every shop has
 * been notified, and the first quotes arrive well before that.
 */
export async function submitRequest(uid: string, values: RequestFormValues): Promise<void> {
  let stopWatch: Unsubscribe | undefined;
  const stored = new Promise<void>((resolve) => {
    stopWatch = watchQuery(queryOwnRequest(uid, values.requestId), {
      onData: (requests) => requests.length > 0 && resolve(),
      onError: reportError,
    });
  });
  try {
    await Promise.race([stored, callServer('createRequest', omitHiddenFields(values))]);
  } finally {
    stopWatch?.();
  }
}

/** Safe to repeat. Returns how many of `photos` were no longer on the device. */
export async function uploadRequestPhotos(
  uid: string,
  requestId: string,
  photos: LocalPhoto[],
): Promise<number> {
  let missingCount = 0;
  for (const photo of photos) {
    try {
      await uploadPhoto(getRequestPath(requestId), photo, { uid, maxCount: MAX_REQUEST_PHOTOS });
    } catch (error) {
      if (!hasErrorCode(error, 'photos.errors.missing')) throw error;
      missingCount += 1;
    }
  }
  await callServer('attachRequestPhotos', { requestId });
  await writePendingPhotos(uid, requestId, []);
  await Promise.all(photos.map(deleteLocalPhoto));
  return missingCount;
}
