import {
  CommonActions,
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { readBookingItem, type CheckoutParams } from '@/domain/bookings/checkout-form';
import { countTires, getTireName } from '@/domain/tires/tire-set';
import { CarSection } from '@/src/components/bookings/checkout/CarSection';
import { CheckoutFooter } from '@/src/components/bookings/checkout/CheckoutFooter';
import { CheckoutRefusal } from '@/src/components/bookings/checkout/CheckoutRefusal';
import { PaymentSection } from '@/src/components/bookings/checkout/PaymentSection';
import { PlaceSection } from '@/src/components/bookings/checkout/PlaceSection';
import { TimeSection } from '@/src/components/bookings/checkout/TimeSection';
import {
  useCheckoutForm,
  type CheckoutSource,
} from '@/src/components/bookings/checkout/useCheckoutForm';
import { useSubmitBooking } from '@/src/components/bookings/checkout/useSubmitBooking';
import { PriceBreakdown } from '@/src/components/jobs/PriceBreakdown';
import { AppText } from '@/src/components/ui/AppText';
import { Screen } from '@/src/components/ui/Screen';
import { Section } from '@/src/components/ui/Section';
import { Skeleton } from '@/src/components/ui/Skeleton';
import { showToast } from '@/src/components/ui/Toast';
import { useVehicles } from '@/src/components/vehicles/useVehicles';
import { useCallQuery } from '@/src/hooks/useCallQuery';
import { useReducedMotion } from '@/src/hooks/useReducedMotion';
import { useFormat } from '@/src/i18n/useFormat';
import { useIsCustomerHome } from '../navigation/access';

/** Returns a function that opens a new booking, from which Back does not return into checkout. */
function useOpenBooking(): (jobId: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCustomerTabs = useIsCustomerHome();
  return (jobId) => {
    const routes = [
      { name: 'CustomerTabs', state: { routes: [{ name: 'MyJobs' }] } },
      { name: 'Booking', params: { jobId } },
    ];
    navigation.dispatch(
      hasCustomerTabs
        ? CommonActions.reset({ routes })
        : StackActions.replace('Booking', { jobId }),
    );
    showToast(t('booking.checkout.booked'));
  };
}

function Checkout(source: CheckoutSource): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatWorkTitle } = useFormat();
  const checkout = useCheckoutForm(source);
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const submit = useSubmitBooking(checkout, {
    onBooked: useOpenBooking(),
    onCardError: () => scrollRef.current?.scrollToEnd({ animated: !isMotionReduced }),
  });
  const { street, accessNotes } = checkout.form.formState.dirtyFields;
  const { terms } = source.preview.work;
  const { tires, durationMin } = terms;
  const tireTitle = tires[0] && `${countTires(tires)} × ${getTireName(tires[0])}`;
  const workTitle = tireTitle ?? formatWorkTitle(terms);
  return (
    <Screen
      eyebrow={source.preview.shop.name}
      title={t('booking.checkout.title')}
      detail={`${workTitle} · ${formatDuration(durationMin)}`}
      hasUnsavedChanges={Boolean(street || accessNotes) && !submit.isPending}
      scrollRef={scrollRef}
      footer={<CheckoutFooter {...checkout} submit={submit} />}
    >
      <PlaceSection {...checkout} />
      <TimeSection {...checkout} />
      <CarSection {...checkout} />
      <Section title={t('booking.price')}>
        <PriceBreakdown lines={checkout.priceLines} totalCents={checkout.totalCents} />
      </Section>
      <PaymentSection {...checkout} />
      <AppText variant="detail" tone="muted">
        {t('booking.checkout.terms')}
      </AppText>
    </Screen>
  );
}

export function CheckoutScreen({
  route: { params },
}: StaticScreenProps<CheckoutParams>): ReactNode {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const preview = useCallQuery('previewBooking', {
    shopId: params.shopId,
    item: readBookingItem(params),
  });
  if (preview.data && vehicles.data) {
    return <Checkout params={params} preview={preview.data} vehicles={vehicles.data} />;
  }
  const failure = [preview, vehicles].find(({ error }) => error);
  return (
    <Screen title={t('booking.checkout.title')}>
      {failure ? (
        <CheckoutRefusal error={failure.error} params={params} onRetry={failure.retry} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
