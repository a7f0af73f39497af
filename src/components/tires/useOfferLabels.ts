import { useTranslation } from 'react-i18next';
import type { TireOffer } from '@/domain/tires/tire-offer';
import { countTires } from '@/domain/tires/tire-set';
import { useFormat } from '@/src/i18n/useFormat';

type OfferLabels = Record<'brand' | 'model' | 'quantity' | 'place' | 'earliestSlot', string>;

export function useOfferLabels(offer: TireOffer): OfferLabels {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const { tires, installPlace, earliestSlot, timeZone } = offer;
  return {
    brand: tires[0]?.brand ?? '',
    model: tires[0]?.model ?? '',
    quantity: t('tires.offer.installed', { count: countTires(tires) }),
    place: t(installPlace === 'shop' ? 'common.atPlace.shop' : 'tires.offer.mobile'),
    earliestSlot:
      earliestSlot === null
        ? t('tires.offer.noSlot')
        : formatInstant(earliestSlot, 'dayTime', timeZone),
  };
}
