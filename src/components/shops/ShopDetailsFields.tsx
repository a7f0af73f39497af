import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ShopDetails } from '@/domain/shops/business';
import { FormTextField, FormZipField } from '../ui/FormFields';

/** The `details` part of the surrounding form. */
export function ShopDetailsFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<{ details: ShopDetails }>();
  return (
    <>
      <FormTextField
        control={control}
        name="details.name"
        label={t('office.details.name')}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <FormTextField
        control={control}
        name="details.businessId"
        label={t('office.details.businessId')}
        hint={t('office.details.businessIdHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="details.street"
        label={t('office.details.street')}
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <FormZipField control={control} name="details.zip" />
    </>
  );
}
