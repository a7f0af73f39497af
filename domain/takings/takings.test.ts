import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { exportTakingsCsv } from './export-csv';
import { getPeriodRange } from './periods';
import { summarizeTakings } from './summarize-takings';

const DAYS = [
  {
    id: '2027-02-01',
    amountCents: 300,
    refundedCents: 0,
    paymentCount: 2,
    byMethod: { card: 100, cash: 200 },
    byFitter: { sam: { name: 'Sam', amountCents: 100 }, kim: { name: 'Kim', amountCents: 200 } },
  },
  {
    id: '2027-02-03',
    amountCents: -50,
    refundedCents: 50,
    paymentCount: 0,
    byMethod: { card: -50 },
    byFitter: { sam: { name: 'Sam Tran', amountCents: -50 } },
  },
];
const summary = summarizeTakings(DAYS, { from: '2027-02-01', to: '2027-02-03' });

function exportRow(fields) {
  const entry = {
    date: '2027-02-01',
    at: 0,
    reference: 'K7M2QX',
    method: 'card',
    amountCents: 100,
    fitterName: 'Sam',
    vehicleTitle: 'Golf',
    note: '',
    ...fields,
  };
  return Papa.parse(exportTakingsCsv([entry]), { header: true }).data[0];
}

test.each([
  ['week', '2026-12-28', '2027-01-03'],
  ['month', '2027-01-01', '2027-01-03'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['year', '2027-01-01', '2027-01-03'],
  ['lastYear', '2026-01-01', '2026-12-31'],
])('on 2027-01-03 the period %s runs from %s to %s', (period, from, to) => {
  expect(getPeriodRange(period, '2027-01-03')).toEqual({ from, to });
});

test('the chart has a zero for a day without takings', () => {
  expect(summary.byDay.map((day) => day.amountCents)).toEqual([300, 0, -50]);
});

test('totals are net of refunds, by method and by fitter', () => {
  expect(summary).toMatchObject({
    amountCents: 250,
    refundedCents: 50,
    paymentCount: 2,
    byMethod: [
      { method: 'cash', amountCents: 200 },
      { method: 'card', amountCents: 50 },
    ],
    byFitter: [
      { name: 'Kim', amountCents: 200 },
      { name: 'Sam Tran', amountCents: 50 },
    ],
  });
});

test.each(['=1+1', '+1', '-2+3', '@SUM(A1)', '\t=1', '12E345'])(
  'the export keeps %j as text',
  (text) => {
    const row = exportRow({ reference: text, fitterName: text, vehicleTitle: text, note: text });
    expect([row.Job, row.Fitter, row.Car, row.Note]).toEqual(Array(4).fill(`'${text}`));
  },
);

test('quotes, commas and line breaks stay in one cell', () => {
  const note = 'Said "sorry",\n=twice';
  expect(exportRow({ note }).Note).toBe(note);
});

test('a refund is exported as a negative number', () => {
  expect(exportRow({ amountCents: -2050 })).toMatchObject({ Type: 'refund', Amount: '-20.50' });
});
