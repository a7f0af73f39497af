import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { PROFILES_PATH, type Profile, type ProfileChanges } from '@/domain/account/profile';
import type { CallInput } from '@/domain/calls';
import { callServer } from './call-server';
import { updateDocument, type Unsubscribe } from './documents';
import { getFirebase } from './firebase';
import { sendRequest } from './send-request';

export async function signInWithCode(input: CallInput<'signIn'>): Promise<void> {
  const { token } = await callServer('signIn', input);
  await sendRequest(() => signInWithCustomToken(getFirebase().auth, token));
}

export function signOutOfFirebase(): Promise<void> {
  return signOut(getFirebase().auth);
}

export function watchSignedInUid(listener: (uid: string | null) => void): Unsubscribe {
  return onAuthStateChanged(getFirebase().auth, (user) => listener(user?.uid ?? null));
}

/** Renews the ID token if its claims differ from the profile's role and shop. */
export async function refreshClaims(profile: Profile): Promise<void> {
  const user = getFirebase().auth.currentUser;
  if (!user) return;
  const { claims } = await user.getIdTokenResult();
  if (claims.role === profile.role && (claims.shopId ?? null) === profile.shopId) return;
  await callServer('syncAccount', {});
  await user.getIdToken(true);
}

export function updateProfile(uid: string, changes: ProfileChanges): Promise<void> {
  return updateDocument(PROFILES_PATH, uid, changes);
}

export async function saveName(profile: Profile, name: string): Promise<void> {
  await updateProfile(profile.id, { name });
  if (profile.shopId) await callServer('syncAccount', {});
}
