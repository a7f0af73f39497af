import { deleteDoc, doc, serverTimestamp } from 'firebase/firestore';
import type { GeoPoint } from '@/domain/geo/distance';
import { getJobPositionsPath, getShopPositionsPath } from '@/domain/positions/position';
import type { Shift } from '@/domain/positions/shift';
import { setDocumentUnqueued } from './documents';
import { getFirebase } from './firebase';

/** Rejects only if the office's copy fails: a job's copy is refused once the fitter has arrived. */
export async function publishPosition(shift: Shift, { lat, lon }: GeoPoint): Promise<void> {
  const { fitterId, shopId, enRouteJobIds } = shift;
  // A write that waited through an outage would be stamped as fresh, so none is queued.
  const position = { fitterId, lat, lon, at: serverTimestamp() };
  const jobWrites = enRouteJobIds.map((jobId) =>
    setDocumentUnqueued(getJobPositionsPath(jobId), fitterId, position),
  );
  await Promise.all([
    setDocumentUnqueued(getShopPositionsPath(shopId), fitterId, position),
    Promise.allSettled(jobWrites),
  ]);
}

/** Unlike `deleteDocument`, this waits in Firestore's queue while offline. */
export function withdrawPosition(shopId: string, fitterId: string): Promise<void> {
  return deleteDoc(doc(getFirebase().db, getShopPositionsPath(shopId), fitterId));
}
