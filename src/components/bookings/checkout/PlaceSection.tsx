import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '@/domain/bookings/address';
import { findSavedAddress } from '@/domain/bookings/checkout-form';
import { hasErrorCode } from '@/domain/common/domain-error';
import type { InstallPlace } from '@/domain/shops/shop';
import { useProfile } from '@/src/auth/useSession';
import { useAction } from '@/src/hooks/useAction';
import { getCurrentPosition } from '@/src/services/locate';
import { OpenSettingsButton } from '../../OpenSettingsButton';
import { ErrorAlert } from '../../ui/Alert';
import { FieldRow } from '../../ui/FieldRow';
import { FormTextField, FormZipField } from '../../ui/FormFields';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { CheckboxRow } from '../../ui/ToggleRows';
import { PlaceChips } from '../PlaceChips';
import type { CheckoutForm } from './useCheckoutForm';

function AddressFields({ form: { control } }: Pick<CheckoutForm, 'form'>): ReactNode {
  const { t } = useTranslation();
  const { field: pointField } = useController({ control, name: 'point' });
  const pin = useAction(async (isPinned: boolean) =>
    pointField.onChange(isPinned ? await getCurrentPosition() : null),
  );
  return (
    <>
      <FieldRow>
        <FormTextField
          control={control}
          name="street"
          label={t('booking.checkout.street')}
          autoComplete="street-address"
          autoCapitalize="words"
          className="flex-[2]"
        />
        <FormZipField control={control} name="zip" className="flex-1" />
      </FieldRow>
      <CheckboxRow
        label={t('booking.checkout.usePosition')}
        value={pointField.value !== null}
        isDisabled={pin.isPending}
        onChange={pin.run}
      />
      <ErrorAlert error={pin.error} />
      {hasErrorCode(pin.error, 'maps.errors.locationDenied') && <OpenSettingsButton />}
    </>
  );
}

export function PlaceSection({ form, installPlace, preview }: CheckoutForm): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const { shop, shopLocation, work } = preview;

  function changePlace(place: InstallPlace): void {
    const savedAddress = findSavedAddress(profile, place, work.zips);
    const previousAddress = findSavedAddress(profile, installPlace, work.zips);
    // A street that was typed stays; one that was filled in for the previous place does not.
    if (savedAddress || form.getValues('street') === previousAddress?.street) {
      form.setValue('street', savedAddress?.street ?? '');
    }
    if (savedAddress) form.setValue('zip', savedAddress.zip);
    form.setValue('installPlace', place);
    form.setValue('point', null);
    form.clearErrors();
  }

  return (
    <Section title={t('booking.where')}>
      <PlaceChips
        label={t('booking.where')}
        isLabelHidden
        places={work.installPlaces}
        value={installPlace}
        onChange={(place) => place !== installPlace && changePlace(place)}
      />
      {installPlace === 'shop' ? (
        <ListRow
          icon="map-pin"
          title={shop.name}
          detail={formatAddress(shopLocation.street, shopLocation)}
        />
      ) : (
        <AddressFields form={form} />
      )}
    </Section>
  );
}
