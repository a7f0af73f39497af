import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/src/hooks/useAction';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { AddCarButton } from '../../vehicles/AddCarButton';
import { CheckoutRefusal } from './CheckoutRefusal';
import type { CheckoutForm } from './useCheckoutForm';

/** Keeps the time, place and total that a tap will book in view, wherever the form is scrolled. */
export function CheckoutFooter({
  params,
  preview,
  vehicleId,
  installPlace,
  slots,
  slotStart,
  totalCents,
  submit,
}: CheckoutForm & { submit: Action }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatMoney } = useFormat();
  if (vehicleId === null && preview.work.vehicle === null) {
    return (
      <>
        <AppText variant="detail" className="text-center">
          {t('booking.errors.vehicleRequired')}
        </AppText>
        <AddCarButton />
      </>
    );
  }
  return (
    <>
      <CheckoutRefusal error={submit.error} params={params} />
      {slots?.data && slotStart !== null && (
        <AppText variant="detail" isBold aria-live="polite" className="text-center">
          {`${formatInstant(slotStart, 'dayTime', slots.data.timeZone)} · ${t(`common.atPlace.${installPlace}`)}`}
        </AppText>
      )}
      <Button
        label={t('booking.checkout.submit', { total: formatMoney(totalCents) })}
        icon="check"
        isPending={submit.isPending}
        isDisabled={slots !== null && slotStart === null}
        onPress={submit.run}
      />
    </>
  );
}
