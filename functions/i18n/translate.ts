import { createInstance, type TOptions } from 'i18next';
import { DEFAULT_LANGUAGE, type Language } from '@/domain/common/languages';
import { en } from './locales/en';

type LeafKeys<T> = {
  [Key in keyof T & string]: T[Key] extends string
    ? Key extends `${infer Stem}_${'one' | 'other'}`
      ? Stem
      : Key
    : `${Key}.${LeafKeys<T[Key]>}`;
}[keyof T & string];

/** Returns plain text. Escape it before it goes into HTML. */
export type Translate = (key: LeafKeys<typeof en>, params?: TOptions) => string;

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en } },
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function getTranslate(language: Language): Translate {
  // i18next's global types describe the app's strings, not the server's.
  return i18n.getFixedT(language) as unknown as Translate;
}
