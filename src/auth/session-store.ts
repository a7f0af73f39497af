import { Platform } from 'react-native';
import { create } from 'zustand';
import type { Profile } from '@/domain/account/profile';
import { readStoredJson, writeStoredJson } from '@/src/services/json-storage';
import { signOutOfFirebase, watchSignedInUid } from '../api/account';
import type { Unsubscribe } from '../api/documents';
import { queryClient } from '../api/query-client';
import { reportError } from '../services/crash-reports';
import { endShift } from '../services/location/shift';
import { savePreferences } from '../services/preferences';
import { watchProfile } from './watch-profile';

interface SessionState {
  /** False until it is known whether anyone is signed in. */
  isRestored: boolean;
  profile: Profile | null;
}

const STORAGE_KEY = 'session.profile';

export const useSessionStore = create<SessionState>(() => ({ isRestored: false, profile: null }));

function setProfile(profile: Profile | null): void {
  useSessionStore.setState({ isRestored: true, profile });
  writeStoredJson(STORAGE_KEY, profile).catch(reportError);
}

/** Opens the app from the saved profile, without waiting for a network that may not be there. */
async function restoreProfile(): Promise<void> {
  const profile = await readStoredJson<Profile>(STORAGE_KEY);
  if (useSessionStore.getState().isRestored) return;
  useSessionStore.setState({ isRestored: true, profile });
}

export function watchSession(): Unsubscribe {
  restoreProfile().catch(reportError);
  let stopProfileWatch: Unsubscribe | undefined;
  const stopUidWatch = watchSignedInUid((uid) => {
    stopProfileWatch?.();
    if (uid) {
      stopProfileWatch = watchProfile(uid, (profile) =>
        profile ? setProfile(profile) : void signOut(),
      );
    } else {
      void endShift();
      setProfile(null);
    }
  });
  return () => {
    stopUidWatch();
    stopProfileWatch?.();
  };
}

export async function signOut(): Promise<void> {
  // Deleting the last position needs the signed-in identity.
  await endShift();
  await signOutOfFirebase();
  setProfile(null);
  await savePreferences({ mode: null });
  queryClient.clear();
  // A browser's address would otherwise open this account's last screen for the next account.
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
}
