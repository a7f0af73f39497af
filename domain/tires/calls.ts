import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { idSchema } from '../common/schemas';
import { zipSchema } from '../geo/zip';
import { INSTALL_PLACES } from '../shops/shop';
import type { TireOffer } from './tire-offer';
import { createTireSetSchema, tireNeedSchema } from './tire-set';

export const tireCalls = {
  searchTires: {
    access: 'user',
    input: z.object({
      tires: createTireSetSchema(tireNeedSchema),
      zip: zipSchema,
      installPlace: z.enum(INSTALL_PLACES),
      /** Limits the search to one shop. */
      shopId: idSchema.nullable(),
    }),
    output: z.object({
      /** The cheapest first. */
      offers: z.custom<TireOffer[]>(),
      /** Greater than `offers.length` where the most expensive were left out. */
      totalCount: z.number(),
    }),
  },
} as const satisfies CallDefinitions;
