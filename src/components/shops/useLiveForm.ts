import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useZodForm } from '@/src/hooks/useZodForm';

/**
 * A form that follows `savedValues` until it is edited. A tablet's pane can stay open for days, and
 * saving it would otherwise undo what another admin changed meanwhile.
 */
export function useLiveForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  savedValues: NoInfer<Input>,
): UseFormReturn<Input, unknown, Output> {
  const form = useZodForm(schema, savedValues);
  const { isDirty } = form.formState;
  const savedJson = JSON.stringify(savedValues);
  const adoptSavedValues = useEffectEvent(() => {
    if (!isDirty) form.reset(savedValues);
  });
  useEffect(() => adoptSavedValues(), [savedJson]);
  return form;
}
