import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import {
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { getAdapters } from '../services/adapters';
import { getAppEntry } from '../services/app-entry';
import { watchReconnects } from '../services/network';
import { authPersistence } from './auth-persistence';

export interface FirebaseClients {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

function createClients(): FirebaseClients {
  const app = initializeApp(getAppEntry().config.firebase);
  // Firestore logs each lost connection as an error. Here that is a normal state, shown on screen.
  setLogLevel('silent');
  // Eager collection drops a document with its last listener, so nothing outlives a sign-out.
  const db = initializeFirestore(app, {
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
  const newClients = {
    auth: initializeAuth(app, { persistence: authPersistence }),
    db,
    functions: getFunctions(app),
  };
  getAdapters().configureFirebase?.(newClients);
  // Restarting the connection skips Firestore's backoff, which can last many seconds.
  watchReconnects(() => void disableNetwork(db).then(() => enableNetwork(db)));
  return newClients;
}

let clients: FirebaseClients | null = null;

export function getFirebase(): FirebaseClients {
  return (clients ??= createClients());
}
