import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import type { ZipArea } from '../geo/distance';
import { zipSchema } from '../geo/zip';
import type { NearbyProvider } from './provider';

export const providerCalls = {
  /** Lists the shops that cover `zip` and take bookings. `area` is null for an unknown ZIP. */
  findProviders: {
    access: 'user',
    input: z.object({ zip: zipSchema }),
    output: z.object({
      area: z.custom<ZipArea>().nullable(),
      providers: z.array(z.custom<NearbyProvider>()),
    }),
  },
} as const satisfies CallDefinitions;
