import { expect, test } from 'vitest';
import { parsePhotoPath } from './photo';

test("splits a nested parent's photo path", () => {
  expect(parsePhotoPath('shops/a/office/verification/photos/3')).toEqual({
    parentPath: 'shops/a/office/verification',
    id: '3',
  });
});
