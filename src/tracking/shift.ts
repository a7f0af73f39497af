import {
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { create } from 'zustand';
import { DomainError, hasErrorCode } from '@/domain/common/domain-error';
import { SECOND_MS } from '@/domain/common/time';
import { isFixStale, shouldPublishFix, type Fix } from '@/domain/positions/position';
import { hasShiftExpired, type Shift } from '@/domain/positions/shift';
import { publishPosition } from '../api/positions';
import { reportError } from '../services/crash-reports';
import { readStoredJson, writeStoredJson } from '../services/json-storage';
import { resolveWithin } from '../services/resolve-within';
import { startTracking, stopTracking } from './tracker';
import type { TrackingStatus } from './tracking-observer';
import { resumeWithdrawal, startWithdrawal } from './withdrawal';

interface ShiftState {
  shift: Shift | null;
  trackingStatus: TrackingStatus;
}

const STORAGE_KEY = 'shift';
/** Sign-out waits this long at most for the position to leave the office's map. */
const WITHDRAWAL_TIMEOUT_MS = 2 * SECOND_MS;

export const useShift = create<ShiftState>(() => ({ shift: null, trackingStatus: 'off' }));

let restoration: Promise<void> | undefined;
let trackerQueue: Promise<void> = Promise.resolve();
let publishedFix: Fix | null = null;

async function readShift(): Promise<Shift | null> {
  restoration ??= readStoredJson<Shift>(STORAGE_KEY)
    .then((shift) => useShift.setState({ shift }))
    .catch(reportError);
  await restoration;
  return useShift.getState().shift;
}

function saveShift(shift: Shift | null): Promise<void> {
  useShift.setState({ shift });
  // Resets the throttle, so that a newly authorized reader gets the next fix.
  publishedFix = null;
  return writeStoredJson(STORAGE_KEY, shift).catch(reportError);
}

function setTrackingStatus(trackingStatus: TrackingStatus): void {
  useShift.setState({ trackingStatus });
}

/** Makes the tracker match the shift. Calls queue, so a slow start cannot outlive a later stop. */
function syncTracker(): Promise<void> {
  trackerQueue = trackerQueue
    .then(async () => {
      await stopTracking();
      if (!useShift.getState().shift) return setTrackingStatus('off');
      await startTracking({ onFix: (fix) => void handleFix(fix), onStatus: setTrackingStatus });
    })
    .catch((error: unknown) => {
      reportError(error);
      setTrackingStatus('unavailable');
    });
  return trackerQueue;
}

/** The shift starts whether or not location is allowed. */
export async function startShift(fitterId: string, shopId: string): Promise<void> {
  await readShift();
  await saveShift({ fitterId, shopId, startedAt: Date.now(), enRouteJobIds: [] });
  await requestForegroundPermissionsAsync().catch(reportError);
  await syncTracker();
}

/** Stops tracking and takes the fitter off the office's map. It never rejects. */
export async function endShift(): Promise<void> {
  const shift = await readShift();
  await saveShift(null);
  await syncTracker();
  if (shift) await resolveWithin(startWithdrawal(shift), WITHDRAWAL_TIMEOUT_MS);
}

/** Resumes the saved shift if it is this member's and still current; otherwise ends it. */
export async function resumeShift(uid: string, shopId: string | null): Promise<void> {
  const shift = await readShift();
  const isCurrent =
    shift?.fitterId === uid && shift.shopId === shopId && !hasShiftExpired(shift, Date.now());
  await (isCurrent ? syncTracker() : endShift());
  if (!shift) await resolveWithin(resumeWithdrawal(uid, shopId), WITHDRAWAL_TIMEOUT_MS);
}

/** Shows the system's prompt for background location, and resolves to whether it was granted. */
export async function requestBackgroundTracking(): Promise<boolean> {
  const { granted } = await requestBackgroundPermissionsAsync();
  await syncTracker();
  return granted;
}

export async function setEnRouteJobIds(enRouteJobIds: string[]): Promise<void> {
  const { shift } = useShift.getState();
  if (!shift || shift.enRouteJobIds.join() === enRouteJobIds.join()) return;
  const latestFix = publishedFix;
  await saveShift({ ...shift, enRouteJobIds });
  // The server stamps a position on arrival, so an old fix would pass for a new one.
  if (latestFix && !isFixStale(latestFix, Date.now())) await handleFix(latestFix);
}

/** Takes every fix, from the foreground watch and the background task alike. It never rejects. */
export async function handleFix(fix: Fix): Promise<void> {
  const shift = await readShift();
  if (!shift || hasShiftExpired(shift, Date.now())) return endShift();
  if (!shouldPublishFix(fix, publishedFix)) return;
  publishedFix = fix;
  try {
    await publishPosition(shift, fix);
    // If the shift ended meanwhile, this write may have arrived after the withdrawal.
    if (!useShift.getState().shift)
      await resolveWithin(startWithdrawal(shift), WITHDRAWAL_TIMEOUT_MS);
  } catch (error) {
    publishedFix = null;
    // In the background, a refusal is the only sign of a removal from the shop.
    if (hasErrorCode(error, 'common.errors.forbidden')) await endShift();
    else if (!(error instanceof DomainError)) reportError(error);
  }
}
