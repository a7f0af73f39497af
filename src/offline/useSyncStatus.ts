import { useStore } from 'zustand';
import { hasErrorCode } from '@/domain/common/domain-error';
import { UNREACHABLE_CODE } from '../api/errors';
import { useNetwork } from '../services/network';
import { isWaiting } from './outbox-entry';
import { useSavedJobs } from './saved-jobs';
import { useOutbox } from './useOutbox';

interface SyncStatus {
  /** Also true where the device has a network but the server does not answer. */
  isOffline: boolean;
  waitingCount: number;
  refusedCount: number;
}

export function useSyncStatus(): SyncStatus {
  const { isOnline } = useNetwork();
  const { entries, hasSendFailed } = useStore(useOutbox().state);
  const hasRefreshFailed = useSavedJobs(({ error }) => hasErrorCode(error, UNREACHABLE_CODE));
  const waitingCount = entries.filter(isWaiting).length;
  return {
    isOffline: !isOnline || hasRefreshFailed || (hasSendFailed && waitingCount > 0),
    waitingCount,
    refusedCount: entries.length - waitingCount,
  };
}
