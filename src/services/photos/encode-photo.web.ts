import type { PhotoImages } from '@/domain/photos/photo';
import { fitImageSize, shrinkPhoto, type JpegSettings } from '@/domain/photos/shrink-photo';
import { colors } from '@/src/constants/theme';

// expo-image-manipulator resamples in JavaScript on the web, which blocks the page on a large photo.
async function encodeJpeg(original: HTMLImageElement, settings: JpegSettings): Promise<string> {
  const { width, height } = fitImageSize(original, settings.longSidePx);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a ${width}x${height} canvas.`);
  // JPEG would turn a scan's transparent background black.
  context.fillStyle = colors.text;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, width, height);
  const dataUrl = canvas.toDataURL('image/jpeg', settings.quality);
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}

/** Re-encodes the pixels of the image at `uri`, which strips its EXIF location data. */
export async function encodePhoto(uri: string): Promise<PhotoImages> {
  const original = Object.assign(new Image(), { src: uri });
  await original.decode();
  return shrinkPhoto((settings) => encodeJpeg(original, settings));
}
