import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { MAX_COVERAGE_ZIPS } from '../common/limits';
import { emptySchema } from '../common/schemas';
import { zipSchema } from '../geo/zip';
import { shopDetailsSchema } from './business';
import { workSettingsSchema } from './work-settings';

export const shopCalls = {
  createShop: {
    access: 'user',
    input: z.object({
      shopId: z.uuid(),
      details: shopDetailsSchema,
      settings: workSettingsSchema,
      coverageZips: z.array(zipSchema).max(MAX_COVERAGE_ZIPS),
    }),
    output: emptySchema,
  },
  updateShopDetails: { access: 'admin', input: shopDetailsSchema, output: emptySchema },
  closeShop: { access: 'admin', input: emptySchema, output: emptySchema },
} as const satisfies CallDefinitions;
