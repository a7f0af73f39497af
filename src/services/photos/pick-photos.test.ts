import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { expect, test, vi } from 'vitest';
import { deleteLocalPhoto, writeLocalPhoto } from './photo-store';
import { importPhoto, pickImages } from './pick-photos';

vi.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: vi.fn(),
  launchImageLibraryAsync: vi.fn(),
}));
vi.mock('../create-id', () => ({ createId: () => 'photo' }));
vi.mock('../crash-reports', () => ({ reportError: vi.fn() }));
vi.mock('./encode-photo', () => ({ encodePhoto: async () => ({ full: 'AA', thumbnail: 'AA' }) }));
vi.mock('./photo-store', () => ({
  writeLocalPhoto: vi.fn(),
  deleteLocalPhoto: vi.fn(async () => {}),
}));

test('a denied camera is reported and not opened', async () => {
  await expect(pickImages('camera', 6)).rejects.toThrow('photos.errors.cameraDenied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a cancelled picker gives no image and no error', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickImages('library', 6)).toEqual([]);
});

test('a full device says so and keeps no partial file', async () => {
  writeLocalPhoto.mockRejectedValue(new Error('ENOSPC'));
  await expect(importPhoto('file:///tire.jpg', 'sam')).rejects.toThrow('photos.errors.storageFull');
  expect(deleteLocalPhoto).toHaveBeenCalledWith({ id: 'photo', ownerId: 'sam' });
});
