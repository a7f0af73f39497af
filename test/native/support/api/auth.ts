export const session = { uid: null };

export function watchSignedInUid(listener) {
  listener(session.uid);
  return () => {};
}

export async function refreshClaims() {}
