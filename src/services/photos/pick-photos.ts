import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { DomainError } from '@/domain/common/domain-error';
import type { LocalPhoto } from '@/domain/photos/photo';
import { reportError } from '../crash-reports';
import { createId } from '../create-id';
import { encodePhoto } from './encode-photo';
import { deleteLocalPhoto, writeLocalPhoto } from './photo-store';

export type ImageSource = 'camera' | 'library';

async function launchCamera(): Promise<ImagePickerResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new DomainError('photos.errors.cameraDenied');
  return launchCameraAsync({ mediaTypes: 'images' }).catch(() => {
    throw new DomainError('photos.errors.cameraUnavailable');
  });
}

// The system's photo picker needs no permission: the app sees only what was chosen.
function launchLibrary(maxCount: number): Promise<ImagePickerResult> {
  return launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  }).catch(() => {
    throw new DomainError('photos.errors.unreadable');
  });
}

/** Returns the URIs of the chosen images. A browser or an old Android may exceed `maxCount`. */
export async function pickImages(source: ImageSource, maxCount: number): Promise<string[]> {
  const { assets } = await (source === 'camera' ? launchCamera() : launchLibrary(maxCount));
  return (assets ?? []).map((asset) => asset.uri);
}

/** Shrinks the image at `uri` and keeps it on this device for the account `ownerId`. */
export async function importPhoto(
  uri: string,
  ownerId: string,
  writePhoto = writeLocalPhoto,
): Promise<LocalPhoto> {
  const images = await encodePhoto(uri).catch(() => {
    throw new DomainError('photos.errors.unreadable');
  });
  const photo = { id: createId(), ownerId };
  try {
    await writePhoto(photo, images);
  } catch {
    await deleteLocalPhoto(photo).catch(reportError);
    throw new DomainError('photos.errors.storageFull');
  }
  return photo;
}
