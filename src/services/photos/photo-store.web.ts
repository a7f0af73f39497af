import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import { DomainError } from '@/domain/common/domain-error';
import type { LocalPhoto, PhotoImages, PhotoSize } from '@/domain/photos/photo';

const store = createStore('lugline-photos', 'photos');

function getKey({ ownerId, id }: LocalPhoto): string {
  return `${ownerId}/${id}`;
}

export function writeLocalPhoto(photo: LocalPhoto, images: PhotoImages): Promise<void> {
  return set(getKey(photo), images, store);
}

/** Returns the JPEG in base64. */
export async function readLocalPhoto(photo: LocalPhoto, size: PhotoSize): Promise<string> {
  const images = await get<PhotoImages>(getKey(photo), store);
  if (!images) throw new DomainError('photos.errors.missing');
  return images[size];
}

export function deleteLocalPhoto(photo: LocalPhoto): Promise<void> {
  return del(getKey(photo), store);
}

export async function deleteLocalPhotos(ownerId: string): Promise<void> {
  const ownerKeys = (await keys<string>(store)).filter((key) => key.startsWith(`${ownerId}/`));
  await delMany(ownerKeys, store);
}
