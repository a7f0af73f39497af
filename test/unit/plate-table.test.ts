import { expect, test } from 'vitest';
import { parsePlateTable } from '@/scripts/operator/plate-table';

const HEADER = 'plate,plateRegion,make,model,year,tireSize';
const ROW = 'abc-123,Texas,Ford,Focus,2016,205 55 16';

test('keys each car by its normalized state and plate', () => {
  expect(parsePlateTable(`\ufeff${HEADER}\r\n${ROW}\r\n`)).toEqual({
    'TX:ABC123': {
      make: 'Ford',
      model: 'Focus',
      year: 2016,
      tireSize: '205/55R16',
      rearTireSize: null,
    },
  });
});

test.each([
  ['plate,make\nA,B', 'Missing columns: plateRegion, model, year, tireSize.'],
  [HEADER, 'no data rows'],
  [`${HEADER}\n${ROW}\nXYZ9,TX,Kia,Rio,2019,big`, 'Data row 2: invalid tireSize "big".'],
  [`${HEADER}\n,TX,Kia,Rio,2019,185/65R15`, 'Data row 1: invalid plate "".'],
  [`${HEADER}\n${ROW}\n${ROW}`, 'Data row 2: duplicate plate TX:ABC123.'],
])('rejects %j', (csv, message) => {
  expect(() => parsePlateTable(csv)).toThrow(message);
});
