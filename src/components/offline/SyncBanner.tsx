import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedJobs } from '@/src/offline/saved-jobs';
import { useSyncStatus } from '@/src/offline/useSyncStatus';
import { Banner } from '../ui/Banner';

/** Stays hidden during a normal send, which would otherwise move the screen under each tap. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const { isOffline, waitingCount } = useSyncStatus();
  const isStorageFull = useSavedJobs((state) => state.isStorageFull);
  const offlineMessage =
    waitingCount > 0
      ? t('fitter.sync.offlineWaiting', { count: waitingCount })
      : t('fitter.sync.offline');
  return (
    <>
      {isOffline && <Banner icon="wifi-off" tone="warning" message={offlineMessage} />}
      {isStorageFull && (
        <Banner icon="hard-drive" tone="danger" message={t('fitter.sync.storageFull')} />
      )}
    </>
  );
}
