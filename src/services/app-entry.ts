import type { ComponentType } from 'react';
import type { FirebaseOverrides } from '../api/firebase';
import type { AppConfig } from './app-config';

export interface SignedInModule {
  SignedInApp: ComponentType;
}

/** What an entry point hands in. It is held outside React because background tasks need it too. */
export interface AppEntry extends FirebaseOverrides {
  config: AppConfig;
  /** One `import()` for all of it, since Metro loads a module that two lazy chunks share up front. */
  loadSignedInApp: () => Promise<SignedInModule>;
}

let appEntry: AppEntry | null = null;

export function setAppEntry(entry: AppEntry): void {
  appEntry = entry;
}

export function getAppEntry(): AppEntry {
  if (!appEntry) throw new Error('getAppEntry was called before registerApp.');
  return appEntry;
}
