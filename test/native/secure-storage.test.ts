import { beforeEach, expect, jest, test } from '@jest/globals';
import { secureStorage } from '@/src/services/secure-storage';

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LONG_VALUE = JSON.stringify({ name: '轮胎🚗'.repeat(700), token: 'a'.repeat(3000) });

const mockKeychain = { items: new Map(), remainingWriteCount: Infinity };

// Only the native module is replaced, so the library's own check of key names runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getValueWithKeyAsync: async (key) => mockKeychain.items.get(key)?.bytes.toString() ?? null,
  deleteValueWithKeyAsync: async (key) => mockKeychain.items.delete(key),
  setValueWithKeyAsync: async (value, key, options) => {
    if (Buffer.byteLength(value) > 2048) throw new Error('value exceeds 2048 bytes');
    if (mockKeychain.remainingWriteCount-- <= 0) throw new Error('write interrupted');
    mockKeychain.items.set(key, { bytes: Buffer.from(value), ...options });
  },
}));

beforeEach(async () => {
  mockKeychain.items.clear();
  mockKeychain.remainingWriteCount = Infinity;
  await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);
});

test("a value over the size limit reads back under Firebase's key", async () => {
  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

test('an unknown key reads as null', async () => {
  expect(await secureStorage.getItem('other')).toBeNull();
});

test('a shorter value replaces the whole of a longer one', async () => {
  await secureStorage.setItem(FIREBASE_KEY, 'short');
  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe('short');
});

test('an interrupted write leaves the previous value', async () => {
  mockKeychain.remainingWriteCount = 2;
  await expect(secureStorage.setItem(FIREBASE_KEY, 'b'.repeat(3000))).rejects.toThrow();
  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

test('removal leaves no chunk of any earlier value', async () => {
  await secureStorage.setItem(FIREBASE_KEY, 'short');
  await secureStorage.removeItem(FIREBASE_KEY);
  expect([...mockKeychain.items.keys()]).toEqual([]);
});

test('items are readable on a locked phone and stay on this device', () => {
  const levels = [...mockKeychain.items.values()].map((item) => item.keychainAccessible);
  expect(new Set(levels)).toEqual(new Set(['afterFirstUnlockThisDeviceOnly']));
});
