import NetInfo from '@react-native-community/netinfo';

/** Calls `listener` with the device's connection state, at first and after each change. */
export function watchConnection(listener: (isOnline: boolean) => void): void {
  // NetInfo's own reachability check would poll a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
