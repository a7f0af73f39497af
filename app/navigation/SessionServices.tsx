import type { PropsWithChildren, ReactNode } from 'react';
import { useJobMapPrefetch } from '@/src/hooks/useJobMapPrefetch';
import { useLocaleSync } from '@/src/hooks/useLocaleSync';
import { useOfflineSync } from '@/src/offline/useOfflineSync';
import { useNoticeAlerts } from './useNoticeAlerts';
import { usePositionSharing } from '@/src/hooks/usePositionSharing';

/** Runs the work that lasts as long as a sign-in, whichever screen is open. */
export function SessionServices({ children }: PropsWithChildren): ReactNode {
  useLocaleSync();
  useOfflineSync();
  useJobMapPrefetch();
  usePositionSharing();
  useNoticeAlerts();
  return children;
}
