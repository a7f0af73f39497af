import type { FirebaseClients } from '../api/firebase';

/** The outside services that an entry point hands in. Where one is absent, the app says so. */
export interface Adapters {
  /** Runs once, before the Firebase clients are first used. */
  configureFirebase?: (clients: FirebaseClients) => void;
}

let currentAdapters: Adapters = {};

export function setAdapters(adapters: Adapters): void {
  currentAdapters = adapters;
}

export function getAdapters(): Adapters {
  return currentAdapters;
}
