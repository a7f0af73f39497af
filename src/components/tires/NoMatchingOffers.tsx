import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchParams } from '@/domain/tires/search-params';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { TireRequestButton } from './TireRequestButton';

interface NoMatchingOffersProps {
  search: SearchParams;
  onClearFilters: () => void;
}

/** Shown where the search has offers and the filters hide them all. */
export function NoMatchingOffers({ search, onClearFilters }: NoMatchingOffersProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="sliders" title={t('tires.results.noMatches')}>
      <Button label={t('tires.filters.clear')} onPress={onClearFilters} />
      <TireRequestButton search={search} variant="secondary" />
    </EmptyState>
  );
}
