import { getFormatter } from '@/domain/common/format';
import type { Language } from '@/domain/common/languages';
import type { ReceiptContent, ReceiptSection } from '@/domain/receipts/receipt';
import { renderHtmlDocument, renderText } from '../payments/web/html-document';

// Black on white for paper, in the device's own fonts, which cover every script.
const RECEIPT_CSS = `
@page{margin:16mm}
body{margin:0;background:#fff;color:#18181b;font:14px/1.45 system-ui,sans-serif}
main{max-width:620px;margin:auto;padding:20px;overflow-wrap:anywhere}
header{border-bottom:4px solid #f97316;padding-bottom:10px}
h1{margin:0;font-size:26px}
header p{margin:0;font-size:17px}
h2{margin:18px 0 2px;font-size:15px}
table{width:100%;border-collapse:collapse}
tr{break-inside:avoid}
th,td{padding:6px 0;border-bottom:1px solid #d4d4d8;vertical-align:top}
th{min-width:6em;color:#52525b;font-weight:400;text-align:start}
td{min-width:7em;font-weight:600;text-align:end}
footer{margin-top:20px;padding:12px;border:2px solid #f97316;border-radius:8px;text-align:center;break-inside:avoid}
footer strong{display:block;font-size:30px}`;

function renderSection({ title, rows }: ReceiptSection): string {
  const rowsHtml = rows.map(
    ({ label, value }) =>
      `<tr><th scope="row">${renderText(label)}</th><td>${renderText(value)}</td></tr>`,
  );
  return `<h2>${renderText(title)}</h2><table>${rowsHtml.join('')}</table>`;
}

/** The one template, for mail and for print. */
export function renderReceiptHtml(content: ReceiptContent, language: Language): string {
  const { title, businessName, sections, total } = content;
  const amount = getFormatter(language).formatMoney(total.amountCents);
  const bodyHtml = `<header><h1>${renderText(businessName)}</h1><p>${renderText(title)}</p></header>
${sections.map(renderSection).join('\n')}
<footer>${renderText(total.label)}<strong>${renderText(amount)}</strong></footer>`;
  return renderHtmlDocument({ language, title, css: RECEIPT_CSS, bodyHtml });
}

/** The plain-text part of the mail. */
export function renderReceiptText(content: ReceiptContent, language: Language): string {
  const { title, businessName, sections, total } = content;
  const paragraphs = sections.map((section) =>
    [section.title, ...section.rows.map(({ label, value }) => `${label}: ${value}`)].join('\n'),
  );
  const totalLine = `${total.label}: ${getFormatter(language).formatMoney(total.amountCents)}`;
  return [`${title}\n${businessName}`, ...paragraphs, totalLine].join('\n\n');
}
