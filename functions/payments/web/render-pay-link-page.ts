import { getFormatter } from '@/domain/common/format';
import type { Language } from '@/domain/common/languages';
import type { Job } from '@/domain/jobs/job';
import type { PaymentBlocker } from '@/domain/payments/attempts';
import type { DeclineReason } from '@/domain/payments/gateway-payment';
import { getTranslate } from '../../i18n/translate';
import { renderHtmlDocument, renderText } from './html-document';

/** The only data exposed to the holder of a link. It has no name, address, plate or contact details. */
export type Bill = Pick<Job, 'shopName' | 'reference' | 'agreedPriceCents'>;

export type PayLinkPage = { language: Language } & (
  | { state: 'expired' }
  | { state: PaymentBlocker | 'received'; bill: Bill }
  | { state: 'payable'; bill: Bill; problem: DeclineReason | 'unavailable' | null }
);

const PAGE_CSS = `
body{margin:0;background:#09090b;color:#fafafa;font:16px/1.5 system-ui,sans-serif}
main{max-width:26rem;margin:auto;padding:18px;overflow-wrap:anywhere}
h1{margin:24px 0 4px;font-size:30px;line-height:1.2}
p{margin:0 0 16px;color:#b0b0b8}
.brand{color:#fb923c;font-weight:800;letter-spacing:.08em}
.bill{margin-bottom:16px;padding:16px;border:1px solid #3f3f46;border-radius:8px;background:#18181b;text-align:center}
.bill strong{display:block;font-size:44px}
.bill p{margin:0}
.received,.alreadyPaid{color:#4ade80}
[role=alert]{padding:12px;border:1px solid #ef444459;border-radius:6px;background:#ef44441f;color:#fafafa}
button{width:100%;min-height:52px;border:0;border-radius:6px;background:#f97316;color:#09090b;font:inherit;font-weight:700}
button:active{opacity:.85}`;

function renderBill({ shopName, reference, agreedPriceCents }: Bill, language: Language): string {
  const amount = getFormatter(language).formatMoney(agreedPriceCents);
  const booking = getTranslate(language)('payments.page.booking', { reference });
  return `<div class="bill">${renderText(shopName)}<strong>${renderText(amount)}</strong><p>${renderText(booking)}</p></div>`;
}

export function renderPayLinkPage(page: PayLinkPage): string {
  const { language, state } = page;
  const t = getTranslate(language);
  const title = t(`payments.page.${state}.title`);
  const parts = [
    '<div class="brand">LUGLINE</div>',
    `<h1 class="${state}">${renderText(title)}</h1>`,
    `<p>${renderText(t(`payments.page.${state}.detail`))}</p>`,
  ];
  if (page.state !== 'expired') parts.push(renderBill(page.bill, language));
  if (page.state === 'payable') {
    if (page.problem) {
      parts.push(`<p role="alert">${renderText(t(`payments.page.problem.${page.problem}`))}</p>`);
    }
    parts.push(`<form method="post"><button>${renderText(t('payments.page.pay'))}</button></form>`);
  }
  return renderHtmlDocument({ language, title, css: PAGE_CSS, bodyHtml: parts.join('\n') });
}
