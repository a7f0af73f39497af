import { HOUR_MS } from '@/domain/common/time';

const API_KEY = 'emulator';

export async function createUserTokens({ auth }, uid) {
  const url = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${API_KEY}`;
  const body = JSON.stringify({
    token: await auth.createCustomToken(uid),
    returnSecureToken: true,
  });
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  return response.json();
}

/** Creates the browser storage of a device on which `user` signed in earlier. */
export async function createSessionState(
  context,
  user,
  { origin, mode = user.role === 'customer' ? 'customer' : 'fitter', language = null },
) {
  const { idToken, refreshToken } = await createUserTokens(context, user.id);
  const stsTokenManager = {
    accessToken: idToken,
    refreshToken,
    expirationTime: Date.now() + HOUR_MS,
  };
  const items = {
    preferences: { mode, language },
    'session.profile': user,
    [`firebase:authUser:${API_KEY}:[DEFAULT]`]: {
      uid: user.id,
      emailVerified: false,
      isAnonymous: false,
      providerData: [],
      stsTokenManager,
      apiKey: API_KEY,
      appName: '[DEFAULT]',
    },
  };
  const localStorage = Object.entries(items).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}
