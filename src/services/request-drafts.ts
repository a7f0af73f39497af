import type { LocalPhoto } from '@/domain/photos/photo';
import type { DraftKind, RequestDraft } from '@/domain/requests/draft';
import { readStoredJson, writeStoredJson } from './json-storage';

function getStorageKey(uid: string, name: string): string {
  return `requestDrafts.${uid}.${name}`;
}

export function readDraft(uid: string, kind: DraftKind): Promise<RequestDraft | null> {
  return readStoredJson(getStorageKey(uid, kind));
}

/** A null `draft` deletes the stored one. */
export function writeDraft(
  uid: string,
  kind: DraftKind,
  draft: RequestDraft | null,
): Promise<void> {
  return writeStoredJson(getStorageKey(uid, kind), draft);
}

/** Returns a sent request's photos that are not uploaded yet. */
export async function readPendingPhotos(uid: string, requestId: string): Promise<LocalPhoto[]> {
  return (await readStoredJson<LocalPhoto[]>(getStorageKey(uid, `photos.${requestId}`))) ?? [];
}

export function writePendingPhotos(
  uid: string,
  requestId: string,
  photos: LocalPhoto[],
): Promise<void> {
  return writeStoredJson(
    getStorageKey(uid, `photos.${requestId}`),
    photos.length > 0 ? photos : null,
  );
}
