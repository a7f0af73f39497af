import type { LocalPhoto, PhotoImages, PhotoSize } from '@/domain/photos/photo';
import { readLocalPhoto } from './photo-store';

const imagesByPhoto = new WeakMap<LocalPhoto, PhotoImages>();

/** Keeps `images` only for as long as the `photo` object is referenced, so nothing needs deleting. */
export async function writeMemoryPhoto(photo: LocalPhoto, images: PhotoImages): Promise<void> {
  imagesByPhoto.set(photo, images);
}

/** Returns the JPEG in base64, from memory or else from the device's photo store. */
export async function readPhoto(photo: LocalPhoto, size: PhotoSize): Promise<string> {
  return imagesByPhoto.get(photo)?.[size] ?? readLocalPhoto(photo, size);
}
