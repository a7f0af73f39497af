import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getZipForPlace } from '@/domain/account/place-zip';
import { SHOPS_PATH, type InstallPlace } from '@/domain/shops/shop';
import { useProfile } from '@/src/auth/useSession';
import { useLiveDocument } from '@/src/hooks/useLive';
import { PlaceChips } from '../bookings/PlaceChips';
import { useShortlistedShops } from '../providers/useShortlistedShops';
import { FormRadioChips, FormZipField } from '../ui/FormFields';
import { Section } from '../ui/Section';
import type { RequestForm } from './useRequestForm';

/** Offers the shortlist, and the shop that the request was started for. */
function TargetShopField({ form }: { form: RequestForm }): ReactNode {
  const { t } = useTranslation();
  const { data: shortlistedShops = [] } = useShortlistedShops();
  const { data: initialShop } = useLiveDocument(
    SHOPS_PATH,
    form.formState.defaultValues?.targetShopId ?? null,
  );
  const shops = initialShop
    ? [initialShop, ...shortlistedShops.filter(({ id }) => id !== initialShop.id)]
    : shortlistedShops;
  // A null `initialShop` was deleted, and the customer needs the field to choose all shops instead.
  if (shops.length === 0 && initialShop !== null) return null;
  return (
    <FormRadioChips
      control={form.control}
      name="targetShopId"
      label={t('assistant.summary.recipients')}
      isStretched
      options={[
        { value: null, label: t('assistant.summary.allShops') },
        ...shops.map(({ id, name }) => ({
          value: id,
          label: t('assistant.summary.onlyShop', { name }),
        })),
      ]}
    />
  );
}

/** The place, ZIP and recipients. */
export function RoutingFields({ form }: { form: RequestForm }): ReactNode {
  const { t } = useTranslation();
  const { addresses } = useProfile();
  const { field } = useController({ control: form.control, name: 'installPlace' });

  function changePlace(installPlace: InstallPlace): void {
    field.onChange(installPlace);
    const zip = getZipForPlace(addresses, installPlace, form.getValues('zip'));
    if (zip !== form.getValues('zip')) form.setValue('zip', zip, { shouldValidate: true });
  }

  return (
    <Section title={t('requests.details.place')}>
      <PlaceChips label={t('assistant.summary.place')} value={field.value} onChange={changePlace} />
      <FormZipField control={form.control} name="zip" />
      <TargetShopField form={form} />
    </Section>
  );
}
