import type { QuerySpec } from '../common/collections';
import { MAX_VEHICLES } from '../common/limits';
import { getVehiclesPath, type Vehicle } from './vehicle';

export function queryVehicles(uid: string): QuerySpec<Vehicle> {
  return { path: getVehiclesPath(uid), limit: MAX_VEHICLES };
}
