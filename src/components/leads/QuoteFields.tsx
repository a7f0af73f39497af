import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Lead } from '@/domain/requests/lead';
import { SlotPicker } from '../scheduling/SlotPicker';
import { Alert } from '../ui/Alert';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormFields';
import { Section } from '../ui/Section';
import { DurationField } from '../work-terms/DurationField';
import { GuaranteeField } from '../work-terms/GuaranteeField';
import type { QuoteEditor } from './useQuoteEditor';

export function QuoteFields({
  lead,
  control,
}: {
  lead: Lead;
  control: QuoteEditor['control'];
}): ReactNode {
  const { t } = useTranslation();
  const { field: slotField } = useController({ control, name: 'slotStart' });
  const durationMin = useWatch({ control, name: 'durationMin' });
  return (
    <Section title={t('leads.quote.title')}>
      {lead.quote?.status === 'withdrawn' && (
        <Alert tone="neutral" message={t('leads.quote.withdrawn')} />
      )}
      <FormTextField
        control={control}
        name="priceCents"
        label={t('leads.form.price')}
        hint={t('leads.form.priceHint')}
        inputMode="decimal"
      />
      <FormTextField control={control} name="note" label={t('leads.form.note')} />
      <DurationField control={control} name="durationMin" />
      <GuaranteeField control={control} name="guaranteeMonths" />
      <Field label={t('leads.quote.slot')}>
        <SlotPicker
          shopId={lead.shopId}
          installPlace={lead.installPlace}
          zip={lead.zip}
          durationMin={durationMin}
          value={slotField.value}
          onChange={slotField.onChange}
        />
      </Field>
    </Section>
  );
}
