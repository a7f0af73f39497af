import { triageText } from '@/domain/assistant/triage-text';
import { DEFAULT_LANGUAGE, isLanguage } from '@/domain/common/languages';
import type { RequestCategory } from '@/domain/requests/categories';

/** Reads `row.text` in the default language when `row.lang` is not one of the app's. */
export function describeTriage(row: { text: string; lang: string }): {
  categories: RequestCategory[];
  urgent: boolean;
} {
  const { categories, urgent } = triageText(
    row.text,
    isLanguage(row.lang) ? row.lang : DEFAULT_LANGUAGE,
  );
  return { categories, urgent };
}
