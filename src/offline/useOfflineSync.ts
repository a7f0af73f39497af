import { useEffect } from 'react';
import { AppState } from 'react-native';
import { SECOND_MS } from '@/domain/common/time';
import { useSessionStore } from '../auth/session-store';
import { useProfile } from '../auth/useSession';
import { useNetwork, watchReconnects } from '../services/network';
import { refreshJobs, startJobSync } from './job-sync';
import { clearSavedJobs, useSavedJobs } from './saved-jobs';
import { useOutbox } from './useOutbox';

// A weak signal comes back without any event from the device, so retries also run on a timer.
const SEND_RETRY_INTERVAL_MS = 1.5 * SECOND_MS;
const REFRESH_RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** Calls `retry` now, every `intervalMs`, on a reconnect and when the app changes state. */
function scheduleRetries(retry: () => unknown, intervalMs: number): () => void {
  const retryIfOnline = (): void => void (useNetwork.getState().isOnline && retry());
  const timer = setInterval(retryIfOnline, intervalMs);
  const stopReconnectWatch = watchReconnects(retryIfOnline);
  const appStateWatch = AppState.addEventListener('change', retryIfOnline);
  retryIfOnline();
  return () => {
    clearInterval(timer);
    stopReconnectWatch();
    appStateWatch.remove();
  };
}

/** For the length of a sign-in, sends the outbox and keeps a member's jobs saved on the device. */
export function useOfflineSync(): void {
  const { id: uid, shopId } = useProfile();
  const outbox = useOutbox();

  useEffect(() => scheduleRetries(() => outbox.flushQueues(), SEND_RETRY_INTERVAL_MS), [outbox]);

  useEffect(() => {
    if (!shopId) return clearSavedJobs();
    const stopSync = startJobSync({ uid, shopId }, outbox);
    const stopRetries = scheduleRetries(
      () => useSavedJobs.getState().error && refreshJobs(),
      REFRESH_RETRY_INTERVAL_MS,
    );
    return () => {
      stopRetries();
      stopSync();
      // The error boundary also unmounts this, and a restart may have no network.
      const { profile } = useSessionStore.getState();
      if (profile?.id !== uid || profile.shopId !== shopId) clearSavedJobs();
    };
  }, [uid, shopId, outbox]);
}
