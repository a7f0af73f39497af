import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RuleTerms } from '@/domain/auto-quotes/rule';
import { hasSizePattern, type RuleFormValues } from '@/domain/auto-quotes/rule-form';
import { ZipListField } from '../shops/ZipListField';
import { FormTextField } from '../ui/FormFields';
import { CategoryField } from '../work-terms/CategoryField';
import { DurationField } from '../work-terms/DurationField';
import { GuaranteeField } from '../work-terms/GuaranteeField';

export function RuleFields({
  control,
}: {
  control: Control<RuleFormValues, unknown, RuleTerms>;
}): ReactNode {
  const { t } = useTranslation();
  const category = useWatch({ control, name: 'category' });
  return (
    <>
      <CategoryField control={control} name="category" />
      {hasSizePattern(category) && (
        <FormTextField
          control={control}
          name="sizePattern"
          label={t('leads.rule.sizePattern')}
          hint={t('leads.rule.sizePatternHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <FormTextField
        control={control}
        name="basePrice"
        label={t(category === 'tire_replacement' ? 'leads.rule.tirePrice' : 'leads.rule.basePrice')}
        hint={t('leads.rule.priceHint')}
        inputMode="decimal"
      />
      <FormTextField control={control} name="note" label={t('leads.form.note')} />
      <FormTextField
        control={control}
        name="perMilePrice"
        label={t('leads.rule.perMilePrice')}
        hint={t('leads.rule.perMileHint')}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="maxMiles"
        label={t('leads.rule.maxMiles')}
        inputMode="numeric"
      />
      <ZipListField
        control={control}
        name="zips"
        label={t('leads.rule.zips')}
        hint={t('leads.rule.zipsHint')}
      />
      <DurationField control={control} name="durationMin" />
      <GuaranteeField control={control} name="guaranteeMonths" />
    </>
  );
}
