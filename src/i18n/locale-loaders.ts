import type { Language } from '@/domain/common/languages';

/** English is bundled as the fallback. Each other language is loaded when it is chosen. */
export const LOCALE_LOADERS: Record<Exclude<Language, 'en'>, () => Promise<object>> = {
  es: () => import('./locales/es'),
  zh: () => import('./locales/zh'),
  vi: () => import('./locales/vi'),
  ko: () => import('./locales/ko'),
  ru: () => import('./locales/ru'),
  ar: () => import('./locales/ar'),
  fr: () => import('./locales/fr'),
  pt: () => import('./locales/pt'),
  de: () => import('./locales/de'),
  it: () => import('./locales/it'),
  pl: () => import('./locales/pl'),
};
