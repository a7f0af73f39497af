import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore';
import { getAppEntry } from '../services/app-entry';
import { watchReconnects } from '../services/network';
import { getFirebase } from './firebase';

let database: Firestore | null = null;
let connectionRestart: Promise<void> = Promise.resolve();

function createDatabase(): Firestore {
  // Firestore logs each lost connection as an error. Here that is a normal state, shown on screen.
  setLogLevel('silent');
  const db = initializeFirestore(getFirebase().app, {
    ...getAppEntry().firestoreSettings,
    // Eager collection drops a document with its last listener, so nothing outlives a sign-out.
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
  // Restarting the connection skips Firestore's backoff, which can last many seconds.
  watchReconnects(() => {
    connectionRestart = disableNetwork(db).then(() => enableNetwork(db));
  });
  return db;
}

export function getDatabase(): Firestore {
  return (database ??= createDatabase());
}

/** Firestore rejects a read from the server while its connection restarts. */
export function waitForConnectionRestart(): Promise<void> {
  return connectionRestart;
}
