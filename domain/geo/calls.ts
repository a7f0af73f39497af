import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { MAX_COVERAGE_ZIPS } from '../common/limits';
import { geoPointSchema } from '../common/schemas';
import { convertMilesToKm, type ZipArea } from './distance';
import { tileKeySchema, type MapTile } from './map-tile';
import { MAX_MILES } from './miles';
import { zipSchema } from './zip';

const MAX_RADIUS_KM = convertMilesToKm(MAX_MILES);

const zipAreaSchema = z.custom<ZipArea>();
const zipListSchema = z.array(zipSchema).max(MAX_COVERAGE_ZIPS);

export const geoCalls = {
  findZips: {
    access: 'user',
    input: z.object({ zips: zipListSchema }),
    output: z.object({ areas: z.array(zipAreaSchema), unknownZips: z.array(z.string()) }),
  },
  /** `areas` holds the nearest, up to the coverage limit; `totalCount` counts all in the radius. */
  listZipsWithin: {
    access: 'user',
    input: z.object({ zip: zipSchema, radiusKm: z.number().min(0).max(MAX_RADIUS_KM) }),
    output: z.object({ areas: z.array(zipAreaSchema), totalCount: z.number() }),
  },
  findNearestZip: {
    access: 'user',
    input: geoPointSchema,
    output: z.object({ area: zipAreaSchema.nullable() }),
  },
  getMapTile: {
    access: 'user',
    input: z.object({ key: tileKeySchema, highlightedZips: zipListSchema }),
    output: z.custom<MapTile>(),
  },
} as const satisfies CallDefinitions;
