import { useQuery } from '@tanstack/react-query';
import { useHasSession } from '../auth/session-store';
import { getAppEntry, type SignedInModule } from '../services/app-entry';
import { loadAllFonts } from '../services/fonts';

async function loadSignedInModule(): Promise<SignedInModule> {
  const signedInModule = await getAppEntry().loadSignedInApp();
  // Loaded any earlier in a browser, the fonts would delay the module by 2 s at 1.6 Mbit/s.
  void loadAllFonts();
  return signedInModule;
}

/**
 * Loads the signed-in app in the background. The result is empty until it has loaded.
 * `React.lazy` would neither retry nor show the app within 300 ms of its fallback.
 */
export function useSignedInApp(): Partial<SignedInModule> {
  const hasSession = useHasSession();
  const { data } = useQuery({
    queryKey: ['signedInModule'],
    queryFn: loadSignedInModule,
    retry: 3,
    throwOnError: hasSession,
  });
  return data ?? {};
}
