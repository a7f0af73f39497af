import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { ProviderSearch } from './useProviderSearch';

export function NoProviders({ search }: { search: ProviderSearch }): ReactNode {
  const { t } = useTranslation();
  if (!search.area) return <EmptyState icon="map-pin" title={t('providers.search.enterZip')} />;
  if (search.unfilteredCount > 0) {
    return (
      <EmptyState icon="filter" title={t('providers.search.noMatch')}>
        <Button
          label={t('providers.showAll')}
          variant="secondary"
          onPress={() => search.setRefinements([])}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="map"
      title={t('providers.search.noShops', { zip: search.area.zip })}
      detail={t('providers.search.noShopsDetail')}
    />
  );
}
