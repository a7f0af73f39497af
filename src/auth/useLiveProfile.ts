import { useEffect } from 'react';
import type { Profile } from '@/domain/account/profile';
import { saveProfile, useSessionStore } from './session-store';
import { clearSession, signOut } from './sign-out';
import { watchProfile } from './watch-profile';

/** Keeps the session's profile current and returns it. Screens read it through `useProfile`. */
export function useLiveProfile(): Profile | null {
  const uid = useSessionStore((state) => state.uid);

  useEffect(() => {
    if (uid === null) clearSession();
    if (!uid) return undefined;
    return watchProfile(uid, (profile) => (profile ? saveProfile(profile) : void signOut()));
  }, [uid]);

  return useSessionStore((state) => state.profile);
}
