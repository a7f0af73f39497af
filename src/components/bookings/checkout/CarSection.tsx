import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WHEEL_LOCK_ANSWERS } from '@/domain/bookings/job-booking';
import { canSaveVehicle } from '@/domain/bookings/unsaved-vehicle';
import { needsWheelLockKey } from '@/domain/bookings/wheel-locks';
import { getVehicleTitle } from '@/domain/vehicles/vehicle';
import { useFormat } from '@/src/i18n/useFormat';
import { RadioChips } from '../../ui/Chips';
import { FormRadioChips, FormTextField } from '../../ui/FormFields';
import { Section } from '../../ui/Section';
import { AddCarButton } from '../../vehicles/AddCarButton';
import { useVehicleOptions } from '../../vehicles/useVehicleOptions';
import type { CheckoutForm } from './useCheckoutForm';

function CarChoice({
  form,
  params,
  preview: { work },
  vehicles,
  vehicleId,
}: CheckoutForm): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  // A quote, or a search by car or plate, was for one car, so no other is offered.
  const isCarFixed = Boolean(params.requestId ?? params.vehicleId ?? params.plate);
  const newCarTitle =
    params.vehicleTitle ??
    params.plate ??
    (params.requestId && work.vehicle && getVehicleTitle(work.vehicle));
  const newCarOption = {
    value: null,
    label: newCarTitle ? formatCode(newCarTitle) : t('booking.checkout.newCar'),
  };
  const options = [...useVehicleOptions(vehicles), ...(work.vehicle ? [newCarOption] : [])];
  const willSaveCar = vehicleId === null && work.vehicle !== null && canSaveVehicle(work.vehicle);
  return (
    <>
      {options.length > 0 && (
        <RadioChips
          label={t('booking.car')}
          isLabelHidden
          isStretched
          hint={willSaveCar ? t('booking.checkout.savesCar') : undefined}
          options={options.filter(({ value }) => !isCarFixed || value === vehicleId)}
          value={vehicleId}
          onChange={(id) => form.setValue('vehicleId', id)}
        />
      )}
      {!work.vehicle && <AddCarButton variant="secondary" size="small" />}
    </>
  );
}

export function CarSection(checkout: CheckoutForm): ReactNode {
  const { t } = useTranslation();
  const { control } = checkout.form;
  const isAtShop = checkout.installPlace === 'shop';
  return (
    <Section title={t('booking.car')}>
      <CarChoice {...checkout} />
      {needsWheelLockKey(checkout.preview.work.terms.category) && (
        <FormRadioChips
          control={control}
          name="wheelLockKey"
          label={t('booking.checkout.wheelLocks')}
          isStretched
          options={WHEEL_LOCK_ANSWERS.map((value) => ({
            value,
            label: t(`booking.checkout.wheelLockAnswers.${value}`),
          }))}
        />
      )}
      <FormTextField
        control={control}
        name="accessNotes"
        label={t(isAtShop ? 'booking.checkout.shopNotes' : 'booking.checkout.accessNotes')}
        hint={isAtShop ? undefined : t('booking.checkout.accessHint')}
        multiline
      />
    </Section>
  );
}
