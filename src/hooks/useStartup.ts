import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Oswald_500Medium } from '@expo-google-fonts/oswald/500Medium';
import { FontDisplay, loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { applySavedLanguage } from '../i18n/language';
import { getAppEntry } from '../services/app-entry';
import { reportError } from '../services/crash-reports';
import { restorePreferences } from '../services/preferences';

const HEADING_FONT_FILES = { BebasNeue_400Regular };
const FONT_FILES = { ...HEADING_FONT_FILES, Inter_400Regular, Inter_700Bold, Oswald_500Medium };

function loadFonts(files: Record<string, number>): Promise<void> {
  const fonts = Object.entries(files).map(([name, uri]) => [
    name,
    { uri, display: FontDisplay.SWAP },
  ]);
  return loadAsync(Object.fromEntries(fonts)).catch(reportError);
}

async function prepareFirstScreen(): Promise<void> {
  const restoration = restorePreferences().then(applySavedLanguage).catch(reportError);
  // A browser swaps fonts in as they arrive. A phone reads them from the app's files, and does not.
  if (Platform.OS === 'web') void loadFonts(HEADING_FONT_FILES);
  else await loadFonts(FONT_FILES);
  await restoration;
}

/** In a browser the other fonts come last, since they would delay the main chunk by 2 s at 1.6 Mbit/s. */
async function prefetchMainApp(): Promise<void> {
  // A failure reaches the error boundary when MainApp renders.
  await getAppEntry()
    .loadMainApp()
    .catch(() => {});
  await loadFonts(FONT_FILES);
}

/** Returns true once the first screen can be drawn, and then loads the rest of the app. */
export function useStartup(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (isReady) void prefetchMainApp();
    else void prepareFirstScreen().then(() => setIsReady(true));
  }, [isReady]);
  return isReady;
}
