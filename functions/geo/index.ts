import type { geoCalls } from '@/domain/geo/calls';
import type { Handlers } from '../core/handlers';
import { getMapTile } from './get-map-tile';
import { findNearestZip, findZips, listZipsWithin } from './look-up-zips';

export const geoHandlers: Handlers<typeof geoCalls> = {
  findZips,
  listZipsWithin,
  findNearestZip,
  getMapTile,
};
