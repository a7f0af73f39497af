import { expect, test } from 'vitest';
import { editSizeText, splitSizeText } from './size-inputs';
import { parseTireSize } from './tire-size';

function typeKeys(keys) {
  let edit = { sizeText: '', focusedDimension: 'width' };
  for (const key of keys) {
    const { sizeText, focusedDimension } = edit;
    edit = editSizeText(
      sizeText,
      focusedDimension,
      splitSizeText(sizeText)[focusedDimension] + key,
    );
  }
  return edit.sizeText;
}

test.each([
  ['2254517', '225/45R17'],
  ['225/45R17', '225/45R17'],
  ['225 45 17', '225/45R17'],
  ['225/45zr17', '225/45R17'],
  ['lt265/70r17', 'LT265/70R17'],
  ['225/70R19.5', '225/70R19.5'],
  ['235/65R16C', '235/65R16C'],
  ['٢٢٥٤٥١٧', '225/45R17'],
])('typing %s key by key gives %s', (keys, expected) => {
  expect(typeKeys(keys)).toBe(expected);
});

test('a flotation size typed key by key is recognized as unsupported', () => {
  expect(parseTireSize(typeKeys('35x12.50R17'))).toEqual({ problem: 'unsupported' });
});

test.each(['width', 'aspect', 'rim'])('a size pasted into the %s fills all inputs', (dimension) => {
  expect(editSizeText('205/55R16', dimension, 'P225/45ZR17 94W').sizeText).toBe('225/45R17');
});

test('a pasted size that is out of range fills all inputs too', () => {
  const { sizeText } = editSizeText('', 'width', '365/30R22');
  expect(splitSizeText(sizeText)).toEqual({ width: '365', aspect: '30', rim: '22' });
});

test('deleting a digit leaves the focus where it is', () => {
  expect(editSizeText('2255/45R17', 'width', '225').focusedDimension).toBe('width');
});
