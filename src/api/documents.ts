import {
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  setDoc,
  startAfter,
  updateDoc,
  where,
  type DocumentData,
  type DocumentReference,
  type Query,
  type Transaction,
  type WithFieldValue,
} from 'firebase/firestore';
import type { CollectionPath, QuerySpec } from '@/domain/common/collections';
import { convertFirebaseError } from './errors';
import { getDatabase, waitForConnectionRestart } from './database';
import { sendRequest } from './send-request';

export interface LiveObserver<T> {
  onData: (data: T) => void;
  onError: (error: unknown) => void;
}

export type Unsubscribe = () => void;

interface DocumentWrite<T> {
  path: CollectionPath<T>;
  id: string;
  data: WithFieldValue<NoInfer<T>>;
}

// Without it, a listener is not told when the server confirms an empty result.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function getReference(path: string, id: string): DocumentReference {
  return doc(getDatabase(), path, id);
}

function buildQuery<T>(spec: QuerySpec<T>): Query {
  return query(
    collection(getDatabase(), spec.path),
    ...(spec.where ?? []).map(([field, operator, value]) => where(field, operator, value)),
    ...(spec.orderBy ?? []).map(([field, direction]) => orderBy(field, direction)),
    ...(spec.startAfter ? [startAfter(...spec.startAfter)] : []),
    limit(spec.limit),
  );
}

/** Reports only what the server has confirmed: the cache cannot tell "missing" from "not loaded". */
export function watchDocument<T>(
  path: CollectionPath<T>,
  id: string,
  observer: LiveObserver<T | null>,
): Unsubscribe {
  return onSnapshot(getReference(path, id), LISTEN_OPTIONS, {
    next: (snapshot) => {
      if (!snapshot.metadata.fromCache) observer.onData((snapshot.data() as T | undefined) ?? null);
    },
    error: (error) => observer.onError(convertFirebaseError(error)),
  });
}

/** Reports only complete results. An unchanged document keeps its object identity between reports. */
export function watchQuery<T>(spec: QuerySpec<T>, observer: LiveObserver<T[]>): Unsubscribe {
  const documentsById = new Map<string, T>();
  let hasUnreportedChanges = true;
  return onSnapshot(buildQuery(spec), LISTEN_OPTIONS, {
    next: (snapshot) => {
      for (const change of snapshot.docChanges()) {
        if (change.type === 'removed') documentsById.delete(change.doc.id);
        else documentsById.set(change.doc.id, change.doc.data() as T);
        hasUnreportedChanges = true;
      }
      if (snapshot.metadata.fromCache || !hasUnreportedChanges) return;
      hasUnreportedChanges = false;
      observer.onData(snapshot.docs.map(({ id }) => documentsById.get(id) as T));
    },
    error: (error) => observer.onError(convertFirebaseError(error)),
  });
}

export async function fetchDocument<T>(path: CollectionPath<T>, id: string): Promise<T | null> {
  await waitForConnectionRestart();
  const snapshot = await sendRequest(() => getDocFromServer(getReference(path, id)));
  return (snapshot.data() as T | undefined) ?? null;
}

export async function fetchQuery<T>(spec: QuerySpec<T>): Promise<T[]> {
  await waitForConnectionRestart();
  const snapshot = await sendRequest(() => getDocsFromServer(buildQuery(spec)));
  return snapshot.docs.map((document) => document.data() as T);
}

/** One plain request, which does not wait for the listeners' connection. */
export async function fetchCount<T>(spec: QuerySpec<T>): Promise<number> {
  const snapshot = await sendRequest(() => getCountFromServer(buildQuery(spec)));
  return snapshot.data().count;
}

export function setDocument<T>(
  path: CollectionPath<T>,
  id: string,
  data: NoInfer<T>,
): Promise<void> {
  return sendRequest(() => setDoc(getReference(path, id), data as DocumentData));
}

/** Commits `writes` now or never, as a write-only transaction. `setDoc` waits through an outage. */
export function commitUnqueued<T>(writes: DocumentWrite<T>[]): Promise<void> {
  async function setDocuments(transaction: Transaction): Promise<void> {
    for (const { path, id, data } of writes)
      transaction.set(getReference(path, id), data as DocumentData);
  }
  return sendRequest(() => runTransaction(getDatabase(), setDocuments, { maxAttempts: 1 }));
}

export function updateDocument<T>(
  path: CollectionPath<T>,
  id: string,
  changes: Partial<NoInfer<T>>,
): Promise<void> {
  return sendRequest(() => updateDoc(getReference(path, id), changes as DocumentData));
}

export function deleteDocument<T>(path: CollectionPath<T>, id: string): Promise<void> {
  return sendRequest(() => deleteDoc(getReference(path, id)));
}
