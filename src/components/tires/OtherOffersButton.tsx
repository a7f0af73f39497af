import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferParams } from '@/domain/tires/search-params';
import { refreshCall } from '@/src/api/query-client';
import { Button } from '../ui/Button';

/** Leaves an offer that has gone for fresh results of the search that found it. */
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
