import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchParams } from '@/domain/tires/search-params';
import type { Vehicle } from '@/domain/vehicles/vehicle';
import { SearchCarFields } from '@/src/components/tires/SearchCarFields';
import { SearchFooter } from '@/src/components/tires/SearchFooter';
import { SearchOrderFields } from '@/src/components/tires/SearchOrderFields';
import { useLastSearchPlace, type SearchPlace } from '@/src/components/tires/useLastSearchPlace';
import { useTireSearchForm } from '@/src/components/tires/useTireSearchForm';
import { Loaded } from '@/src/components/ui/Loaded';
import { Screen } from '@/src/components/ui/Screen';
import type { ScreenHeaderProps } from '@/src/components/ui/ScreenHeader';
import { useVehicles } from '@/src/components/vehicles/useVehicles';

interface SearchFormProps {
  header: ScreenHeaderProps;
  vehicles: Vehicle[];
  place: SearchPlace;
  onSearch: (params: SearchParams) => void;
}

function SearchForm({ header, vehicles, place, onSearch }: SearchFormProps): ReactNode {
  const searchForm = useTireSearchForm(vehicles, place, onSearch);
  return (
    <Screen {...header} footer={<SearchFooter {...searchForm} />}>
      <SearchCarFields {...searchForm} vehicles={vehicles} />
      <SearchOrderFields {...searchForm} />
    </Screen>
  );
}

export function TireSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicles = useVehicles();
  const { place, savePlace } = useLastSearchPlace();
  const header = {
    eyebrow: t('tires.search.eyebrow'),
    title: t('tires.search.title'),
    detail: t('tires.search.detail'),
  };

  function openResults(params: SearchParams): void {
    savePlace(params);
    navigation.navigate('TireResults', params);
  }

  if (!vehicles.data || !place) {
    return (
      <Screen {...header}>
        <Loaded source={vehicles}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <SearchForm
      // The form starts over when the first car is saved or the last one is deleted.
      key={String(vehicles.data.length > 0)}
      header={header}
      vehicles={vehicles.data}
      place={place}
      onSearch={openResults}
    />
  );
}
