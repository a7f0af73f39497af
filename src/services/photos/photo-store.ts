import { Directory, File, Paths } from 'expo-file-system';
import { DomainError } from '@/domain/common/domain-error';
import type { LocalPhoto, PhotoImages, PhotoSize } from '@/domain/photos/photo';

// Not the cache directory, which the system may empty while a photo still waits to be sent.
function getDirectory(...ids: string[]): Directory {
  return new Directory(Paths.document, 'photos', ...ids);
}

function getFile(photo: LocalPhoto, size: PhotoSize): File {
  return new File(getDirectory(photo.ownerId, photo.id), `${size}.jpg`);
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export async function writeLocalPhoto(photo: LocalPhoto, images: PhotoImages): Promise<void> {
  getDirectory(photo.ownerId, photo.id).create({ intermediates: true, idempotent: true });
  getFile(photo, 'full').write(images.full, { encoding: 'base64' });
  getFile(photo, 'thumbnail').write(images.thumbnail, { encoding: 'base64' });
}

/** Returns the JPEG in base64. */
export async function readLocalPhoto(photo: LocalPhoto, size: PhotoSize): Promise<string> {
  const file = getFile(photo, size);
  if (!file.exists) throw new DomainError('photos.errors.missing');
  return file.base64();
}

export async function deleteLocalPhoto(photo: LocalPhoto): Promise<void> {
  deleteDirectory(getDirectory(photo.ownerId, photo.id));
}

export async function deleteLocalPhotos(ownerId: string): Promise<void> {
  deleteDirectory(getDirectory(ownerId));
}
