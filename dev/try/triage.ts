import { triageText } from '@/domain/assistant/triage-text';
import { LANGUAGES } from '@/domain/common/languages';
import type { RequestCategory } from '@/domain/requests/categories';

/** Reads `row.text` in English when `row.lang` is not one of the app's languages. */
export function describeTriage(row: { text: string; lang: string }): {
  categories: RequestCategory[];
  urgent: boolean;
} {
  const language = LANGUAGES.find((candidate) => candidate === row.lang) ?? 'en';
  const { categories, urgent } = triageText(row.text, language);
  return { categories, urgent };
}
