import { initializeApp, type FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { getAppEntry } from '../services/app-entry';
import { authPersistence } from './auth-persistence';

/** The clients that sign-in needs. Firestore loads later, with the signed-in app. */
export interface FirebaseClients {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
}

export interface FirebaseOverrides {
  /** Runs once, before the clients are first used. */
  configureFirebase?: (clients: FirebaseClients) => void;
  firestoreSettings?: FirestoreSettings;
}

function createClients(): FirebaseClients {
  const { config, configureFirebase } = getAppEntry();
  const app = initializeApp(config.firebase);
  const newClients = {
    app,
    auth: initializeAuth(app, { persistence: authPersistence }),
    functions: getFunctions(app),
  };
  configureFirebase?.(newClients);
  return newClients;
}

let clients: FirebaseClients | null = null;

export function getFirebase(): FirebaseClients {
  return (clients ??= createClients());
}
