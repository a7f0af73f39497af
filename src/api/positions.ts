import { deleteDoc, doc } from 'firebase/firestore';
import { getJobPositionsPath, getShopPositionsPath, type Fix } from '@/domain/positions/position';
import type { Shift } from '@/domain/positions/shift';
import { setDocument } from './documents';
import { getFirebase } from './firebase';

/** Rejects only if the office's copy fails: a job's copy is refused once the fitter has arrived. */
export async function publishPosition(shift: Shift, { lat, lon, at }: Fix): Promise<void> {
  const { fitterId, shopId, enRouteJobIds } = shift;
  const position = { fitterId, lat, lon, at };
  const jobWrites = enRouteJobIds.map((jobId) =>
    setDocument(getJobPositionsPath(jobId), fitterId, position),
  );
  await Promise.all([
    setDocument(getShopPositionsPath(shopId), fitterId, position),
    Promise.allSettled(jobWrites),
  ]);
}

/** Unlike `deleteDocument`, this waits in Firestore's queue while offline. */
export function withdrawPosition({ shopId, fitterId }: Shift): Promise<void> {
  return deleteDoc(doc(getFirebase().db, getShopPositionsPath(shopId), fitterId));
}
