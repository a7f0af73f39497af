import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createSearchParams, hasUnsearchableSize } from '@/domain/tires/search-form';
import { ErrorAlert } from '../ui/Alert';
import { Button } from '../ui/Button';
import { TireRequestButton } from './TireRequestButton';
import type { TireSearchForm } from './useTireSearchForm';

export function SearchFooter({ form: { control }, search }: TireSearchForm): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const requestSearch = useWatch({
    control,
    compute: (values) => (hasUnsearchableSize(values) ? createSearchParams(values, values) : null),
  });
  const hasSizeError = Boolean(errors.tireSize ?? errors.rearTireSize);
  return (
    <>
      <ErrorAlert error={search.error} />
      {hasSizeError && requestSearch && (
        <TireRequestButton search={requestSearch} variant="secondary" />
      )}
      <Button
        label={t('tires.search.submit')}
        icon="search"
        isPending={search.isPending}
        onPress={search.run}
      />
    </>
  );
}
