import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { Language } from '@/domain/common/languages';
import { loadRecognitionModule } from './recognition-module';
import { recordUtterance } from './record-utterance';
import type { SpeechRecognizer } from './speech-recognizer';

/**
 * Returns a locale of `language` that is transcribed without the network, or null.
 * `requiresOnDeviceRecognition` alone is no guarantee: where unsupported, it is silently ignored.
 */
async function findOnDeviceLocale(language: Language): Promise<string | null> {
  // Browsers send the audio to their vendor's server.
  if (Platform.OS === 'web') return null;
  const recognition = await loadRecognitionModule();
  if (!recognition.supportsOnDeviceRecognition()) return null;

  // Empty before Android 13, where the library cannot select the on-device recognizer.
  const { installedLocales } = await recognition.getSupportedLocales({});
  const candidates = installedLocales.filter((locale) => getLanguageCode(locale) === language);
  const [{ languageCode, regionCode }] = getLocales();
  const deviceLocale = candidates.find((locale) => locale === `${languageCode}-${regionCode}`);
  // iOS lists server locales as installed, and reports on-device support only for its own locale.
  if (Platform.OS === 'ios') return deviceLocale ?? null;
  return deviceLocale ?? candidates[0] ?? null;
}

/** Android names Mandarin `cmn`, as in `cmn-Hans-CN`. */
function getLanguageCode(locale: string): string | undefined {
  return locale.replace(/^cmn/, 'zh').split('-')[0];
}

// The look-up binds a system service, which is too slow to repeat while the user starts to speak.
const localeByLanguage = new Map<Language, string | null>();

export const deviceSpeechRecognizer: SpeechRecognizer = {
  async isAvailable(language) {
    const locale = await findOnDeviceLocale(language).catch(() => null);
    localeByLanguage.set(language, locale);
    return locale !== null;
  },

  async recognizeSpeech(request) {
    const locale =
      localeByLanguage.get(request.language) ?? (await findOnDeviceLocale(request.language));
    if (!locale) return { problem: 'unavailable' };
    const recognition = await loadRecognitionModule();
    // On-device recognition needs the microphone alone, not iOS's speech recognition permission.
    const { granted } = await recognition.requestMicrophonePermissionsAsync();
    return granted ? recordUtterance(recognition, locale, request) : { problem: 'denied' };
  },
};
