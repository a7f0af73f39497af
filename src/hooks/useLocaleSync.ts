import { useEffect, useEffectEvent } from 'react';
import { updateProfile } from '../api/account';
import { useProfile } from '../auth/useSession';
import { useLanguage } from '../i18n/language';
import { reportError } from '../services/crash-reports';
import { useNetwork } from '../services/network';

/** Stores this device's language in the profile, so that mail and texts use it too. */
export function useLocaleSync(): void {
  const profile = useProfile();
  const language = useLanguage();
  const { isOnline } = useNetwork();

  // Not run when `profile.locale` changes, or two devices would overwrite each other forever.
  const saveLocale = useEffectEvent(() => {
    if (profile.locale !== language)
      updateProfile(profile.id, { locale: language }).catch(reportError);
  });
  useEffect(() => {
    if (isOnline) saveLocale();
  }, [language, isOnline]);
}
