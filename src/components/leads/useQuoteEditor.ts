import { useEffect, useEffectEvent, useState } from 'react';
import type { Control } from 'react-hook-form';
import { hasErrorCode } from '@/domain/common/domain-error';
import { canQuoteLead, type Lead } from '@/domain/requests/lead';
import type { QuoteTerms } from '@/domain/requests/quote';
import {
  getQuoteFormValues,
  quoteFormSchema,
  type QuoteFormValues,
} from '@/domain/requests/quote-form';
import { callServer } from '@/src/api/call-server';
import { refreshCall } from '@/src/api/query-client';
import { useProfile } from '@/src/auth/useSession';
import type { Action } from '@/src/hooks/useAction';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';

export interface QuoteEditor {
  control: Control<QuoteFormValues, unknown, QuoteTerms>;
  /** True for a new lead, and for another while its quote is being revised. */
  isEditing: boolean;
  startEditing: () => void;
  stopEditing: () => void;
  send: Action;
}

// A tablet swaps leads without a navigation that could ask first, so unsent forms are kept.
const unsentValuesByLead = new Map<string, QuoteFormValues>();

export function useQuoteEditor(lead: Lead, onSent: () => void): QuoteEditor {
  const leadKey = `${useProfile().id} ${lead.shopId} ${lead.id}`;
  const [initialValues] = useState(
    () => unsentValuesByLead.get(leadKey) ?? getQuoteFormValues(lead.quote, Date.now()),
  );
  const form = useZodForm(quoteFormSchema, initialValues);
  const [isRevising, setIsRevising] = useState(() => unsentValuesByLead.has(leadKey));
  const { isDirty } = form.formState;
  // A colleague's quote does not close a form that is half filled in.
  const isEditing = canQuoteLead(lead) && (lead.status === 'open' || isRevising || isDirty);

  const keepUnsentValues = useEffectEvent(() => {
    if (isDirty || isRevising) unsentValuesByLead.set(leadKey, form.getValues());
    else unsentValuesByLead.delete(leadKey);
  });
  useEffect(() => () => keepUnsentValues(), []);

  const send = useFormAction(form, async (terms) => {
    try {
      await callServer('sendQuote', { ...terms, requestId: lead.id });
    } catch (error) {
      if (hasErrorCode(error, 'leads.errors.slotTaken')) {
        form.setValue('slotStart', null);
        void refreshCall('listSlots');
      }
      throw error;
    }
    // The lead may have been left, and its values kept, while the call was pending.
    unsentValuesByLead.delete(leadKey);
    form.reset(form.getValues());
    setIsRevising(false);
    onSent();
  });

  function setRevising(isOn: boolean): void {
    unsentValuesByLead.delete(leadKey);
    form.reset(getQuoteFormValues(lead.quote, Date.now()));
    send.clearError();
    setIsRevising(isOn);
  }

  return {
    control: form.control,
    isEditing,
    startEditing: () => setRevising(true),
    stopEditing: () => setRevising(false),
    send,
  };
}
