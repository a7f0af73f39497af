import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countActiveFilters,
  listFilterChoices,
  NO_FILTERS,
  type OfferFilters,
} from '@/domain/tires/offer-filters';
import type { TireOffer } from '@/domain/tires/tire-offer';
import { Button } from '../ui/Button';
import { CheckboxChips, RadioChips, type ChipOption } from '../ui/Chips';
import { Sheet } from '../ui/Sheet';

export interface OfferFilterProps {
  /** Every offer of the search, before filtering. */
  offers: TireOffer[];
  matchCount: number;
  filters: OfferFilters;
  onFiltersChange: (filters: OfferFilters) => void;
}

function createOptions<Value>(values: Value[]): ChipOption<Value>[] {
  return values.map((value) => ({ value, label: String(value) }));
}

export function OfferFilterSheet({
  offers,
  matchCount,
  filters,
  onFiltersChange,
  onClose,
}: OfferFilterProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const choices = listFilterChoices(offers);
  const anyOption = { value: null, label: t('tires.filters.any') };
  return (
    <Sheet title={t('tires.filters.title')} onClose={onClose}>
      <CheckboxChips
        label={t('tires.brand')}
        options={createOptions(choices.brands)}
        values={filters.brands}
        onChange={(brands) => onFiltersChange({ ...filters, brands })}
      />
      {choices.seasons.length > 0 && (
        <CheckboxChips
          label={t('tires.season')}
          options={choices.seasons.map((value) => ({ value, label: t(`tires.seasons.${value}`) }))}
          values={filters.seasons}
          onChange={(seasons) => onFiltersChange({ ...filters, seasons })}
        />
      )}
      {choices.loadIndexes.length > 0 && (
        <RadioChips<number | null>
          label={t('tires.filters.minLoadIndex')}
          options={[anyOption, ...createOptions(choices.loadIndexes)]}
          value={filters.minLoadIndex}
          onChange={(minLoadIndex) => onFiltersChange({ ...filters, minLoadIndex })}
        />
      )}
      {choices.speedRatings.length > 0 && (
        <RadioChips<string | null>
          label={t('tires.filters.minSpeedRating')}
          options={[anyOption, ...createOptions(choices.speedRatings)]}
          value={filters.minSpeedRating}
          onChange={(minSpeedRating) => onFiltersChange({ ...filters, minSpeedRating })}
        />
      )}
      <RadioChips<boolean | null>
        label={t('tires.runFlat')}
        options={[
          anyOption,
          { value: true, label: t('tires.runFlat') },
          { value: false, label: t('tires.notRunFlat') },
        ]}
        value={filters.runFlat}
        onChange={(runFlat) => onFiltersChange({ ...filters, runFlat })}
      />
      <Button label={t('tires.filters.show', { count: matchCount })} onPress={onClose} />
      <Button
        label={t('tires.filters.clear')}
        variant="secondary"
        isDisabled={countActiveFilters(filters) === 0}
        onPress={() => onFiltersChange(NO_FILTERS)}
      />
    </Sheet>
  );
}
