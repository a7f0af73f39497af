import type { ComponentType } from 'react';
import type { AppConfig } from './app-config';

/** What an entry point hands in. It is held outside React because background tasks need it too. */
export interface AppEntry {
  config: AppConfig;
  loadMainApp: () => Promise<{ MainApp: ComponentType }>;
}

let appEntry: AppEntry | null = null;

export function setAppEntry(entry: AppEntry): void {
  appEntry = entry;
}

export function getAppEntry(): AppEntry {
  if (!appEntry) throw new Error('getAppEntry was called before registerApp.');
  return appEntry;
}
