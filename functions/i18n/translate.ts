import { createInstance, type TOptions } from 'i18next';
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '@/domain/common/languages';
import * as ar from './locales/ar';
import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';
import * as it from './locales/it';
import * as ko from './locales/ko';
import * as pl from './locales/pl';
import * as pt from './locales/pt';
import * as ru from './locales/ru';
import * as vi from './locales/vi';
import * as zh from './locales/zh';

type LeafKeys<T> = {
  [Key in keyof T & string]: T[Key] extends string
    ? Key extends `${infer Stem}_${'one' | 'other'}`
      ? Stem
      : Key
    : `${Key}.${LeafKeys<T[Key]>}`;
}[keyof T & string];

/** Returns plain text. Escape it before it goes into HTML. */
type Translate = (key: LeafKeys<typeof en>, params?: TOptions) => string;

const STRINGS: Record<Language, object> = { en, es, zh, vi, ko, ru, ar, fr, pt, de, it, pl };

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: { ...STRINGS[language] } }]),
  ),
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getTranslate(language: Language): Translate {
  // i18next's global types describe the app's strings, not the server's.
  return i18n.getFixedT(language) as unknown as Translate;
}
