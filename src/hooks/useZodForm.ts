import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { describeIssue } from '../i18n/validation-messages';
import { useAction, type Action } from './useAction';

export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues: defaultValues as DefaultValues<Input>,
  });
}

/** Creates the action that validates `form` and passes its parsed values to `submit`. */
export function useFormAction<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  submit: (values: Output) => unknown,
): Action {
  return useAction(() => form.handleSubmit((values) => submit(values))());
}
