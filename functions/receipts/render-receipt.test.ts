import { expect, test } from 'vitest';
import { buildJob, buildVehicle } from '@/dev/sample-data/build-records';
import { renderPayLinkPage } from '../payments/web/render-pay-link-page';
import { buildReceiptContent } from './receipt-content';
import { renderReceiptHtml, renderReceiptText } from './render-receipt';

/** 20:00 on August 31 in Austin, which is September 1 in UTC. */
const COMPLETED_AT = Date.UTC(2027, 8, 1, 1);
const MARKUP = '<img src=x onerror=alert(1)>';

function buildContent({ language = 'en', text = 'Barton', ...jobFields } = {}) {
  const job = buildJob({
    status: 'completed',
    statusHistory: [{ status: 'completed', at: COMPLETED_AT }],
    title: text,
    customer: { name: text, phone: '+15125550142', email: 'dana@example.com' },
    vehicle: buildVehicle({ model: text }),
    priceLines: [{ kind: 'tire', label: text, quantity: 2, unitCents: 10_750 }],
    ...jobFields,
  });
  const business = { name: text, address: text, businessId: text };
  const entries = [21_500, -1500].map((amountCents) => ({
    method: 'tap',
    cardLabel: text,
    amountCents,
    at: COMPLETED_AT,
  }));
  const receipt = { number: 7, issuedAt: COMPLETED_AT, business };
  return buildReceiptContent({ receipt, job, entries }, language);
}

test.each([
  'Receipt 00007',
  'Business ID: Barton',
  'Plate: LUG2254 TX',
  'Barton · 2 × $107.50: $215.00',
  'Aug 31, 2027 · Tap to pay · Barton: $215.00',
  'Aug 31, 2027 · Refund · Barton: -$15.00',
  'Total paid: $200.00',
])('the receipt has the line "%s"', (line) => {
  expect(renderReceiptText(buildContent(), 'en').split('\n')).toContain(line);
});

test("the guarantee ends in calendar months from the local date, at a short month's end", () => {
  const text = renderReceiptText(buildContent({ guaranteeMonths: 6 }), 'en');
  expect(text).toContain('Guaranteed until: Feb 29, 2028');
});

test('work without a guarantee has no end date', () => {
  expect(renderReceiptText(buildContent({ guaranteeMonths: 0 }), 'en')).not.toContain('Guaranteed');
});

test("the receipt has none of the customer's contact details", () => {
  expect(renderReceiptHtml(buildContent(), 'en')).not.toMatch(/5550142|dana@|Manchaca/);
});

test('markup in any field of a receipt stays text', () => {
  const html = renderReceiptHtml(buildContent({ text: MARKUP }), 'en');
  expect(html).toContain('&lt;img');
  expect(html).not.toContain('<img');
});

test("markup in a shop's name stays text on the pay page", () => {
  const bill = { shopName: MARKUP, reference: MARKUP, agreedPriceCents: 100 };
  const html = renderPayLinkPage({ language: 'en', state: 'payable', bill, problem: null });
  expect(html).toContain('&lt;img');
  expect(html).not.toContain('<img');
});

test('an Arabic receipt runs right to left, in UTF-8', () => {
  const html = renderReceiptHtml(buildContent({ language: 'ar' }), 'ar');
  expect(html).toContain('<html lang="ar" dir="rtl">');
  expect(html).toContain('<meta charset="utf-8">');
});
