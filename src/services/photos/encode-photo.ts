import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { PhotoImages } from '@/domain/photos/photo';
import { fitImageSize, shrinkPhoto, type JpegSettings } from '@/domain/photos/shrink-photo';

async function encodeJpeg(original: ImageRef, settings: JpegSettings): Promise<string> {
  const context = ImageManipulator.manipulate(original);
  const image = await context.resize(fitImageSize(original, settings.longSidePx)).renderAsync();
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: settings.quality });
    const temporaryFile = new File(uri);
    const base64 = await temporaryFile.base64();
    temporaryFile.delete();
    return base64;
  } finally {
    image.release();
    context.release();
  }
}

/** Re-encodes the pixels of the image at `uri`, which strips its EXIF location data. */
export async function encodePhoto(uri: string): Promise<PhotoImages> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  try {
    return await shrinkPhoto((settings) => encodeJpeg(original, settings));
  } finally {
    // A decoded camera photo holds tens of megabytes that the JavaScript collector cannot see.
    original.release();
    context.release();
  }
}
