import escapeHtml from 'escape-html';
import Papa from 'papaparse';
import { beforeAll, describe, expect, test } from 'vitest';
import { exportPriceListCsv } from '@/domain/price-list/export-csv';
import { openPayLink } from '@/functions/payments/web/open-pay-link';
import { renderPayLinkPage } from '@/functions/payments/web/render-pay-link-page';
import {
  completeHostileBooking,
  HOSTILE_LINE,
  HOSTILE_TEXT,
  insertHostileBooking,
} from '../support/hostile-text';
import { createTestServer } from '../support/server';

const server = createTestServer();
let booking, payPage, messages;

beforeAll(async () => {
  booking = await insertHostileBooking(server);
  const linkInput = { jobId: booking.job.id, key: 'key', method: 'link' };
  const { url } = await server.call(booking.admin, 'createPayLink', linkInput);
  payPage = renderPayLinkPage(await openPayLink(server.context, url.split('/').at(-1), 'view'));
  await completeHostileBooking(server, booking);
  messages = await server.readInbox();
});

function expectInertText(text, expectedLine = HOSTILE_LINE) {
  expect(text).toContain(expectedLine);
  expect(text).not.toMatch(/^Forged/m);
  expect(text).not.toMatch(/[\u202e\u2069]/);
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

  test('on the pay page', () => {
    expectInertHtml(payPage);
  });

  test('in the mailed receipt', () => {
    expectInertHtml(messages.find(({ html }) => html).html);
  });

  test('in the printed receipt', async () => {
    const { html } = await server.call(booking.customer, 'getReceipt', {
      jobId: booking.job.id,
      language: 'en',
    });
    expectInertHtml(html);
  });

  test('in the calendar file', async () => {
    const { text } = await server.call(booking.customer, 'getCalendarFile', {
      jobId: booking.job.id,
      title: HOSTILE_TEXT,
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
      Fitter: `'${HOSTILE_TEXT}`,
      Car: `'${HOSTILE_TEXT} ${HOSTILE_TEXT}`,
    });
    expect(refund).toMatchObject({ Note: `'${HOSTILE_TEXT}` });
  });

  test('in the price list export', () => {
    expect(parseCsvRows(exportPriceListCsv([booking.price]))).toMatchObject([
      { Brand: `'${HOSTILE_TEXT}`, Model: `'${HOSTILE_TEXT}` },
    ]);
  });

  test('in the account export', async () => {
    const { json } = await server.call(booking.customer, 'exportAccount');
    expect(JSON.parse(json)).toMatchObject({
      profile: { name: HOSTILE_TEXT },
      bookings: [{ accessNotes: HOSTILE_TEXT }],
    });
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
