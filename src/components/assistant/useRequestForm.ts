import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { getRequestFormValues, type DraftSources } from '@/domain/requests/draft-values';
import {
  requestFormSchema,
  type RequestFormValues,
  type RequestInput,
} from '@/domain/requests/request-form';
import { submitRequest } from '@/src/api/requests';
import { useProfile } from '@/src/auth/useSession';
import type { Action } from '@/src/hooks/useAction';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import type { DraftEditor } from './useRequestDraft';

export type RequestForm = UseFormReturn<RequestFormValues, unknown, RequestInput>;

/** The summary form. Each field that the customer changes is saved to the draft. */
export function useRequestForm(
  { draft, updateDraft, completeDraft }: DraftEditor,
  sources: DraftSources,
  onSent: (requestId: string) => void,
): { form: RequestForm; send: Action } {
  const { id: uid } = useProfile();
  const [initialValues] = useState(() => getRequestFormValues(draft, sources));
  const form = useZodForm(requestFormSchema, initialValues);
  const send = useFormAction(form, async ({ requestId }) => {
    await submitRequest(uid, form.getValues());
    await completeDraft();
    onSent(requestId);
  });

  const saveField = useEffectEvent((path: string, values: RequestFormValues) => {
    const field = path.split('.')[0] as keyof RequestFormValues;
    updateDraft(({ overrides }) => ({ overrides: { ...overrides, [field]: values[field] } }));
    send.clearError();
  });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && saveField(name, values),
      }),
    [subscribe],
  );
  return { form, send };
}
