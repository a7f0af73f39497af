import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferParams } from '@/domain/tires/search-params';
import { refreshCall } from '@/src/api/query-client';
import { Button } from '../ui/Button';

/** Navigates from an unavailable offer to refetched results of the same search. */
export function OtherOffersButton({ offer }: { offer: Partial<OfferParams> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shopId, priceId, rearPriceId, ...search } = offer;

  function openResults(): void {
    void refreshCall('searchTires');
    navigation.dispatch(StackActions.popTo('TireResults', search));
  }

  return <Button label={t('tires.offer.others')} variant="secondary" onPress={openResults} />;
}
