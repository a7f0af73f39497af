import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { openApp, pressControl, t } from './support/open-app';
import { customer } from './support/records/accounts';
import { collections } from './support/records/collections';
import { completedJob } from './support/records/jobs';

const PHOTO_COUNT = 12;

async function openBookingWithPhotos() {
  const photoUrls = Array.from({ length: PHOTO_COUNT }, (_, id) => `jobs/started/photos/${id}`);
  jest.replaceProperty(collections, 'jobs', [{ ...completedJob, photoUrls }]);
  await openApp({ user: customer, path: '/bookings/completed' });
}

function listThumbnailNumbers() {
  const numbers = Array.from({ length: PHOTO_COUNT }, (_, index) => index + 1);
  return numbers.filter((number) =>
    screen.queryByLabelText(t('photos.position', { number, total: PHOTO_COUNT })),
  );
}

test('a long photo grid opens with only its last eight thumbnails', async () => {
  await openBookingWithPhotos();
  expect(listThumbnailNumbers()).toEqual([5, 6, 7, 8, 9, 10, 11, 12]);
});

test('the first tile of a long photo grid shows the other thumbnails', async () => {
  await openBookingWithPhotos();
  await pressControl(`${t('common.showMore')} +4`);
  expect(listThumbnailNumbers()).toHaveLength(PHOTO_COUNT);
});
