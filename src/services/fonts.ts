import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Oswald_500Medium } from '@expo-google-fonts/oswald/500Medium';
import { FontDisplay, loadAsync } from 'expo-font';
import { reportError } from './crash-reports';

function loadFonts(files: Record<string, number>): Promise<void> {
  const fonts = Object.entries(files).map(([name, uri]) => [
    name,
    { uri, display: FontDisplay.SWAP },
  ]);
  return loadAsync(Object.fromEntries(fonts)).catch(reportError);
}

export function loadHeadingFont(): Promise<void> {
  return loadFonts({ BebasNeue_400Regular });
}

export function loadAllFonts(): Promise<void> {
  return loadFonts({ BebasNeue_400Regular, Inter_400Regular, Inter_700Bold, Oswald_500Medium });
}
