import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ImportChoices, OpenChoice } from '@/domain/price-list/import-choices';
import type { ImportFormValues } from '@/domain/price-list/import-form';
import { FormRadioChips, FormTextField } from '../ui/FormFields';
import { Section } from '../ui/Section';

interface ImportOptionFieldsProps {
  control: Control<ImportFormValues, unknown, ImportChoices>;
  openChoices: OpenChoice[];
}

export function ImportOptionFields({ control, openChoices }: ImportOptionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const needsMarkup = openChoices.some(({ kind }) => kind === 'markup');
  const needsStock = openChoices.some(({ kind }) => kind === 'default-stock');
  return (
    <Section title={t('prices.import.options')}>
      <FormTextField
        control={control}
        name="markupPercent"
        label={t('prices.import.markup')}
        hint={t(needsMarkup ? 'prices.import.markupNeeded' : 'prices.detail')}
        keyboardType="decimal-pad"
      />
      <FormTextField
        control={control}
        name="defaultFittingFee"
        label={t('prices.form.fittingFee')}
        hint={t('prices.import.defaultHint')}
        keyboardType="decimal-pad"
      />
      <FormTextField
        control={control}
        name="defaultStock"
        label={t('prices.fields.stock')}
        hint={t(needsStock ? 'prices.import.stockNeeded' : 'prices.import.defaultHint')}
        keyboardType="number-pad"
      />
      <FormTextField
        control={control}
        name="defaultBrand"
        label={t('prices.fields.brand')}
        hint={t('prices.import.defaultHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="extraBrands"
        label={t('prices.import.extraBrands')}
        hint={t('prices.import.extraBrandsHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormRadioChips
        control={control}
        name="decimalSeparator"
        label={t('prices.import.numberFormat')}
        options={[
          { value: null, label: t('prices.import.detect') },
          { value: '.', label: '1,234.56' },
          { value: ',', label: '1.234,56' },
        ]}
        isStretched
      />
    </Section>
  );
}
