import { useState } from 'react';
import type { ZipArea } from '@/domain/geo/distance';
import { zipSchema } from '@/domain/geo/zip';
import {
  selectProviders,
  type NearbyProvider,
  type ProviderRefinement,
} from '@/domain/providers/provider';
import type { Loadable } from '@/src/hooks/loadable';
import { useCallQuery } from '@/src/hooks/useCallQuery';
import { useSavedZip } from '../tires/useSavedZip';

export interface ProviderSearch {
  zipText: string;
  setZipText: (text: string) => void;
  /** Undefined until `zipText` has five digits. */
  zip: string | undefined;
  /** Null for a ZIP that does not exist. */
  area: ZipArea | null | undefined;
  refinements: ProviderRefinement[];
  setRefinements: (refinements: ProviderRefinement[]) => void;
  unfilteredCount: number;
  providers: Loadable<NearbyProvider[]>;
}

/** Searches as soon as the ZIP is complete, starting with the user's own. */
export function useProviderSearch(): ProviderSearch {
  const savedZip = useSavedZip();
  const [typedText, setZipText] = useState<string | null>(null);
  const [refinements, setRefinements] = useState<ProviderRefinement[]>([]);
  const zipText = typedText ?? savedZip ?? '';
  const zip = zipSchema.safeParse(zipText).data;
  const { data, error, retry } = useCallQuery('findProviders', zip ? { zip } : null);

  return {
    zipText,
    setZipText,
    zip,
    area: data?.area,
    refinements,
    setRefinements,
    unfilteredCount: data?.providers.length ?? 0,
    providers: zip
      ? { data: data && selectProviders(data.providers, refinements), error, retry }
      : { data: [], error: null, retry: () => undefined },
  };
}
