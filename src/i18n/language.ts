import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { DEFAULT_LANGUAGE, isLanguage, type Language } from '@/domain/common/languages';
import { savePreferences, usePreferences } from '../services/preferences';
import { i18n } from './i18n';
import { LOCALE_LOADERS } from './locale-loaders';

/** Each language under its own name, so that its readers can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  zh: '中文',
  vi: 'Tiếng Việt',
  ko: '한국어',
  ru: 'Русский',
  ar: 'العربية',
  fr: 'Français',
  pt: 'Português',
  de: 'Deutsch',
  it: 'Italiano',
  pl: 'Polski',
};

async function loadLanguage(language: Language): Promise<void> {
  if (language === DEFAULT_LANGUAGE) return;
  i18n.addResourceBundle(language, 'translation', await LOCALE_LOADERS[language]());
}

function getDeviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? DEFAULT_LANGUAGE
  );
}

export async function applySavedLanguage(): Promise<void> {
  const language = usePreferences.getState().language ?? getDeviceLanguage();
  await loadLanguage(language);
  await i18n.changeLanguage(language);
}

export async function chooseLanguage(language: Language): Promise<void> {
  await loadLanguage(language);
  // Saved first, because a change of direction restarts the app on a phone.
  await savePreferences({ language });
  await i18n.changeLanguage(language);
}

// Every text and icon reads the language, and `useTranslation` is too slow to mount that often.
const useLanguageStore = create(() => ({ language: i18n.language as Language }));
i18n.on('languageChanged', (language: Language) => useLanguageStore.setState({ language }));

export function useLanguage(): Language {
  return useLanguageStore().language;
}
