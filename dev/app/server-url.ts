import Constants from 'expo-constants';

/** Returns the address of the dev server that this bundle came from. */
export function getServerUrl(): URL {
  return new URL(`http://${Constants.expoConfig?.hostUri}`);
}
