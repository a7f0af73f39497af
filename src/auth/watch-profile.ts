import { PROFILES_PATH, type Profile } from '@/domain/account/profile';
import { SECOND_MS } from '@/domain/common/time';
import { refreshClaims } from '../api/auth';
import { watchDocument, type Unsubscribe } from '../api/documents';
import { reportError } from '../services/crash-reports';

const CLAIMS_RETRY_DELAY_MS = 2 * SECOND_MS;

/** Reports a profile once the ID token matches it, so that the rules allow its role's screens. */
export function watchProfile(
  uid: string,
  onProfile: (profile: Profile | null) => void,
): Unsubscribe {
  let latestProfile: Profile | null | undefined;

  async function reportProfile(profile: Profile | null): Promise<void> {
    if (profile !== latestProfile) return;
    try {
      if (profile) await refreshClaims(profile);
    } catch {
      setTimeout(() => void reportProfile(profile), CLAIMS_RETRY_DELAY_MS);
      return;
    }
    if (profile === latestProfile) onProfile(profile);
  }

  const stopDocumentWatch = watchDocument(PROFILES_PATH, uid, {
    onData: (profile) => {
      latestProfile = profile;
      void reportProfile(profile);
    },
    onError: reportError,
  });
  return () => {
    latestProfile = undefined;
    stopDocumentWatch();
  };
}
