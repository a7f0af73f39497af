import type { QuerySpec } from '../common/collections';
import { getThumbnailsPath, type Photo } from './photo';

export function queryThumbnails(parentPath: string, limit: number): QuerySpec<Photo> {
  return { path: getThumbnailsPath(parentPath), limit };
}

export function queryUploadedThumbnail(parentPath: string, uploadId: string): QuerySpec<Photo> {
  return { path: getThumbnailsPath(parentPath), where: [['uploadId', '==', uploadId]], limit: 1 };
}
