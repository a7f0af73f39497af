import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { isRunningInExpoGo } from 'expo';
import NativeLocation from 'expo-location/build/ExpoLocation';
import { getCurrentPosition, locateAddress } from '@/src/services/locate';
import { POSITION_TASK_NAME } from '@/src/tracking/position-task';
import { startTracking, stopTracking } from '@/src/tracking/tracker';

jest.mock('expo-task-manager', () => ({
  defineTask: () => {},
  isTaskRegisteredAsync: async () => false,
}));

const POINT = { lat: 30.2063, lon: -97.7956 };
const COORDINATES = { latitude: POINT.lat, longitude: POINT.lon };
const observer = { onFix: jest.fn(), onStatus: jest.fn() };

beforeEach(() => {
  NativeLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  NativeLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  NativeLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  NativeLocation.getBackgroundPermissionsAsync.mockResolvedValue({ granted: true });
});
afterEach(() => stopTracking());

test('background tracking starts with the notification that Android requires', async () => {
  await startTracking(observer);
  expect(NativeLocation.startLocationUpdatesAsync.mock.calls).toMatchObject([
    [POSITION_TASK_NAME, { foregroundService: { notificationTitle: 'On shift' } }],
  ]);
});

test('a native location event becomes a fix with an integer time', async () => {
  NativeLocation.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });
  await startTracking(observer);
  const [[watchId]] = NativeLocation.watchPositionImplAsync.mock.calls;
  const location = { coords: COORDINATES, timestamp: 1000.4 };
  NativeLocation.emit('Expo.locationChanged', { watchId, location });
  expect(observer.onFix.mock.calls).toEqual([[{ ...POINT, at: 1000 }]]);
});

test('Expo Go tracks only in the foreground', async () => {
  isRunningInExpoGo.mockReturnValue(true);
  await startTracking(observer);
  expect(observer.onStatus.mock.calls).toEqual([['foreground']]);
});

test('location services that are switched off are reported', async () => {
  NativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);
  await startTracking(observer);
  expect(observer.onStatus.mock.calls).toEqual([['unavailable']]);
});

test("the geocoder's first match locates an address", async () => {
  NativeLocation.geocodeAsync.mockResolvedValue([COORDINATES, { latitude: 0, longitude: 0 }]);
  expect(await locateAddress('4500 Manchaca Rd')).toEqual(POINT);
});

test('a geocoder that rejects gives no point', async () => {
  NativeLocation.geocodeAsync.mockRejectedValue(new Error('Not authorized'));
  expect(await locateAddress('4500 Manchaca Rd')).toBeNull();
});

test('a denied permission is reported for the current position', async () => {
  NativeLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(getCurrentPosition()).rejects.toThrow('maps.errors.locationDenied');
});
