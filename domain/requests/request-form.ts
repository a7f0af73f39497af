import { z } from 'zod';
import { MAX_FOLLOW_UPS, QUESTION_IDS } from '../assistant/questions';
import { assistantSummarySchema } from '../assistant/summary';
import { MAX_MESSAGE_LENGTH, MAX_TRANSCRIPT_LENGTH } from '../common/limits';
import { idSchema, optionalMessageSchema } from '../common/schemas';
import { zipSchema } from '../geo/zip';
import { categorySchema } from '../providers/work-terms';
import { INSTALL_PLACES } from '../shops/shop';
import { plateLookupSchema } from '../vehicles/plate';
import { vehicleFormSchema } from '../vehicles/vehicle-form';
import { requestedTiresSchema } from './requested-tires';

/** The fields that decide which shops receive a request. */
export const requestRoutingSchema = z.object({
  category: categorySchema,
  zip: zipSchema,
  installPlace: z.enum(INSTALL_PLACES),
  targetShopId: idSchema.nullable(),
});
export type RequestRouting = z.output<typeof requestRoutingSchema>;

const { year, make, model } = vehicleFormSchema.in.shape;
const unsavedVehicleSchema = z.object({ year, make, model });

const typedAnswerSchema = z.object({
  questionId: z.enum(QUESTION_IDS),
  text: z.string().max(MAX_MESSAGE_LENGTH),
});

export const requestInputSchema = z
  .object({
    ...assistantSummarySchema.shape,
    ...requestRoutingSchema.shape,
    requestId: idSchema,
    summary: optionalMessageSchema,
    transcript: z.string().max(MAX_TRANSCRIPT_LENGTH),
    typedAnswers: z.array(typedAnswerSchema).max(MAX_FOLLOW_UPS).default([]),
    tires: requestedTiresSchema,
    vehicleId: idSchema.nullable(),
    /** Describes the car where `vehicleId` is null. */
    unsavedVehicle: unsavedVehicleSchema.nullable(),
    /** The unsaved car's plate, where a tire search by plate led to the request. */
    plate: plateLookupSchema.nullable().default(null),
  })
  .refine(({ category, tires }) => (category === 'tire_replacement') === tires.length > 0, {
    path: ['tires'],
  })
  .refine(({ summary, tires }) => summary !== '' || tires.length > 0, {
    path: ['summary'],
    message: 'validation.required',
  })
  .refine(
    ({ vehicleId, unsavedVehicle, tires }) => vehicleId || unsavedVehicle?.make || tires.length > 0,
    {
      path: ['unsavedVehicle', 'make'],
      message: 'validation.required',
    },
  );

export type RequestInput = z.output<typeof requestInputSchema>;

/** The form keeps its hidden fields filled, so that switching the car or category back loses nothing. */
export interface RequestFormValues extends z.input<typeof requestInputSchema> {
  unsavedVehicle: z.input<typeof unsavedVehicleSchema>;
}

export function omitHiddenFields(values: RequestFormValues): z.input<typeof requestInputSchema> {
  return {
    ...values,
    tires: values.category === 'tire_replacement' ? values.tires : [],
    unsavedVehicle: values.vehicleId === null ? values.unsavedVehicle : null,
  };
}

export const requestFormSchema = z
  .custom<RequestFormValues>()
  .transform(omitHiddenFields)
  .pipe(requestInputSchema);
