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
