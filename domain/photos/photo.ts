import type { CollectionPath } from '../common/collections';

/** A JPEG in one document. Its thumbnail has the same ID in the sibling collection. */
export interface Photo {
  /** A number from "0", which lets the rules cap the count. */
  id: string;
  uploaderId: string;
  /** Lets a retried upload recognise its own earlier write. */
  uploadId: string;
  base64: string;
}

/** `parentPath` is the document path of a request, a job or a shop's verification. */
export function getPhotosPath(parentPath: string): CollectionPath<Photo> {
  return `${parentPath}/photos`;
}

export function getThumbnailsPath(parentPath: string): CollectionPath<Photo> {
  return `${parentPath}/thumbnails`;
}

/** A shrunk photo kept on this device. It is plain data, so an outbox or a draft can store it. */
export interface LocalPhoto {
  id: string;
  ownerId: string;
}

export type PhotoSize = 'full' | 'thumbnail';

/** A photo's JPEGs, in base64. */
export type PhotoImages = Record<PhotoSize, string>;

/** Splits an entry of `photoUrls`, which is `<parentPath>/photos/<id>`. */
export function parsePhotoPath(path: string): { parentPath: string; id: string } {
  const segments = path.split('/');
  return { parentPath: segments.slice(0, -2).join('/'), id: segments.at(-1) ?? '' };
}
