import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { fitImageSize, shrinkPhoto } from './shrink-photo';

/** An encoder whose output grows with pixels and quality, as a JPEG's does. */
function createEncoder(charactersPerPixel) {
  return vi.fn(async ({ longSidePx, quality }) =>
    'A'.repeat(longSidePx ** 2 * quality * charactersPerPixel),
  );
}

test('scales the long side of a portrait photo', () => {
  expect(fitImageSize({ width: 3024, height: 4032 }, 1600)).toEqual({ width: 1200, height: 1600 });
});

test('never enlarges a small photo', () => {
  expect(fitImageSize({ width: 640, height: 480 }, 1600)).toEqual({ width: 640, height: 480 });
});

test('keeps at least one pixel of a thin panorama', () => {
  expect(fitImageSize({ width: 20_000, height: 2 }, 280).height).toBe(1);
});

test('encodes a plain photo once for each size', async () => {
  const encodeJpeg = createEncoder(0.1);
  await shrinkPhoto(encodeJpeg);
  expect(encodeJpeg.mock.calls.map(([settings]) => settings.longSidePx)).toEqual([1600, 280]);
});

test("a photo of any detail ends within the rules' size caps", async () => {
  await fc.assert(
    fc.asyncProperty(fc.double({ min: 0.01, max: 1.9, noNaN: true }), async (detail) => {
      const { full, thumbnail } = await shrinkPhoto(createEncoder(detail));
      expect(full.length).toBeLessThanOrEqual(600_000);
      expect(thumbnail.length).toBeLessThanOrEqual(40_000);
    }),
  );
});

test('refuses a photo that no setting makes small enough', async () => {
  await expect(shrinkPhoto(createEncoder(10))).rejects.toThrow('photos.errors.unreadable');
});
