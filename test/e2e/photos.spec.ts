import { buildProfile } from '@/dev/sample-data/build-records';
import { insertJob, insertShop } from '@/dev/sample-data/insert-records';
import { chooseFiles, findText, pressButton } from './support/actions';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0040 457869660000', // APP1, its length, "Exif"
    '4d4d 002a 00000008 0002', // a big-endian directory of two entries
    '0112 0003 00000001 00060000', // orientation: turn 90°
    '8825 0004 00000001 00000026 00000000', // the GPS directory's offset
    '0001 0001 0002 00000002 4e000000 00000000', // GPS latitude: north
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** Creates a detailed 12-megapixel JPEG as a phone held upright would, with location data. */
async function createCameraJpeg(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    const context = canvas.getContext('2d');
    for (let index = 0; index < 7500; index += 1) {
      context.fillStyle = `hsl(${index * 47} 40% ${(index * index) % 97}%)`;
      context.fillRect((index % 100) * 40, Math.floor(index / 100) * 40, 35, 35);
    }
    return canvas.toDataURL('image/jpeg', 0.8);
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
}

test('a camera photo is stored small, upright and without its location, and loads in full only on a tap', async ({
  server,
  openApp,
}) => {
  const { shop, admin } = await insertShop(server.context);
  const job = await insertJob(server.context, { shop, customer: buildProfile(), fitter: admin });
  const page = await openApp(admin, { path: `/jobs/${job.id}` });
  const files = [
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') },
    { name: 'tire.jpg', mimeType: 'image/jpeg', buffer: await createCameraJpeg(page) },
  ];

  await chooseFiles(page, 'Choose photos', files);
  await expect(findText(page, /^We couldn't read that as a photo/)).toBeVisible();
  await expect
    .poll(async () => (await server.readDocument(`jobs/${job.id}`)).photoUrls)
    .toHaveLength(1);
  const stored = Buffer.from(
    (await server.readDocument(`jobs/${job.id}/photos/0`)).base64,
    'base64',
  );
  expect(stored.length).toBeLessThanOrEqual(330_000);
  expect(stored.includes('Exif')).toBe(false);

  const requestBodies = [];
  page.on('request', (request) => requestBodies.push(request.postData() ?? ''));
  const hasRequestedFullPhoto = () => requestBodies.join().includes('photos%2F0');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img')).toBeAttached();
  expect(hasRequestedFullPhoto()).toBe(false);

  await pressButton(page, 'Photo 1 of 1');
  const fullPhoto = page.getByRole('dialog').locator('img');
  await expect(fullPhoto).toHaveJSProperty('naturalHeight', 1600);
  await expect(fullPhoto).toHaveJSProperty('naturalWidth', 1200);
  expect(hasRequestedFullPhoto()).toBe(true);
  await expectNoAxeViolations(page);
});
