import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TireOffer } from '@/domain/tires/tire-offer';
import { useFormat } from '@/src/i18n/useFormat';
import { ShopPills } from '../shops/ShopPills';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Pill, PillRow } from '../ui/Pill';
import { TitleRow } from '../ui/TitleRow';
import { TireSpecs } from './TireSpecs';
import { useOfferLabels } from './useOfferLabels';

interface OfferCardProps {
  offer: TireOffer;
  onPress: () => void;
  isSelected: boolean;
}

export function OfferCard({ offer, onPress, isSelected }: OfferCardProps): ReactNode {
  const { formatDistance, formatMoney } = useFormat();
  const labels = useOfferLabels(offer);
  return (
    <Card onPress={onPress} isSelected={isSelected}>
      <View className="gap-1">
        <TitleRow
          trailing={
            <>
              <AppText variant="heading" tone="accent">
                {formatMoney(offer.totalCents)}
              </AppText>
              <AppText variant="caption" tone="muted">
                {labels.quantity}
              </AppText>
            </>
          }
        >
          {labels.model !== '' && (
            <AppText variant="caption" tone="accent" isBold className="uppercase">
              {labels.brand}
            </AppText>
          )}
          <AppText variant="large" isBold>
            {labels.model || labels.brand}
          </AppText>
        </TitleRow>
        <TireSpecs tires={offer.tires} />
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 border-t border-border pt-3">
        <AppText isBold className="shrink">
          {offer.shop.name}
        </AppText>
        <AppText variant="detail" tone="muted">
          {formatDistance(offer.distanceKm)}
        </AppText>
      </View>
      <PillRow>
        <Pill
          icon="clock"
          tone={offer.earliestSlot === null ? 'warning' : 'info'}
          label={labels.earliestSlot}
        />
        <Pill icon={offer.installPlace === 'shop' ? 'tool' : 'truck'} label={labels.place} />
        <ShopPills shop={offer.shop} />
      </PillRow>
    </Card>
  );
}
