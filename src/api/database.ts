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

function createDatabase(): Firestore {
  // Firestore logs each lost connection as an error. Here that is a normal state, shown on screen.
  setLogLevel('silent');
  const db = initializeFirestore(getFirebase().app, {
    ...getAppEntry().firestoreSettings,
    // Eager collection drops a document with its last listener, so nothing outlives a sign-out.
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
  // Restarting the connection skips Firestore's backoff, which can last many seconds.
  watchReconnects(() => void disableNetwork(db).then(() => enableNetwork(db)));
  return db;
}

let database: Firestore | null = null;

export function getDatabase(): Firestore {
  return (database ??= createDatabase());
}
