import { QueryClient } from '@tanstack/react-query';
import type { CallName } from '@/domain/calls';
import { watchReconnects } from '../services/network';

export const queryClient = new QueryClient({
  // No result outlives its screen, so a stale price or slot is never shown.
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', gcTime: 0, refetchOnWindowFocus: false },
  },
});

watchReconnects(
  () =>
    void queryClient.refetchQueries({
      type: 'active',
      predicate: (query) => query.state.status === 'error',
    }),
);

/** Makes every mounted `useCallQuery` of this call fetch again. */
export function refreshCall(name: CallName): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [name] });
}
