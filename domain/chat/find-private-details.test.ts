import { expect, test } from 'vitest';
import { maskContacts } from './mask-contacts';

const DETAILS = { plate: 'LUG2254', streets: ['2600 E 12th St, Apt 4', '1800 Kinney Ave'] };

test.each([
  ['My plate is LUG2254.', 'My plate is •••.'],
  ['plate lug-2254, a blue Golf', 'plate •••, a blue Golf'],
  ['车牌是ＬＵＧ ２２５４谢谢', '车牌是•••谢谢'],
  ['Come to 1800 Kinney Ave tomorrow', 'Come to ••• tomorrow'],
  ['I live at 1800 kinney', 'I live at •••'],
  ['2600 East 12th St. Apt #4', '•••'],
  ['2600 12th Street', '••• Street'],
])('masks the plate or street in "%s"', (text, expected) => {
  expect(maskContacts(text, DETAILS)).toBe(expected);
});

test.each([
  'It shakes at 1800 rpm',
  'Part LUG22549',
  'Near Kinney Ave',
  'Is $2254 your best price?',
])('keeps "%s"', (text) => {
  expect(maskContacts(text, DETAILS)).toBe(text);
});

test('a very short plate does not mask a word', () => {
  expect(maskContacts('The AC is weak', { plate: 'AC', streets: [] })).toBe('The AC is weak');
});

test('hides the words of a street that end in an accented letter', () => {
  const details = { plate: '', streets: ['12 Calle José Martí'] };
  expect(maskContacts('Estoy en 12 Calle José Martí hoy', details)).toBe('Estoy en ••• hoy');
});
