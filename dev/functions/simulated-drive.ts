import { Timestamp } from 'firebase-admin/firestore';
import { getStraightLineKm, type GeoPoint } from '@/domain/geo/distance';
import { queryFitterActiveJobs } from '@/domain/jobs/queries';
import { getJobPositionsPath, getShopPositionsPath } from '@/domain/positions/position';
import { SHOPS_PATH } from '@/domain/shops/shop';
import type { ServerContext } from '@/functions/core/context';
import { findDocument, getReference, runQuery } from '@/functions/core/database';

/** About 45 km/h when a step is taken every 15 seconds. */
const STEP_KM = 0.19;

function moveToward(from: GeoPoint, to: GeoPoint): GeoPoint {
  const fraction = Math.min(1, STEP_KM / getStraightLineKm(from, to));
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

/** Stands in for a sample fitter's phone: one step toward their en-route job, or a heartbeat. */
export async function advanceSimulatedDrive(
  { db, getNow }: ServerContext,
  shopId: string,
  fitterId: string,
): Promise<void> {
  const shop = await findDocument(getReference(db, SHOPS_PATH, shopId));
  if (!shop) return;
  const reference = getReference(db, getShopPositionsPath(shopId), fitterId);
  const current = (await findDocument(reference)) ?? shop.location;
  const jobs = await runQuery(db, queryFitterActiveJobs(shopId, fitterId));
  const job = jobs.find(({ status }) => status === 'en_route');
  const position = {
    fitterId,
    ...moveToward(current, job ?? current),
    at: Timestamp.fromMillis(getNow()),
  };
  await reference.set(position);
  if (job) await getReference(db, getJobPositionsPath(job.id), fitterId).set(position);
}
