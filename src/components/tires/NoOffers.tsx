import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstallPlace } from '@/domain/shops/shop';
import type { SearchParams } from '@/domain/tires/search-params';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { TireRequestButton } from './TireRequestButton';

interface NoOffersProps {
  search: SearchParams;
  /** True where the search has offers and the filters hide them all. */
  isFilteredOut: boolean;
  onClearFilters: () => void;
  onPlaceChange: (installPlace: InstallPlace) => void;
}

export function NoOffers({
  search,
  isFilteredOut,
  onClearFilters,
  onPlaceChange,
}: NoOffersProps): ReactNode {
  const { t } = useTranslation();
  if (isFilteredOut) {
    return (
      <EmptyState icon="sliders" title={t('tires.results.noMatches')}>
        <Button label={t('tires.filters.clear')} onPress={onClearFilters} />
        <TireRequestButton search={search} variant="secondary" />
      </EmptyState>
    );
  }
  const isAtShop = search.installPlace === 'shop';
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
