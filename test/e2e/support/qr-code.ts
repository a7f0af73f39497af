import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Decodes a screenshot of the whole screen, as another phone's camera would see it. */
export async function decodeQrCode(page) {
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height).data;
}
