import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PROVIDER_REFINEMENTS } from '@/domain/providers/provider';
import { CheckboxChips } from '../ui/Chips';
import { Section } from '../ui/Section';
import { ProviderZipField } from './ProviderZipField';
import type { ProviderSearch } from './useProviderSearch';

export function ProviderSearchControls({ search }: { search: ProviderSearch }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('providers.search.title')}>
      <ProviderZipField search={search} />
      {search.unfilteredCount > 1 && (
        <CheckboxChips
          label={t('providers.refine.label')}
          isLabelHidden
          isStretched
          options={PROVIDER_REFINEMENTS.map((value) => ({
            value,
            label: t(`providers.refine.${value}`),
          }))}
          values={search.refinements}
          onChange={search.setRefinements}
        />
      )}
    </Section>
  );
}
