import { z } from 'zod';
import type { CallDefinitions } from '../common/call-definition';
import {
  emptySchema,
  geoPointSchema,
  idSchema,
  instantSchema,
  messageSchema,
  optionalMessageSchema,
  streetSchema,
} from '../common/schemas';
import { zipSchema } from '../geo/zip';
import { cardSchema } from '../payments/card';
import { INSTALL_PLACES } from '../shops/shop';
import { plateLookupSchema } from '../vehicles/plate';
import { bookingItemSchema } from './bookable-work';
import type { BookingPreview } from './booking-preview';
import { WHEEL_LOCK_ANSWERS } from './job-booking';

const workChoiceSchema = z.object({ shopId: idSchema, item: bookingItemSchema });
const moveSchema = z.object({ jobId: idSchema, slotStart: instantSchema });

export const bookingCalls = {
  previewBooking: { access: 'user', input: workChoiceSchema, output: z.custom<BookingPreview>() },
  createBooking: {
    access: 'user',
    input: workChoiceSchema.extend({
      /** Calls with one key create one job. */
      key: idSchema,
      installPlace: z.enum(INSTALL_PLACES),
      /** Null for work at the shop. */
      address: z.object({ street: streetSchema, zip: zipSchema }).nullable(),
      /** Where the device places `address`, if it can. */
      point: geoPointSchema.nullable(),
      slotStart: instantSchema,
      /** Null for a car that is not saved yet. */
      vehicleId: idSchema.nullable(),
      plate: plateLookupSchema.nullable(),
      wheelLockKey: z.enum(WHEEL_LOCK_ANSWERS),
      accessNotes: optionalMessageSchema,
      /** Null to pay on the day. */
      card: cardSchema.nullable(),
      shownTotalCents: z.number().int().min(0),
    }),
    output: z.object({ jobId: z.string() }),
  },
  moveBooking: { access: 'user', input: moveSchema, output: emptySchema },
  moveShopBooking: { access: 'admin', input: moveSchema, output: emptySchema },
  cancelBooking: {
    access: 'user',
    input: z.object({ jobId: idSchema, reason: optionalMessageSchema }),
    output: emptySchema,
  },
  cancelShopBooking: {
    access: 'admin',
    input: z.object({ jobId: idSchema, reason: messageSchema }),
    output: emptySchema,
  },
  getCalendarFile: {
    access: 'user',
    /** `title` names the work in the reader's language. */
    input: z.object({ jobId: idSchema, title: messageSchema }),
    output: z.object({ text: z.string() }),
  },
} as const satisfies CallDefinitions;
