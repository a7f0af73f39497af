import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { isTaskRegisteredAsync } from 'expo-task-manager';
import { MIN_PUBLISH_INTERVAL_MS } from '@/domain/positions/position';
import { colors } from '../constants/theme';
import { i18n } from '../i18n/i18n';
import { convertToFix, POSITION_TASK_NAME } from './position-task';
import type { TrackingObserver } from './tracking-observer';

// No distance filter here: a parked phone must still produce the fixes for its heartbeat.
const UPDATE_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: MIN_PUBLISH_INTERVAL_MS,
  distanceInterval: 0,
};

let foregroundWatch: Location.LocationSubscription | null = null;

export function supportsBackgroundTracking(): boolean {
  return !isRunningInExpoGo();
}

function startBackgroundTask(): Promise<void> {
  return Location.startLocationUpdatesAsync(POSITION_TASK_NAME, {
    ...UPDATE_OPTIONS,
    deferredUpdatesInterval: MIN_PUBLISH_INTERVAL_MS,
    activityType: Location.ActivityType.AutomotiveNavigation,
    // iOS does not resume paused updates until the app is opened again.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('dispatch.shift.label'),
      notificationBody: i18n.t('dispatch.shift.status.background'),
      notificationColor: colors.accent,
    },
  });
}

export async function stopTracking(): Promise<void> {
  foregroundWatch?.remove();
  foregroundWatch = null;
  if (supportsBackgroundTracking() && (await isTaskRegisteredAsync(POSITION_TASK_NAME))) {
    await Location.stopLocationUpdatesAsync(POSITION_TASK_NAME);
  }
}

/** Tracks as far as the granted permissions allow. It shows no prompt. */
export async function startTracking({ onFix, onStatus }: TrackingObserver): Promise<void> {
  if (!(await Location.getForegroundPermissionsAsync()).granted) return onStatus('denied');
  if (!(await Location.hasServicesEnabledAsync())) return onStatus('unavailable');
  if (supportsBackgroundTracking() && (await Location.getBackgroundPermissionsAsync()).granted) {
    await startBackgroundTask();
    return onStatus('background');
  }
  foregroundWatch = await Location.watchPositionAsync(UPDATE_OPTIONS, (location) =>
    onFix(convertToFix(location)),
  );
  onStatus('foreground');
}
