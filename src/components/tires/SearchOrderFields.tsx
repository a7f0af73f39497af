import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getZipForPlace } from '@/domain/account/place-zip';
import type { InstallPlace } from '@/domain/shops/shop';
import { AXLE_CHOICES } from '@/domain/tires/search-form';
import { MAX_TIRE_QUANTITY } from '@/domain/tires/tire-set';
import { useProfile } from '@/src/auth/useSession';
import { PlaceChips } from '../bookings/PlaceChips';
import { FormRadioChips, FormStepper, FormZipField } from '../ui/FormFields';
import type { TireSearchForm } from './useTireSearchForm';

/** The part of the search form that says how many tires, and where. */
export function SearchOrderFields({ form, isStaggered, search }: TireSearchForm): ReactNode {
  const { t } = useTranslation();
  const { addresses } = useProfile();
  const { control } = form;
  const installPlace = useWatch({ control, name: 'installPlace' });

  function changePlace(place: InstallPlace): void {
    form.setValue('installPlace', place);
    const zip = form.getValues('zip');
    // The form opens with the last search's ZIP, which a saved address replaces.
    const typedZip = zip === form.formState.defaultValues?.zip ? '' : zip;
    form.setValue('zip', getZipForPlace(addresses, place, typedZip) || zip);
  }

  return (
    <>
      {isStaggered ? (
        <FormRadioChips
          control={control}
          name="axles"
          label={t('tires.search.axles')}
          isStretched
          options={AXLE_CHOICES.map((value) => ({
            value,
            label: t(`tires.search.axleChoices.${value}`),
          }))}
        />
      ) : (
        <FormStepper
          control={control}
          name="quantity"
          label={t('tires.search.quantity')}
          min={1}
          max={MAX_TIRE_QUANTITY}
        />
      )}
      <PlaceChips label={t('tires.search.place')} value={installPlace} onChange={changePlace} />
      <FormZipField control={control} name="zip" onSubmitEditing={() => search.run()} />
    </>
  );
}
