import { create } from 'zustand';
import { watchConnection } from './watch-connection';

export const useNetwork = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

watchConnection((isOnline) => useNetwork.setState({ isOnline }));

/** Calls `listener` each time the device regains a connection. Returns the unsubscribe function. */
export function watchReconnects(listener: () => void): () => void {
  return useNetwork.subscribe((current, previous) => {
    if (current.isOnline && !previous.isOnline) listener();
  });
}
