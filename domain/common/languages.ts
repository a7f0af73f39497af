export const LANGUAGES = [
  'en',
  'es',
  'zh',
  'vi',
  'ko',
  'ru',
  'ar',
  'fr',
  'pt',
  'de',
  'it',
  'pl',
] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE = 'en' satisfies Language;

export function isLanguage(value: unknown): value is Language {
  return LANGUAGES.some((language) => language === value);
}

export function isRightToLeft(language: Language): boolean {
  return language === 'ar';
}
