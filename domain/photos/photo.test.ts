import { expect, test } from 'vitest';
import { findFreePhotoId, parsePhotoPath } from './photo';

test('takes the lowest free number', () => {
  expect(findFreePhotoId(['0', '2'], 6)).toBe('1');
});

test('has no free number at the limit', () => {
  expect(findFreePhotoId(['0', '1'], 2)).toBeNull();
});

test("splits a nested parent's photo path", () => {
  expect(parsePhotoPath('shops/a/office/verification/photos/3')).toEqual({
    parentPath: 'shops/a/office/verification',
    id: '3',
  });
});
