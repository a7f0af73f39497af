import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { PHOTO } from './documents';

export function getDocument(path) {
  return { title: `get ${path}`, run: (db) => getDocFromServer(doc(db, path)) };
}

export function listDocuments(path, equalities = {}) {
  const filters = Object.entries(equalities).map(([field, value]) => where(field, '==', value));
  return {
    title: `list ${path} ${JSON.stringify(equalities)}`,
    run: (db) => getDocsFromServer(query(collection(db, path), ...filters)),
  };
}

export function listCollectionGroup(collectionId) {
  return {
    title: `list all ${collectionId}`,
    run: (db) => getDocsFromServer(collectionGroup(db, collectionId)),
  };
}

/** `data` can be a function of the writer's uid. */
export function setDocument(path, data) {
  return {
    title: `set ${path}`,
    isWrite: true,
    run: (db, uid) => setDoc(doc(db, path), typeof data === 'function' ? data(uid) : data),
  };
}

export function updateDocument(path, changes) {
  return {
    title: `update ${Object.keys(changes)} of ${path}`,
    isWrite: true,
    run: (db) => updateDoc(doc(db, path), changes),
  };
}

export function deleteDocument(path) {
  return { title: `delete ${path}`, isWrite: true, run: (db) => deleteDoc(doc(db, path)) };
}

export function uploadPhoto(path, overrides = {}) {
  return setDocument(path, (uid) => ({
    ...PHOTO,
    id: path.split('/').at(-1),
    uploaderId: uid,
    ...overrides,
  }));
}

export function sendEditBatch(batchId, overrides = {}) {
  return setDocument(`jobs/job/edits/${batchId}`, (uid) => ({
    id: batchId,
    jobId: 'job',
    authorId: uid,
    edits: [{}],
    sentAt: 1,
    receivedAt: serverTimestamp(),
    isFolded: false,
    ...overrides,
  }));
}
