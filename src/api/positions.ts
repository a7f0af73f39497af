import { deleteDoc, doc, serverTimestamp } from 'firebase/firestore';
import type { GeoPoint } from '@/domain/geo/distance';
import { getJobPositionsPath, getShopPositionsPath } from '@/domain/positions/position';
import type { Shift } from '@/domain/positions/shift';
import { commitUnqueued } from './documents';
import { getDatabase } from './database';

/** Rejects only if the office's copy fails: a job's copy is refused once the fitter has arrived. */
export async function publishPosition(shift: Shift, { lat, lon }: GeoPoint): Promise<void> {
  const { fitterId, shopId, enRouteJobIds } = shift;
  // A write that waited through an outage would be stamped as fresh, so none is queued.
  const data = { fitterId, lat, lon, at: serverTimestamp() };
  const jobWrites = enRouteJobIds.map((jobId) =>
    commitUnqueued([{ path: getJobPositionsPath(jobId), id: fitterId, data }]),
  );
  await Promise.all([
    commitUnqueued([{ path: getShopPositionsPath(shopId), id: fitterId, data }]),
    Promise.allSettled(jobWrites),
  ]);
}

/** Unlike `deleteDocument`, this waits in Firestore's queue while offline. */
export function withdrawPosition(shopId: string, fitterId: string): Promise<void> {
  return deleteDoc(doc(getDatabase(), getShopPositionsPath(shopId), fitterId));
}
