import type { Language } from '@/domain/common/languages';

/** English is bundled as the fallback. Each other language is loaded when it is chosen. */
export const LOCALE_LOADERS: Partial<Record<Language, () => Promise<{ default: object }>>> = {};
