import { useQuery } from '@tanstack/react-query';
import { queryClient } from '@/src/api/query-client';
import { useHasSession } from '@/src/auth/session-store';
import { getAppEntry, type SignedInModule } from '@/src/services/app-entry';
import { loadAllFonts } from '@/src/services/fonts';

async function loadSignedInModule(): Promise<SignedInModule> {
  const signedInModule = await getAppEntry().loadSignedInApp();
  // Loaded any earlier in a browser, the fonts would delay the module by 2 s at 1.6 Mbit/s.
  void loadAllFonts();
  return signedInModule;
}

const MODULE_QUERY = {
  queryKey: ['signedInModule'],
  queryFn: loadSignedInModule,
  retry: 3,
  staleTime: Infinity,
  gcTime: Infinity,
};

export function prefetchSignedInApp(): Promise<void> {
  return queryClient.prefetchQuery(MODULE_QUERY);
}

/**
 * Loads the signed-in app in the background. The result is empty until it has loaded.
 * `React.lazy` would neither retry nor show the app within 300 ms of its fallback.
 */
export function useSignedInApp(): Partial<SignedInModule> {
  const { data } = useQuery({ ...MODULE_QUERY, throwOnError: useHasSession() });
  return data ?? {};
}
