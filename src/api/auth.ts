import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import type { Profile } from '@/domain/account/profile';
import type { CallInput } from '@/domain/calls';
import { DomainError } from '@/domain/common/domain-error';
import { callServer } from './call-server';
import type { Unsubscribe } from './documents';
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

/** Keeps one account's unsent work from going out under another account's token. */
export async function requireSignedInUser(uid: string): Promise<void> {
  const { auth } = getFirebase();
  await auth.authStateReady();
  if (auth.currentUser?.uid !== uid) throw new DomainError('common.errors.signedOut');
}
