import { MIN_PUBLISH_INTERVAL_MS } from '@/domain/positions/position';
import type { TrackingObserver } from './tracking-observer';

const POLL_INTERVAL_MS = MIN_PUBLISH_INTERVAL_MS / 3;
const POSITION_OPTIONS: PositionOptions = {
  enableHighAccuracy: true,
  maximumAge: 0,
  timeout: MIN_PUBLISH_INTERVAL_MS,
};

let activeTimer: ReturnType<typeof setInterval> | undefined;

export function supportsBackgroundTracking(): boolean {
  return false;
}

export async function stopTracking(): Promise<void> {
  clearInterval(activeTimer);
  activeTimer = undefined;
}

/** Polls, because a browser's watch is silent while parked and the heartbeat needs fresh fixes. */
export async function startTracking({ onFix, onStatus }: TrackingObserver): Promise<void> {
  const timer = setInterval(requestPosition, POLL_INTERVAL_MS);
  activeTimer = timer;

  function handlePosition({ coords }: GeolocationPosition): void {
    if (activeTimer !== timer) return;
    onStatus('foreground');
    onFix({ lat: coords.latitude, lon: coords.longitude, at: Date.now() });
  }

  function handleError(error: GeolocationPositionError): void {
    if (activeTimer !== timer) return;
    const isDenied = error.code === error.PERMISSION_DENIED;
    if (isDenied) void stopTracking();
    onStatus(isDenied ? 'denied' : 'unavailable');
  }

  function requestPosition(): void {
    navigator.geolocation.getCurrentPosition(handlePosition, handleError, POSITION_OPTIONS);
  }

  requestPosition();
}
