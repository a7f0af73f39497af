import type { Fix } from '@/domain/positions/position';

/** `foreground` runs only while the app is open; `unavailable` means that the device has no fix. */
export type TrackingStatus = 'off' | 'denied' | 'unavailable' | 'foreground' | 'background';

export interface TrackingObserver {
  onFix: (fix: Fix) => void;
  onStatus: (status: TrackingStatus) => void;
}
