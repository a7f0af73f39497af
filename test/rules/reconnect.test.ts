import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { QueryObserver } from '@tanstack/react-query';
import { deleteApp, initializeApp } from 'firebase/app';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { fetchDocument, fetchQuery, setDocument } from '@/src/api/documents';
import { queryClient } from '@/src/api/query-client';
import { useNetwork } from '@/src/services/network';

vi.mock('@/src/api/firebase', () => ({ getFirebase: () => ({ app }) }));
vi.mock('@/src/services/watch-connection', () => ({ watchConnection: () => {} }));
vi.mock('@/src/services/app-entry', () => ({
  getAppEntry: () => ({
    firestoreSettings: { host: process.env.FIRESTORE_EMULATOR_HOST, ssl: false },
  }),
}));

const PROJECT_ID = 'demo-reconnect';
const OPEN_RULES = 'service cloud.firestore { match /{path=**} { allow read, write; } }';
const NOTE = { text: 'Nail in the tread' };

const app = initializeApp({ projectId: PROJECT_ID }, PROJECT_ID);
const environment = await initializeTestEnvironment({
  projectId: PROJECT_ID,
  firestore: { rules: OPEN_RULES },
});

function reconnectDevice() {
  useNetwork.setState({ isOnline: false });
  useNetwork.setState({ isOnline: true });
}

beforeEach(() => setDocument('notes', 'note', NOTE));
afterAll(() => Promise.all([deleteApp(app), environment.cleanup()]));

test('a document can be fetched at the instant of a reconnect', async () => {
  reconnectDevice();
  expect(await fetchDocument('notes', 'note')).toEqual(NOTE);
});

test('a query can be fetched at the instant of a reconnect', async () => {
  reconnectDevice();
  expect(await fetchQuery({ path: 'notes', limit: 1 })).toEqual([NOTE]);
});

test('a load that failed offline succeeds on a reconnect', async () => {
  queryClient.mount();
  useNetwork.setState({ isOnline: false });
  const observer = new QueryObserver(queryClient, {
    queryKey: ['note'],
    queryFn: () => fetchDocument('notes', 'note'),
  });
  observer.subscribe(() => {});
  await expect.poll(() => observer.getCurrentResult().isError).toBe(true);
  useNetwork.setState({ isOnline: true });
  await expect.poll(() => observer.getCurrentResult().data, { timeout: 30_000 }).toEqual(NOTE);
});
