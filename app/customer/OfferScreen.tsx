import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createOfferParams,
  readChosenTires,
  readSearchInput,
  type OfferParams,
  type SearchParams,
} from '@/domain/tires/search-params';
import { createOfferLines, getOfferId, type TireOffer } from '@/domain/tires/tire-offer';
import { getFittingDurationMin } from '@/domain/tires/tire-set';
import { ShopLinkCard } from '@/src/components/bookings/ShopLinkCard';
import { PriceBreakdown } from '@/src/components/jobs/PriceBreakdown';
import { OtherOffersButton } from '@/src/components/tires/OtherOffersButton';
import { TireSpecs } from '@/src/components/tires/TireSpecs';
import { useOfferLabels } from '@/src/components/tires/useOfferLabels';
import { Button } from '@/src/components/ui/Button';
import { DetailList } from '@/src/components/ui/DetailList';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { useCallQuery } from '@/src/hooks/useCallQuery';
import { useFormat } from '@/src/i18n/useFormat';

export function OfferView({
  offer,
  search,
}: {
  offer: TireOffer;
  search: SearchParams;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatDuration } = useFormat();
  const labels = useOfferLabels(offer);
  const isAtShop = offer.installPlace === 'shop';
  return (
    <Screen
      eyebrow={labels.quantity}
      title={`${labels.brand} ${labels.model}`}
      footer={
        <Button
          label={t('tires.offer.book')}
          icon="calendar"
          onPress={() => navigation.navigate('Checkout', createOfferParams(search, offer))}
        />
      }
    >
      <View className="-mt-3">
        <TireSpecs tires={offer.tires} />
      </View>
      <PriceBreakdown lines={createOfferLines(offer)} totalCents={offer.totalCents} />
      <ShopLinkCard shop={offer.shop} />
      <DetailList
        rows={[
          { label: t('tires.offer.earliest'), value: labels.earliestSlot },
          {
            label: t('booking.duration'),
            value: formatDuration(getFittingDurationMin(offer.tires)),
          },
          { label: t('booking.where'), value: isAtShop ? offer.shopAddress : labels.place },
          { label: t('tires.offer.distance'), value: formatDistance(offer.distanceKm) },
        ]}
      />
    </Screen>
  );
}

export function OfferScreen({ route: { params } }: StaticScreenProps<OfferParams>): ReactNode {
  const { t } = useTranslation();
  const results = useCallQuery('searchTires', readSearchInput(params));
  const offerId = getOfferId(params.shopId, readChosenTires(params));
  const offer = results.data?.offers.find(({ id }) => id === offerId);
  if (offer) return <OfferView offer={offer} search={params} />;
  return (
    <LoadedScreen source={results} title={t('common.tabs.Tires')}>
      {() => (
        <Screen title={t('common.tabs.Tires')}>
          <EmptyState icon="disc" title={t('tires.offer.gone')}>
            <OtherOffersButton offer={params} />
          </EmptyState>
        </Screen>
      )}
    </LoadedScreen>
  );
}
