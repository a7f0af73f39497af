import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { plateLookupSchema } from './plate';
import type { VehicleDescription } from './vehicle';

export const vehicleCalls = {
  lookUpPlate: {
    access: 'user',
    input: plateLookupSchema,
    output: z.object({ vehicle: z.custom<VehicleDescription>().nullable() }),
  },
} as const satisfies CallDefinitions;
