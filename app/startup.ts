import { Platform } from 'react-native';
import { create } from 'zustand';
import { restoreProfile, useSessionStore } from '@/src/auth/session-store';
import { applySavedLanguage } from '@/src/i18n/language';
import { reportError } from '@/src/services/crash-reports';
import { loadAllFonts, loadSmallFonts } from '@/src/services/fonts';
import { restorePreferences } from '@/src/services/preferences';
import { prefetchSignedInApp } from './useSignedInApp';

export const useStartup = create(() => ({ isReady: false }));

async function restoreSession(): Promise<void> {
  await restoreProfile();
  // A returning user's first screen is in that module. For anyone else it would slow Welcome down.
  if (useSessionStore.getState().profile) void prefetchSignedInApp();
}

/** Loads what the first screen needs, and then sets `isReady`. It never rejects. */
export async function prepareFirstScreen(): Promise<void> {
  const restorations = [
    restorePreferences().then(applySavedLanguage).catch(reportError),
    restoreSession().catch(reportError),
  ];
  // A browser swaps fonts in as they arrive. A phone reads them from the app's files, and does not.
  if (Platform.OS === 'web') void loadSmallFonts();
  else await loadAllFonts();
  await Promise.all(restorations);
  useStartup.setState({ isReady: true });
}
