import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { restoreProfile } from '../auth/session-store';
import { applySavedLanguage } from '../i18n/language';
import { reportError } from '../services/crash-reports';
import { loadAllFonts, loadHeadingFont } from '../services/fonts';
import { restorePreferences } from '../services/preferences';

async function prepareFirstScreen(): Promise<void> {
  const restorations = [
    restorePreferences().then(applySavedLanguage).catch(reportError),
    restoreProfile().catch(reportError),
  ];
  // A browser swaps fonts in as they arrive. A phone reads them from the app's files, and does not.
  if (Platform.OS === 'web') void loadHeadingFont();
  else await loadAllFonts();
  await Promise.all(restorations);
}

/** Returns true once the first screen can be drawn. */
export function useStartup(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => void prepareFirstScreen().then(() => setIsReady(true)), []);
  return isReady;
}
