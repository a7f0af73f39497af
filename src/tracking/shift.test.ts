import { beforeEach, expect, test, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/common/time';

// The phone's own tracker and task run here, over stand-ins for the native modules.
const phone = vi.hoisted(() => ({}));

vi.mock('expo', () => ({ isRunningInExpoGo: () => false }));
vi.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  hasServicesEnabledAsync: async () => true,
  getForegroundPermissionsAsync: async () => ({ granted: phone.permission !== 'denied' }),
  requestForegroundPermissionsAsync: async () => ({ granted: phone.permission !== 'denied' }),
  getBackgroundPermissionsAsync: async () => ({ granted: phone.permission === 'always' }),
  startLocationUpdatesAsync: async () => void (phone.isTaskRunning = true),
  stopLocationUpdatesAsync: async () => void (phone.isTaskRunning = false),
  watchPositionAsync: async (_options, listener) => {
    await phone.beforeWatch?.();
    phone.watchers.add(listener);
    return { remove: () => phone.watchers.delete(listener) };
  },
}));
vi.mock('expo-task-manager', () => ({
  defineTask: (_name, task) => (phone.task = task),
  isTaskRegisteredAsync: async () => phone.isTaskRunning,
}));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => phone.storage.get(key) ?? null,
    setItem: async (key, value) => void phone.storage.set(key, value),
    removeItem: async (key) => void phone.storage.delete(key),
  },
}));
vi.mock('../api/positions', () => ({
  publishPosition: (shift, fix) => phone.publishPosition(shift, fix),
  withdrawPosition: (shopId, fitterId) => phone.withdrawPosition(shopId, fitterId),
}));
vi.mock('../i18n/i18n', () => ({ i18n: { t: (key) => key } }));
vi.mock('../services/crash-reports', () => ({ reportError: vi.fn() }));

let app;

async function restartApp() {
  vi.resetModules();
  phone.watchers = new Set();
  app = await import('./shift');
}

function deliverBackgroundFix(elapsedMs = 0) {
  vi.advanceTimersByTime(elapsedMs);
  const location = { coords: { latitude: 30.25, longitude: -97.75 }, timestamp: Date.now() + 0.4 };
  return phone.task({ data: { locations: [location] } });
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  Object.assign(phone, {
    permission: 'always',
    isTaskRunning: false,
    beforeWatch: null,
    storage: new Map(),
    publishPosition: vi.fn(async () => {}),
    withdrawPosition: vi.fn(async () => {}),
  });
  await restartApp();
});

test('the background task publishes after the system restarts the app with no screen', async () => {
  await app.startShift('sam', 'shop');
  await app.setEnRouteJobIds(['job']);
  await restartApp();
  await deliverBackgroundFix();
  expect(phone.publishPosition).toHaveBeenCalledExactlyOnceWith(
    expect.objectContaining({ fitterId: 'sam', shopId: 'shop', enRouteJobIds: ['job'] }),
    { lat: 30.25, lon: -97.75, at: Date.now() },
  );
});

test('fixes inside the throttle are not published', async () => {
  await app.startShift('sam', 'shop');
  await deliverBackgroundFix();
  await deliverBackgroundFix(MINUTE_MS);
  expect(phone.publishPosition).toHaveBeenCalledOnce();
});

test('a failed publish is retried with the next fix', async () => {
  await app.startShift('sam', 'shop');
  phone.publishPosition.mockRejectedValueOnce(new Error('offline'));
  await deliverBackgroundFix();
  await deliverBackgroundFix(SECOND_MS);
  expect(phone.publishPosition).toHaveBeenCalledTimes(2);
});

test('a customer gets the position as soon as their job is en route', async () => {
  await app.startShift('sam', 'shop');
  await deliverBackgroundFix();
  await app.setEnRouteJobIds(['job']);
  expect(phone.publishPosition.mock.lastCall[0].enRouteJobIds).toEqual(['job']);
});

test('ending the shift stops the background task and withdraws the position', async () => {
  await app.startShift('sam', 'shop');
  expect(phone.isTaskRunning).toBe(true);
  await app.endShift();
  expect(phone.isTaskRunning).toBe(false);
  expect(phone.withdrawPosition).toHaveBeenCalledOnce();
});

test('a withdrawal that the server never confirmed is repeated once after a restart', async () => {
  await app.startShift('sam', 'shop');
  phone.withdrawPosition.mockRejectedValueOnce(new Error('offline'));
  await app.endShift();
  await restartApp();
  phone.withdrawPosition.mockClear();
  await app.resumeShift('sam', 'shop');
  await app.resumeShift('sam', 'shop');
  expect(phone.withdrawPosition).toHaveBeenCalledExactlyOnceWith('shop', 'sam');
});

test('a position still in flight when the shift ends is withdrawn after it arrives', async () => {
  await app.startShift('sam', 'shop');
  phone.publishPosition.mockImplementationOnce(async () => {
    await app.endShift();
    phone.withdrawPosition.mockClear();
  });
  await deliverBackgroundFix();
  expect(phone.withdrawPosition).toHaveBeenCalledOnce();
});

test('a stale fix is not published again for a job that is newly en route', async () => {
  await app.startShift('sam', 'shop');
  await deliverBackgroundFix();
  vi.advanceTimersByTime(10 * MINUTE_MS);
  await app.setEnRouteJobIds(['job']);
  expect(phone.publishPosition).toHaveBeenCalledOnce();
});

test('a fix that arrives after the shift is dropped', async () => {
  await app.startShift('sam', 'shop');
  await app.endShift();
  await deliverBackgroundFix();
  expect(phone.publishPosition).not.toHaveBeenCalled();
});

test('a watch that is still starting does not outlive the shift', async () => {
  phone.permission = 'whileInUse';
  let ending;
  phone.beforeWatch = async () => {
    ending = app.endShift();
    await vi.waitUntil(() => app.useShift.getState().shift === null);
  };
  await app.startShift('sam', 'shop');
  await ending;
  expect(phone.watchers.size).toBe(0);
});

test('a forgotten shift ends itself', async () => {
  await app.startShift('sam', 'shop');
  await deliverBackgroundFix(14 * HOUR_MS);
  expect(phone.isTaskRunning).toBe(false);
  expect(phone.publishPosition).not.toHaveBeenCalled();
});

test("the server's refusal of a removed fitter stops the background task", async () => {
  const { DomainError } = await import('@/domain/common/domain-error');
  await app.startShift('sam', 'shop');
  phone.publishPosition.mockRejectedValue(new DomainError('common.errors.forbidden'));
  await deliverBackgroundFix();
  expect(phone.isTaskRunning).toBe(false);
});

test("another account on the phone does not carry on the first one's shift", async () => {
  await app.startShift('sam', 'shop');
  await restartApp();
  await app.resumeShift('mia', 'shop');
  expect(phone.isTaskRunning).toBe(false);
});

test('without background permission it tracks only in the foreground', async () => {
  phone.permission = 'whileInUse';
  await app.startShift('sam', 'shop');
  expect([phone.watchers.size, phone.isTaskRunning]).toEqual([1, false]);
});

test('with location denied the shift still starts', async () => {
  phone.permission = 'denied';
  await app.startShift('sam', 'shop');
  expect(app.useShift.getState()).toMatchObject({
    shift: { fitterId: 'sam' },
    trackingStatus: 'denied',
  });
});
