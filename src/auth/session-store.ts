import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import type { Profile } from '@/domain/account/profile';
import { watchSignedInUid } from '../api/auth';
import type { Unsubscribe } from '../api/documents';
import { reportError } from '../services/crash-reports';
import { readStoredJson, writeStoredJson } from '../services/json-storage';

interface SessionState {
  /** Firebase Auth's user: undefined until it has reported, and null if nobody is signed in. */
  uid: string | null | undefined;
  /** Stored on the device, so that the app opens without waiting for Auth or a network. */
  profile: Profile | null;
}

const STORAGE_KEY = 'session.profile';

export const useSessionStore = create<SessionState>(() => ({ uid: undefined, profile: null }));

export function useHasSession(): boolean {
  return useSessionStore(({ uid, profile }) => Boolean(uid ?? profile));
}

export function watchSession(): Unsubscribe {
  return watchSignedInUid((uid) => useSessionStore.setState({ uid }));
}

export async function restoreProfile(): Promise<void> {
  useSessionStore.setState({ profile: await readStoredJson<Profile>(STORAGE_KEY) });
}

export function saveProfile(profile: Profile | null): void {
  // Every screen reads the profile, so an equal copy must not render them again.
  useSessionStore.setState((state) => ({ profile: replaceEqualDeep(state.profile, profile) }));
  writeStoredJson(STORAGE_KEY, profile).catch(reportError);
}
