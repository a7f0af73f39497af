import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  GrpcStatus,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import type { CollectionPath, QuerySpec } from '@/domain/common/collections';
import { DomainError } from '@/domain/common/domain-error';

export function getReference<T>(
  db: Firestore,
  path: CollectionPath<T>,
  id: string,
): DocumentReference<T> {
  return (db.collection(path) as CollectionReference<T>).doc(id);
}

export async function findDocument<T>(
  reference: DocumentReference<T>,
  transaction?: Transaction,
): Promise<T | null> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data() ?? null;
}

export async function requireDocument<T>(
  reference: DocumentReference<T>,
  transaction?: Transaction,
): Promise<T> {
  const document = await findDocument(reference, transaction);
  if (document === null) throw new DomainError('common.errors.notFound');
  return document;
}

/** Reads `references` in one round trip. The result has the same order, with null for a missing one. */
export async function findDocuments<T>(
  references: DocumentReference<T>[],
  transaction?: Transaction,
): Promise<(T | null)[]> {
  const [first] = references;
  if (!first) return [];
  const untypedReferences = references as DocumentReference[];
  const snapshots = await (transaction ?? first.firestore).getAll(...untypedReferences);
  return snapshots.map((snapshot) => (snapshot.data() as T | undefined) ?? null);
}

export function buildQuery<T>(db: Firestore, spec: QuerySpec<T>): Query<T> {
  let query: Query = spec.isCollectionGroup
    ? db.collectionGroup(spec.path)
    : db.collection(spec.path);
  if (spec.select) query = query.select(...spec.select);
  for (const [field, operator, value] of spec.where ?? [])
    query = query.where(field, operator, value);
  for (const [field, direction] of spec.orderBy ?? []) query = query.orderBy(field, direction);
  if (spec.startAfter) query = query.startAfter(...spec.startAfter);
  return query.limit(spec.limit) as unknown as Query<T>;
}

export async function runQuery<T>(
  db: Firestore,
  spec: QuerySpec<T>,
  transaction?: Transaction,
): Promise<T[]> {
  const query = buildQuery(db, spec);
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

/** Yields every result of `spec`, `spec.limit` at a time. The caller may change or delete them. */
export async function* generatePages<T>(db: Firestore, spec: QuerySpec<T>): AsyncGenerator<T[]> {
  const query = buildQuery(db, spec);
  let { docs } = await query.get();
  while (docs.length > 0) {
    yield docs.map((document) => document.data());
    if (docs.length < spec.limit) return;
    ({ docs } = await query.startAfter(docs.at(-1)).get());
  }
}

/** Deletes every result of `spec`, `spec.limit` at a time, without reading their fields. */
export async function deleteQueryResults<T>(db: Firestore, spec: QuerySpec<T>): Promise<void> {
  const { docs } = await buildQuery(db, { ...spec, select: [] }).get();
  if (docs.length === 0) return;
  const batch = db.batch();
  for (const { ref } of docs) batch.delete(ref);
  await batch.commit();
  if (docs.length === spec.limit) await deleteQueryResults(db, spec);
}

export function hasGrpcStatus(error: unknown, status: GrpcStatus): boolean {
  return (error as { code?: unknown } | null)?.code === status;
}
