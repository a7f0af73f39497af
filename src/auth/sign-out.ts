import { Platform } from 'react-native';
import { signOutOfFirebase } from '../api/auth';
import { queryClient } from '../api/query-client';
import { endShift } from '../tracking/shift';
import { savePreferences } from '../services/preferences';
import { saveProfile, useSessionStore } from './session-store';

/** Removes what must not outlive a session, whether the user or the server ended it. */
export function clearSession(): void {
  void endShift();
  useSessionStore.setState({ uid: null });
  saveProfile(null);
  queryClient.clear();
}

export async function signOut(): Promise<void> {
  // Deleting the last position needs the signed-in identity.
  await endShift();
  await signOutOfFirebase();
  clearSession();
  await savePreferences({ mode: null });
  // A browser's address would otherwise open this account's last screen for the next account.
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
}
