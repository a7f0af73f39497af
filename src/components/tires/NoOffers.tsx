import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/domain/common/domain-error';
import type { InstallPlace } from '@/domain/shops/shop';
import type { SearchParams } from '@/domain/tires/search-params';
import { useCallQuery } from '@/src/hooks/useCallQuery';
import { useGoBack } from '@/src/hooks/useGoBack';
import { describeError } from '@/src/i18n/error-messages';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { TireRequestButton } from './TireRequestButton';

const UNSERVED_ZIP_CODES = ['requests.errors.noShop.zip', 'requests.errors.noShop.kind'] as const;

interface NoOffersProps {
  search: SearchParams;
  onPlaceChange: (installPlace: InstallPlace) => void;
}

/** Offers a request for quotes, unless no shop would receive it. */
export function NoOffers({ search, onPlaceChange }: NoOffersProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { zip, installPlace } = search;
  const { error } = useCallQuery('countRecipients', {
    category: 'tire_replacement',
    zip,
    installPlace,
    targetShopId: null,
  });

  if (UNSERVED_ZIP_CODES.some((code) => hasErrorCode(error, code))) {
    return (
      <EmptyState icon="map" title={describeError(error)}>
        <Button label={t('common.goBack')} onPress={goBack} />
      </EmptyState>
    );
  }

  const isAtShop = installPlace === 'shop';
  return (
    <EmptyState
      icon="disc"
      title={t('tires.results.empty.title')}
      detail={t('tires.results.empty.detail')}
    >
      <TireRequestButton search={search} />
      <Button
        label={t(isAtShop ? 'tires.results.tryMobile' : 'tires.results.tryShop')}
        variant="secondary"
        onPress={() => onPlaceChange(isAtShop ? 'home' : 'shop')}
      />
    </EmptyState>
  );
}
