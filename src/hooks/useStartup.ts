import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Oswald_500Medium } from '@expo-google-fonts/oswald/500Medium';
import { FontDisplay, useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { applySavedLanguage } from '../i18n/language';
import { reportError } from '../services/crash-reports';
import { restorePreferences } from '../services/preferences';

const FONT_FILES = { BebasNeue_400Regular, Inter_400Regular, Inter_700Bold, Oswald_500Medium };
const FONTS = Object.fromEntries(
  Object.entries(FONT_FILES).map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }]),
);

/** Returns true once the saved preferences and the language are in place. */
export function useStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restorePreferences()
      .then(applySavedLanguage)
      .catch(reportError)
      .then(() => setIsRestored(true));
  }, []);

  // A browser swaps fonts in as they arrive. A phone reads them from the app's files, and does not.
  return isRestored && (Platform.OS === 'web' || areFontsLoaded || fontError !== null);
}
