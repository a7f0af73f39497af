import AsyncStorage from '@react-native-async-storage/async-storage';
import type { LocalPhoto } from '@/domain/photos/photo';
import type { DraftKind, RequestDraft } from '@/domain/requests/draft';

function getStorageKey(uid: string, name: string): string {
  return `requestDrafts.${uid}.${name}`;
}

async function readValue<T>(key: string): Promise<T | null> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : (JSON.parse(json) as T);
}

function writeValue(key: string, value: unknown): Promise<void> {
  return value === null
    ? AsyncStorage.removeItem(key)
    : AsyncStorage.setItem(key, JSON.stringify(value));
}

export function readDraft(uid: string, kind: DraftKind): Promise<RequestDraft | null> {
  return readValue(getStorageKey(uid, kind));
}

/** A null `draft` deletes the stored one. */
export function writeDraft(
  uid: string,
  kind: DraftKind,
  draft: RequestDraft | null,
): Promise<void> {
  return writeValue(getStorageKey(uid, kind), draft);
}

/** Returns a sent request's photos that are not uploaded yet. */
export async function readPendingPhotos(uid: string, requestId: string): Promise<LocalPhoto[]> {
  return (await readValue<LocalPhoto[]>(getStorageKey(uid, `photos.${requestId}`))) ?? [];
}

export function writePendingPhotos(
  uid: string,
  requestId: string,
  photos: LocalPhoto[],
): Promise<void> {
  return writeValue(getStorageKey(uid, `photos.${requestId}`), photos.length > 0 ? photos : null);
}
