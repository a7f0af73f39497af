import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { getDatabase } from '@/src/api/database';
import { fetchPhoto, uploadPhoto } from '@/src/api/photos';
import { DOCUMENTS, IDENTITIES } from './support/documents';

// The app's own upload code runs here, against the real rules.
vi.mock('@/src/api/database', () => ({ getDatabase: vi.fn(), waitForConnectionRestart: vi.fn() }));
vi.mock('@/src/services/network', () => ({ useNetwork: { getState: () => ({ isOnline: true }) } }));
vi.mock('@/src/services/photos/photo-store', () => ({
  readLocalPhoto: async (photo, size) => `${photo.id} ${size}`,
}));

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId: 'demo-photo-upload',
  firestore: { rules: readFileSync('firestore.rules', 'utf8') },
});
const REQUEST_PATH = 'requests/request';

/** Returns a function that uploads a photo of the request as `uid`. */
function signInAs(uid) {
  const db = environment.authenticatedContext(uid, IDENTITIES[uid]).firestore();
  getDatabase.mockReturnValue(db);
  return (id, maxCount = 6) => uploadPhoto(REQUEST_PATH, { id, ownerId: uid }, { uid, maxCount });
}

beforeEach(async () => {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    const paths = [REQUEST_PATH, 'shops/shop/members/fitter', 'shops/shop/leads/request'];
    await Promise.all(paths.map((path) => setDoc(doc(db, path), DOCUMENTS[path])));
  });
});
afterAll(() => environment.cleanup());

test('a repeated upload returns the first one', async () => {
  const upload = signInAs('customer');
  expect(await upload('tire')).toBe(await upload('tire'));
});

test('simultaneous uploads each keep their own photo', async () => {
  const upload = signInAs('customer');
  const paths = await Promise.all(['a', 'b', 'c'].map((id) => upload(id)));
  const contents = await Promise.all(paths.map((path) => fetchPhoto(path, 'full')));
  expect(contents).toEqual(['a full', 'b full', 'c full']);
});

test('a photo past the limit is refused, naming the limit', async () => {
  const upload = signInAs('customer');
  await upload('first', 1);
  await expect(upload('second', 1)).rejects.toMatchObject({
    code: 'photos.errors.limitReached',
    params: { limit: 1 },
  });
});

test('someone who may only read the photos is refused', async () => {
  await expect(signInAs('fitter')('tire')).rejects.toThrow('common.errors.forbidden');
});
