import { MAX_VERIFICATION_PHOTOS } from '@/domain/common/limits';
import type { LocalPhoto } from '@/domain/photos/photo';
import { getVerificationDocumentPath } from '@/domain/verification/verification';
import { callServer } from './call-server';
import { uploadPhoto } from './photos';

/** Submits exactly `photos`: a refused submission or an interrupted upload is cleared first. */
export async function submitVerificationPhotos(
  shopId: string,
  uid: string,
  photos: LocalPhoto[],
): Promise<void> {
  await callServer('withdrawVerification', {});
  for (const photo of photos) {
    await uploadPhoto(getVerificationDocumentPath(shopId), photo, {
      uid,
      maxCount: MAX_VERIFICATION_PHOTOS,
    });
  }
  await callServer('submitVerification', {});
}
