import { beforeEach, expect, jest, test } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import NativeImagePicker from 'expo-image-picker/src/ExponentImagePicker';
import {
  deleteLocalPhoto,
  deleteLocalPhotos,
  readLocalPhoto,
} from '@/src/services/photos/photo-store';
import { importPhoto, pickImages } from '@/src/services/photos/pick-photos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: async () => ({ canceled: true, assets: null }),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///a.heic' }] })),
}));

const CAMERA_URI = 'file:///camera.heic';
const CAMERA_SIZE = { width: 3024, height: 4032 };

const unreleasedObjects = new Set();

function createSharedObject(fields) {
  const object = { ...fields, release: () => unreleasedObjects.delete(object) };
  unreleasedObjects.add(object);
  return object;
}

/** The saved file holds a description of the image instead of pixels. */
function createImage({ width, height }) {
  async function saveAsync({ format }) {
    const file = new File(Paths.cache, `${width}.${format}`);
    file.write(`${format} ${width}x${height}`);
    return { uri: file.uri, width, height };
  }
  return createSharedObject({ width, height, saveAsync });
}

beforeEach(() => {
  ImageManipulator.manipulate.mockImplementation((source) => {
    let size = source === CAMERA_URI ? CAMERA_SIZE : source;
    const context = createSharedObject({
      resize(newSize) {
        size = newSize;
        return context;
      },
      renderAsync: async () => createImage(size),
    });
    return context;
  });
});

test('the system picker is limited to the free photo count', async () => {
  await pickImages('library', 4);
  expect(NativeImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit: 4,
    }),
  );
});

test('a cancelled camera gives no photo', async () => {
  expect(await pickImages('camera', 6)).toEqual([]);
});

test.each([
  ['full', 'jpeg 1200x1600'],
  ['thumbnail', 'jpeg 210x280'],
])('the %s copy of a camera photo is stored as %s', async (size, expected) => {
  const photo = await importPhoto(CAMERA_URI, 'fitter');
  expect(atob(await readLocalPhoto(photo, size))).toBe(expected);
});

test('an import releases every native image', async () => {
  await importPhoto(CAMERA_URI, 'fitter');
  expect(unreleasedObjects.size).toBe(0);
});

test('an import keeps nothing in the cache directory, which the system may empty', async () => {
  await importPhoto(CAMERA_URI, 'fitter');
  expect(new Directory(Paths.cache).list()).toEqual([]);
});

test('a deleted photo is reported as missing', async () => {
  const photo = await importPhoto(CAMERA_URI, 'fitter');
  await deleteLocalPhoto(photo);
  await expect(readLocalPhoto(photo, 'full')).rejects.toThrow('photos.errors.missing');
});

test("deleting one account's photos keeps another's", async () => {
  const photos = [await importPhoto(CAMERA_URI, 'fitter'), await importPhoto(CAMERA_URI, 'admin')];
  await deleteLocalPhotos('fitter');
  const reads = await Promise.allSettled(photos.map((photo) => readLocalPhoto(photo, 'full')));
  expect(reads.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
