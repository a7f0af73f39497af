import escapeHtml from 'escape-html';
import { getFormatter } from '@/domain/common/format';
import { TEST_CARDS } from './test-cards';

interface PayPage {
  description: string;
  amountCents: number;
  error?: string;
}

const STYLE = `body{font:16px/1.5 system-ui;max-width:26rem;margin:auto;padding:1rem}
input,button{box-sizing:border-box;width:100%;min-height:3rem;margin:.25rem 0;padding:0 .75rem;font:inherit}
[role=alert]{color:#b91c1c}td{padding-inline-end:1rem}caption{text-align:start;font-weight:700}`;

export function renderPayPage({ description, amountCents, error }: PayPage): string {
  const amount = getFormatter('en').formatMoney(amountCents);
  const cardRows = Object.values(TEST_CARDS).map(
    ({ number, label }) => `<tr><td><code>${number}</code></td><td>${label}</td></tr>`,
  );
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><title>Test processor</title><style>${STYLE}</style>
<main><h1>Test processor</h1><p>${escapeHtml(description)}</p>
<form method="post"><label>Card number<input name="cardNumber" inputmode="numeric" autocomplete="off" required></label>
${error ? `<p role="alert">${escapeHtml(error)}</p>` : ''}<button>Pay ${amount}</button></form>
<p>No real money moves here.</p><table><caption>Test cards</caption>${cardRows.join('')}</table></main></html>`;
}
