import { create } from 'zustand';
import type { EntryMode } from '@/domain/account/profile';
import type { Language } from '@/domain/common/languages';
import { reportError } from './crash-reports';
import { readStoredJson, writeStoredJson } from './json-storage';

/** This device's choices. Null means not chosen yet. */
interface Preferences {
  mode: EntryMode | null;
  language: Language | null;
}

const STORAGE_KEY = 'preferences';

export const usePreferences = create<Preferences>(() => ({ mode: null, language: null }));

export async function restorePreferences(): Promise<void> {
  const preferences = await readStoredJson<Preferences>(STORAGE_KEY);
  if (preferences) usePreferences.setState(preferences);
}

/** Applies `changes` immediately. If storing them fails, they last until the app closes. */
export function savePreferences(changes: Partial<Preferences>): Promise<void> {
  usePreferences.setState(changes);
  return writeStoredJson(STORAGE_KEY, usePreferences.getState()).catch(reportError);
}
