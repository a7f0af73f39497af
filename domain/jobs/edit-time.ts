import type { Instant } from '../common/time';

/** One moment, read from the device's clock and from the server's. */
export interface ClockReading {
  sentAt: Instant;
  receivedAt: Instant;
}

/**
 * Converts `deviceTime` to server time. A wrong clock still measures an edit's age correctly.
 * The result stays between `earliest` and arrival, in case the clock was reset in between.
 */
export function correctDeviceTime(
  deviceTime: Instant,
  { sentAt, receivedAt }: ClockReading,
  earliest: Instant,
): Instant {
  const ageMs = Math.max(0, sentAt - deviceTime);
  return Math.max(earliest, receivedAt - ageMs);
}
