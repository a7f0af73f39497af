import { useQuery } from '@tanstack/react-query';
import type { SearchParams } from '@/domain/tires/search-params';
import { queryClient } from '@/src/api/query-client';
import { useProfile } from '@/src/auth/useSession';
import { reportError } from '@/src/services/crash-reports';
import { readStoredJson, writeStoredJson } from '@/src/services/json-storage';

export type SearchPlace = Pick<SearchParams, 'zip' | 'installPlace'>;

interface LastSearchPlace {
  /** Undefined while the device's storage is read. */
  place: SearchPlace | undefined;
  savePlace: (place: SearchPlace) => void;
}

/** Where this user last searched on this device, or else their saved address. */
export function useLastSearchPlace(): LastSearchPlace {
  const { id, addresses } = useProfile();
  const storageKey = `searchPlace.${id}`;
  const { data, isPending } = useQuery({
    queryKey: [storageKey],
    queryFn: () => readStoredJson<SearchPlace>(storageKey),
  });

  function savePlace({ zip, installPlace }: SearchPlace): void {
    queryClient.setQueryData([storageKey], { zip, installPlace });
    writeStoredJson(storageKey, { zip, installPlace }).catch(reportError);
  }

  const installPlace = addresses.work && !addresses.home ? 'work' : 'home';
  const addressPlace: SearchPlace = { installPlace, zip: addresses[installPlace]?.zip ?? '' };
  return { place: isPending ? undefined : (data ?? addressPlace), savePlace };
}
