import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PriceFormValues } from '@/domain/price-list/price-form';
import { TIRE_SEASONS } from '@/domain/tires/tire-season';
import { FieldRow } from '../ui/FieldRow';
import { FormRadioChips, FormSwitch, FormTextField } from '../ui/FormFields';

interface PriceFieldsProps<Output> {
  control: Control<PriceFormValues, unknown, Output>;
}

export function TireNameFields<Output>({ control }: PriceFieldsProps<Output>): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldRow>
      {(['brand', 'model'] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`prices.fields.${name}`)}
          autoCapitalize="words"
          autoCorrect={false}
          className="flex-1"
        />
      ))}
    </FieldRow>
  );
}

export function PriceAndStockFields<Output>({ control }: PriceFieldsProps<Output>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        <FormTextField
          control={control}
          name="unitPrice"
          label={t('prices.form.unitPrice')}
          keyboardType="decimal-pad"
          className="flex-[3]"
        />
        <FormTextField
          control={control}
          name="stock"
          label={t('prices.fields.stock')}
          keyboardType="number-pad"
          className="flex-[2]"
        />
      </FieldRow>
      <FormTextField
        control={control}
        name="fittingFee"
        label={t('prices.form.fittingFee')}
        hint={t('prices.detail')}
        keyboardType="decimal-pad"
      />
    </>
  );
}

export function TireAttributeFields<Output>({ control }: PriceFieldsProps<Output>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormRadioChips
        control={control}
        name="season"
        label={t('prices.fields.season')}
        options={[
          { value: null, label: t('prices.form.noSeason') },
          ...TIRE_SEASONS.map((value) => ({ value, label: t(`tires.seasons.${value}`) })),
        ]}
        isStretched
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="loadIndex"
          label={t('prices.fields.loadIndex')}
          keyboardType="numbers-and-punctuation"
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="speedRating"
          label={t('prices.fields.speedRating')}
          autoCapitalize="characters"
          className="flex-1"
        />
      </FieldRow>
      <FormSwitch control={control} name="runFlat" label={t('prices.fields.runFlat')} />
    </>
  );
}
