import { z } from 'zod';
import { amountSchema, formatAmountInput } from '../common/amount';
import { allowBlank, centsSchema } from '../common/schemas';
import { MINUTES_PER_DAY } from '../common/time';
import { WORK_KINDS } from '../requests/categories';
import type { OpeningHours, ShopSettings } from './shop';

export const MAX_BAYS_OR_VANS = 20;
export const NOTICE_OPTIONS_MIN = [0, 0.5, 1, 2, 4, 24, 48].map((hourCount) => hourCount * 60);
export const DEFAULT_OPENING_HOURS: OpeningHours = { openMin: 8 * 60, closeMin: 18 * 60 };
const MAX_CLOSED_DATES = 366;
const MAX_NOTICE_MIN = 7 * MINUTES_PER_DAY;

/** When, where and on what terms a shop works. */
type WorkSettings = Omit<ShopSettings, 'coverageZips'>;

export const DEFAULT_WORK_SETTINGS: WorkSettings = {
  mobile: true,
  bayCount: 1,
  vanCount: 1,
  calloutCents: 0,
  payOnDayAllowed: true,
  kinds: [...WORK_KINDS],
  hours: [null, ...Array.from({ length: 6 }, () => DEFAULT_OPENING_HOURS)],
  closedDates: [],
  noticeMin: 60,
};

const capacitySchema = z.number().int().min(0).max(MAX_BAYS_OR_VANS);
const minuteOfDaySchema = z.number().int().min(0).max(MINUTES_PER_DAY);
const openingHoursSchema = z.object({ openMin: minuteOfDaySchema, closeMin: minuteOfDaySchema });

function createWorkSettingsSchema<Amount>(
  calloutSchema: z.ZodType<number, Amount>,
): z.ZodType<
  WorkSettings,
  Omit<WorkSettings, 'mobile' | 'calloutCents'> & { calloutCents: Amount }
> {
  return z
    .object({
      bayCount: capacitySchema,
      vanCount: capacitySchema,
      calloutCents: calloutSchema,
      payOnDayAllowed: z.boolean(),
      kinds: z.array(z.enum(WORK_KINDS)).min(1).max(WORK_KINDS.length),
      hours: z
        .array(openingHoursSchema.nullable())
        .length(7)
        .refine((days) => days.every((day) => !day || day.openMin < day.closeMin)),
      closedDates: z.array(z.iso.date()).max(MAX_CLOSED_DATES),
      noticeMin: z.number().int().min(0).max(MAX_NOTICE_MIN),
    })
    .refine(({ bayCount, vanCount }) => bayCount + vanCount > 0)
    .transform((settings) => ({ ...settings, mobile: settings.vanCount > 0 }));
}

export const workSettingsSchema = createWorkSettingsSchema(centsSchema);
/** The same rules, with the callout as typed dollars. */
export const workSettingsFormSchema = createWorkSettingsSchema(allowBlank(amountSchema, 0));
export type WorkSettingsFormValues = z.input<typeof workSettingsFormSchema>;

export function getWorkSettingsFormValues(settings: WorkSettings): WorkSettingsFormValues {
  const { bayCount, vanCount, payOnDayAllowed, kinds, hours, closedDates, noticeMin } = settings;
  const calloutCents = settings.calloutCents > 0 ? formatAmountInput(settings.calloutCents) : '';
  return {
    bayCount,
    vanCount,
    calloutCents,
    payOnDayAllowed,
    kinds,
    hours,
    closedDates,
    noticeMin,
  };
}
