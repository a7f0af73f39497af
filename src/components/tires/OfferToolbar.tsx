import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countActiveFilters } from '@/domain/tires/offer-filters';
import { OFFER_SORTS, type OfferSort } from '@/domain/tires/tire-offer';
import { Chip, RadioChips } from '../ui/Chips';
import { OfferFilterSheet, type OfferFilterProps } from './OfferFilterSheet';

interface OfferToolbarProps extends OfferFilterProps {
  sort: OfferSort;
  onSortChange: (sort: OfferSort) => void;
}

export function OfferToolbar({ sort, onSortChange, ...filterProps }: OfferToolbarProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterCount = countActiveFilters(filterProps.filters);
  return (
    <View className="flex-row flex-wrap gap-2">
      <RadioChips
        label={t('tires.results.sort')}
        isLabelHidden
        options={OFFER_SORTS.map((value) => ({ value, label: t(`tires.results.sorts.${value}`) }))}
        value={sort}
        onChange={onSortChange}
        isStretched
        className="shrink grow-[2]"
      />
      <Chip
        icon="sliders"
        label={
          filterCount > 0
            ? t('tires.filters.active', { number: filterCount })
            : t('tires.filters.title')
        }
        isSelected={filterCount > 0}
        onPress={() => setIsSheetOpen(true)}
        className="grow"
      />
      {isSheetOpen && <OfferFilterSheet {...filterProps} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
