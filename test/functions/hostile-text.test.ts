import escapeHtml from 'escape-html';
import Papa from 'papaparse';
import { beforeAll, describe, expect, test } from 'vitest';
import { maskContacts } from '@/domain/chat/mask-contacts';
import { exportPriceListCsv } from '@/domain/price-list/export-csv';
import { openPayLink } from '@/functions/payments/web/open-pay-link';
import { renderPayLinkPage } from '@/functions/payments/web/render-pay-link-page';
import {
  bookHostileService,
  buildHostileText,
  cancelHostileService,
  completeHostileBooking,
  HOSTILE_LINE,
  HOSTILE_NAME,
  insertHostileBooking,
  requestHostileRuleQuote,
} from '../support/hostile-text';
import { createTestServer } from '../support/server';

const server = createTestServer();
const JOB_KINDS = ['tire', 'service'];
const jobs = {};
const payPages = {};
let booking, messages;

beforeAll(async () => {
  booking = await insertHostileBooking(server);
  const { admin, customer } = booking;
  Object.assign(jobs, { tire: booking.job, service: await bookHostileService(server, booking) });
  for (const [kind, job] of Object.entries(jobs)) {
    const linkInput = { jobId: job.id, key: 'key', method: 'link' };
    const { url } = await server.call(admin, 'createPayLink', linkInput);
    const token = url.split('/').at(-1);
    payPages[kind] = renderPayLinkPage(await openPayLink(server.context, token, 'view'));
    await completeHostileBooking(server, { ...booking, job });
  }
  await requestHostileRuleQuote(server, booking);
  await cancelHostileService(server, booking);
  const { id: jobId } = await bookHostileService(server, booking);
  await server.call(customer, 'cancelBooking', { jobId, reason: buildHostileText('driver') });
  await server.call(customer, 'reportContent', {
    reportId: 'report',
    content: { type: 'thread', threadId: booking.job.threadId },
    reason: 'spam',
    comment: buildHostileText('report'),
  });
  messages = await server.readInbox();
});

function expectInertText(text, expectedLine = HOSTILE_LINE) {
  expect(text).toContain(expectedLine);
  expect(text).not.toMatch(/^Forged/m);
  expect(text).not.toMatch(/[\u202a-\u202e\u2066-\u2069]/);
}

function expectInertHtml(html) {
  expectInertText(html, escapeHtml(HOSTILE_LINE));
  expect(html).not.toContain('<img');
}

function parseCsvRows(csv) {
  const { data, errors } = Papa.parse(csv, { header: true });
  expect(errors).toEqual([]);
  return data;
}

describe('hostile text in every name and note stays text', () => {
  test('in mail subjects', () => {
    expectInertText(messages.flatMap(({ subject }) => subject ?? []).join('\n'));
  });

  test('in mail bodies', () => {
    expectInertText(
      messages
        .filter(({ subject }) => subject)
        .map(({ text }) => text)
        .join('\n'),
    );
  });

  test('in text messages', () => {
    expectInertText(
      messages
        .filter(({ subject }) => !subject)
        .map(({ text }) => text)
        .join('\n'),
    );
  });

  test.each(JOB_KINDS)('on the pay page of a %s job', (kind) => {
    expectInertHtml(payPages[kind]);
  });

  test('in the mailed receipts', () => {
    const receipts = messages.flatMap(({ html }) => html ?? []).join('\n');
    expect(receipts).toContain('#service');
    expectInertHtml(receipts);
  });

  test.each(JOB_KINDS)('in the printed receipt of a %s job', async (kind) => {
    const { html } = await server.call(booking.customer, 'getReceipt', {
      jobId: jobs[kind].id,
      language: 'en',
    });
    expectInertHtml(html);
  });

  test('in the calendar file', async () => {
    const { text } = await server.call(booking.customer, 'getCalendarFile', {
      jobId: booking.job.id,
      title: buildHostileText('service'),
    });
    const unfoldedText = text.replace(/\r\n[ \t]/g, '');
    expectInertText(unfoldedText, `SUMMARY:${HOSTILE_LINE.replace(',', '\\,')}`);
  });

  test('in the takings export', async () => {
    const { csv } = await server.call(booking.admin, 'exportTakings', {
      from: '2000-01-01',
      to: '2099-01-01',
    });
    const [payment, refund] = ['payment', 'refund'].map((type) =>
      parseCsvRows(csv).find((row) => row.Type === type),
    );
    expect(payment).toMatchObject({
      Fitter: `'${HOSTILE_NAME}`,
      Car: `'${HOSTILE_NAME} ${HOSTILE_NAME}`,
    });
    expect(refund).toMatchObject({ Note: `'${buildHostileText('refund')}` });
  });

  test('in the price list export', () => {
    expect(parseCsvRows(exportPriceListCsv([booking.price]))).toMatchObject([
      { Brand: `'${HOSTILE_NAME}`, Model: `'${HOSTILE_NAME}` },
    ]);
  });

  test('in the account export', async () => {
    const { json } = await server.call(booking.customer, 'exportAccount');
    const { profile, bookings, requests, reports } = JSON.parse(json);
    const texts = [
      profile.name,
      ...bookings.flatMap((job) => [job.title, job.accessNotes, job.cancellation?.reason]),
      ...requests.map(({ quotes }) => quotes[0].note),
      reports[0].comment,
    ];
    const expectedTexts = [
      ...['name', 'service', 'access', 'cancel', 'driver', 'report'].map(buildHostileText),
      // A quote's note is masked before it is stored.
      ...['quote', 'rule'].map((tag) => maskContacts(buildHostileText(tag))),
    ];
    expect(new Set(texts.filter(Boolean))).toEqual(new Set(expectedTexts));
  });
});

test('half of an emoji is stored as a replacement character', async () => {
  const { customer, job } = booking;
  await server.call(customer, 'sendMessage', {
    threadId: job.id,
    messageId: 'half',
    body: 'Hi \ud83d',
    at: 0,
  });
  expect(await server.readDocument(`threads/${job.id}/messages/half`)).toMatchObject({
    body: 'Hi \ufffd',
  });
});
