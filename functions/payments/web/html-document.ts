import escapeHtml from 'escape-html';
import { isRightToLeft, type Language } from '@/domain/common/languages';

/** Escapes `text`, and keeps its direction marks from reordering the text around it. */
export function renderText(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`;
}

interface HtmlDocument {
  language: Language;
  /** Plain text. */
  title: string;
  css: string;
  bodyHtml: string;
}

export function renderHtmlDocument({ language, title, css, bodyHtml }: HtmlDocument): string {
  const direction = isRightToLeft(language) ? 'rtl' : 'ltr';
  // Mail clients drop the html element, so main repeats the direction.
  return `<!doctype html>
<html lang="${language}" dir="${direction}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(title)}</title><style>${css}</style></head>
<body><main dir="${direction}">${bodyHtml}</main></body>
</html>`;
}
