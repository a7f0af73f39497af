import { HOUR_MS, type Instant } from '../common/time';

/** The period in which a fitter's phone shares its position. It is stored only on that phone. */
export interface Shift {
  fitterId: string;
  shopId: string;
  startedAt: Instant;
  /** The jobs whose customers also get the position. */
  enRouteJobIds: string[];
}

/** A shift that was never ended must not track a fitter through the night. */
export const MAX_SHIFT_MS = 14 * HOUR_MS;

export function hasShiftExpired(shift: Shift, now: Instant): boolean {
  return now - shift.startedAt >= MAX_SHIFT_MS;
}
