import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import { idSchema } from '../common/schemas';
import { MINUTES_PER_DAY } from '../common/time';
import { zipSchema } from '../geo/zip';
import { INSTALL_PLACES } from '../shops/shop';
import type { SlotDay } from './slots';

export const schedulingCalls = {
  listSlots: {
    access: 'user',
    input: z.object({
      shopId: idSchema,
      installPlace: z.enum(INSTALL_PLACES),
      zip: zipSchema,
      durationMin: z.number().int().min(1).max(MINUTES_PER_DAY),
      /** The booking being rescheduled, whose own time counts as free. */
      movedJobId: idSchema.nullable(),
    }),
    output: z.object({ timeZone: z.string(), days: z.custom<SlotDay[]>() }),
  },
} as const satisfies CallDefinitions;
