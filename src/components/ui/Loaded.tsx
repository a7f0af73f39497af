import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '@/src/hooks/loadable';
import { ErrorAlert } from './Alert';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface LoadedProps<T> {
  source: Loadable<T | null>;
  skeletonRows?: number;
  children: (data: T) => ReactNode;
}

/** Renders its children once `source` has data, and its loading, error or missing state until then. */
export function Loaded<T>({ source, skeletonRows, children }: LoadedProps<T>): ReactNode {
  const { t } = useTranslation();
  if (source.data === null) return <EmptyState icon="search" title={t('common.errors.notFound')} />;
  if (source.data !== undefined) return children(source.data);
  return source.error ? (
    <ErrorAlert error={source.error} onRetry={source.retry} />
  ) : (
    <Skeleton rowCount={skeletonRows} />
  );
}
