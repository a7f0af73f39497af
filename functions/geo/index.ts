import type { geoCalls } from '@/domain/geo/calls';
import type { Handlers } from '../core/handlers';
import { getMapTile } from './get-map-tile';
import { findNearestZip, findZip, findZips, listZipsWithin } from './look-up-zips';

export const geoHandlers: Handlers<typeof geoCalls> = {
  findZip,
  findZips,
  listZipsWithin,
  findNearestZip,
  getMapTile,
};
