import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { EntryMode } from '@/domain/account/profile';
import type { Language } from '@/domain/common/languages';
import { reportError } from './crash-reports';

/** This device's choices. Null means not chosen yet. */
interface Preferences {
  mode: EntryMode | null;
  language: Language | null;
}

const STORAGE_KEY = 'preferences';

export const usePreferences = create<Preferences>(() => ({ mode: null, language: null }));

export async function restorePreferences(): Promise<void> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json) usePreferences.setState(JSON.parse(json) as Preferences);
}

/** Applies `changes` at once. If the device cannot store them, they last until the app closes. */
export function savePreferences(changes: Partial<Preferences>): Promise<void> {
  usePreferences.setState(changes);
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(usePreferences.getState())).catch(
    reportError,
  );
}
