import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

export const useNetwork = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

// NetInfo's own reachability check would poll a third party's address.
NetInfo.configure({ reachabilityShouldRun: () => false });
NetInfo.addEventListener(({ isConnected }) =>
  useNetwork.setState({ isOnline: isConnected !== false }),
);

/** Calls `listener` each time the device regains a connection. Returns the unsubscribe function. */
export function watchReconnects(listener: () => void): () => void {
  return useNetwork.subscribe((current, previous) => {
    if (current.isOnline && !previous.isOnline) listener();
  });
}
