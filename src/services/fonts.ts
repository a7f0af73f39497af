import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Oswald_500Medium } from '@expo-google-fonts/oswald/500Medium';
import Feather from '@expo/vector-icons/Feather';
import { FontDisplay, loadAsync } from 'expo-font';
import { reportError } from './crash-reports';

const SMALL_FONTS = { BebasNeue_400Regular, ...Feather.font };
const LARGE_FONTS = { Inter_400Regular, Inter_700Bold, Oswald_500Medium };

function loadFonts(files: Record<string, string | number>): Promise<void> {
  const fonts = Object.entries(files).map(([name, uri]) => [
    name,
    { uri, display: FontDisplay.SWAP },
  ]);
  return loadAsync(Object.fromEntries(fonts)).catch(reportError);
}

export function loadSmallFonts(): Promise<void> {
  return loadFonts(SMALL_FONTS);
}

export function loadAllFonts(): Promise<void> {
  return loadFonts({ ...SMALL_FONTS, ...LARGE_FONTS });
}
