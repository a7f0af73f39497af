import { DomainError, hasErrorCode } from '@/domain/common/domain-error';
import {
  getPhotosPath,
  getThumbnailsPath,
  parsePhotoPath,
  type LocalPhoto,
  type Photo,
  type PhotoSize,
} from '@/domain/photos/photo';
import { queryThumbnails, queryUploadedThumbnail } from '@/domain/photos/queries';
import { readPhoto } from '../services/photos/memory-photos';
import { commitUnqueued, fetchCount, fetchDocument, fetchQuery } from './documents';

function getCollectionPath(parentPath: string, size: PhotoSize): ReturnType<typeof getPhotosPath> {
  return size === 'full' ? getPhotosPath(parentPath) : getThumbnailsPath(parentPath);
}

async function writePhoto(
  parentPath: string,
  photo: LocalPhoto,
  fields: Omit<Photo, 'base64'>,
): Promise<void> {
  const writes = (['full', 'thumbnail'] as const).map(async (size) => ({
    path: getCollectionPath(parentPath, size),
    id: fields.id,
    data: { ...fields, base64: await readPhoto(photo, size) },
  }));
  await commitUnqueued(await Promise.all(writes));
}

async function findUploadedId(parentPath: string, photo: LocalPhoto): Promise<string | undefined> {
  const spec = queryUploadedThumbnail(parentPath, photo.id);
  if ((await fetchCount(spec)) === 0) return undefined;
  return (await fetchQuery(spec))[0]?.id;
}

/**
 * Stores `photo` and its thumbnail under the next free number and returns the document's path.
 * A retry returns the path of the earlier upload. The caller deletes the local copy.
 */
export async function uploadPhoto(
  parentPath: string,
  photo: LocalPhoto,
  { uid, maxCount }: { uid: string; maxCount: number },
): Promise<string> {
  const refusedIds = new Set<string>();
  for (;;) {
    // Counted first, so that a late write of an earlier attempt collides with this one.
    const photoCount = await fetchCount(queryThumbnails(parentPath, maxCount));
    const uploadedId = await findUploadedId(parentPath, photo);
    if (uploadedId) return `${getPhotosPath(parentPath)}/${uploadedId}`;
    if (photoCount === maxCount)
      throw new DomainError('photos.errors.limitReached', { limit: maxCount });

    // A parent's photos are only ever deleted together, so their numbers have no gaps.
    const id = String(photoCount);
    try {
      await writePhoto(parentPath, photo, { id, uploaderId: uid, uploadId: photo.id });
      return `${getPhotosPath(parentPath)}/${id}`;
    } catch (error) {
      // The rules also refuse a number that another upload just took. Twice means no access.
      if (!hasErrorCode(error, 'common.errors.forbidden') || refusedIds.has(id)) throw error;
      refusedIds.add(id);
    }
  }
}

/** Returns the JPEG of an entry of `photoUrls`, in base64. */
export async function fetchPhoto(path: string, size: PhotoSize): Promise<string> {
  const { parentPath, id } = parsePhotoPath(path);
  const photo = await fetchDocument(getCollectionPath(parentPath, size), id);
  if (!photo) throw new DomainError('photos.errors.missing');
  return photo.base64;
}
