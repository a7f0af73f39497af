import { onlineManager, QueryClient } from '@tanstack/react-query';
import type { CallName } from '@/domain/calls';
import { useNetwork } from '../services/network';

onlineManager.setEventListener((setOnline) => {
  setOnline(useNetwork.getState().isOnline);
  return useNetwork.subscribe(({ isOnline }) => setOnline(isOnline));
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: false,
      // Offline, a query fails with a message instead of waiting.
      networkMode: 'always',
      // No result outlives its screen, so a stale price or slot is never shown.
      gcTime: 0,
      refetchOnWindowFocus: false,
      refetchOnReconnect: (query) => (query.state.status === 'error' ? 'always' : false),
    },
  },
});

/** Makes every mounted `useCallQuery` of this call fetch again. */
export function refreshCall(name: CallName): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [name] });
}
