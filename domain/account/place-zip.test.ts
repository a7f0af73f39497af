import { expect, test } from 'vitest';
import { getZipForPlace } from './place-zip';

const addresses = { home: { zip: '78745' }, work: { zip: '78701' } };

test.each([
  ['fills an empty ZIP', 'work', '', '78701'],
  ["replaces another saved address's ZIP", 'work', '78745', '78701'],
  ['keeps a typed ZIP', 'work', '78613', '78613'],
  ['keeps the ZIP for work at the shop', 'shop', '78745', '78745'],
])('%s', (_title, installPlace, currentZip, expected) => {
  expect(getZipForPlace(addresses, installPlace, currentZip)).toBe(expected);
});
