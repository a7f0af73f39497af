import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { filterOffers, NO_FILTERS } from '@/domain/tires/offer-filters';
import {
  createOfferParams,
  readSearchInput,
  readTireNeeds,
  type SearchParams,
} from '@/domain/tires/search-params';
import { sortOffers, type OfferSort } from '@/domain/tires/tire-offer';
import { NoMatchingOffers } from '@/src/components/tires/NoMatchingOffers';
import { NoOffers } from '@/src/components/tires/NoOffers';
import { OfferCard } from '@/src/components/tires/OfferCard';
import { OfferToolbar } from '@/src/components/tires/OfferToolbar';
import { Alert } from '@/src/components/ui/Alert';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { SplitView, useDetailSelection } from '@/src/components/ui/SplitView';
import { useCallQuery } from '@/src/hooks/useCallQuery';
import { useFormat } from '@/src/i18n/useFormat';
import { OfferView } from './OfferScreen';

export function TireResultsScreen({
  route: { params: search },
}: StaticScreenProps<SearchParams>): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  const navigation = useNavigation();
  const [sort, setSort] = useState<OfferSort>('price');
  const [filters, setFilters] = useState(NO_FILTERS);
  const results = useCallQuery('searchTires', readSearchInput(search));
  const { offers = [], totalCount = 0 } = results.data ?? {};
  const matches = useMemo(
    () => results.data && sortOffers(filterOffers(results.data.offers, filters), sort),
    [results.data, filters, sort],
  );
  const { selectedId, openDetail } = useDetailSelection<string>((offerId) => {
    const offer = offers.find(({ id }) => id === offerId);
    if (offer) navigation.navigate('Offer', createOfferParams(search, offer));
  }, matches?.[0]?.id);
  const selectedOffer = matches?.find(({ id }) => id === selectedId);
  const searchSummary = [
    ...readTireNeeds(search).map((need) => formatCode(`${need.quantity} × ${need.tireSize}`)),
    t(`common.atPlace.${search.installPlace}`),
    search.zip,
  ];

  return (
    <SplitView
      placeholder={t('tires.results.placeholder')}
      isListEmpty={!matches?.length}
      detail={selectedOffer && <OfferView key={selectedId} offer={selectedOffer} search={search} />}
    >
      <ListScreen
        eyebrow={search.vehicleTitle ?? t('tires.search.eyebrow')}
        title={
          matches?.length
            ? t('tires.results.count', { count: matches.length })
            : t('tires.results.title')
        }
        detail={search.tireSize && searchSummary.join(' · ')}
        source={{ ...results, data: matches }}
        header={
          <>
            {offers.length > 1 && (
              <OfferToolbar
                offers={offers}
                matchCount={matches?.length ?? 0}
                sort={sort}
                onSortChange={setSort}
                filters={filters}
                onFiltersChange={setFilters}
              />
            )}
            {totalCount > offers.length && (
              <Alert message={t('tires.results.truncated', { limit: offers.length })} />
            )}
          </>
        }
        getKey={(offer) => offer.id}
        renderItem={(offer) => (
          <OfferCard
            offer={offer}
            isSelected={offer.id === selectedId}
            onPress={() => openDetail(offer.id)}
          />
        )}
        emptyState={
          offers.length > 0 ? (
            <NoMatchingOffers search={search} onClearFilters={() => setFilters(NO_FILTERS)} />
          ) : (
            <NoOffers
              search={search}
              onPlaceChange={(installPlace) =>
                navigation.navigate('TireResults', { ...search, installPlace })
              }
            />
          )
        }
      />
    </SplitView>
  );
}
