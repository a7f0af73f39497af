import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '@/src/offline/useSyncStatus';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';

function SyncPill(): ReactNode {
  const { t } = useTranslation();
  const { waitingCount, refusedCount } = useSyncStatus();
  if (refusedCount > 0) {
    const label = t('fitter.sync.refusedCount', { count: refusedCount });
    return <Pill icon="alert-circle" tone="danger" label={label} />;
  }
  if (waitingCount > 0) {
    const label = t('fitter.sync.waitingCount', { count: waitingCount });
    return <Pill icon="upload-cloud" tone="warning" label={label} />;
  }
  return <Pill icon="check" label={t('fitter.sync.allSent')} />;
}

/** The outbox's state, for a top bar. It opens the list of unsent changes. */
export function SyncIndicator(): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('UnsentChanges')}
      className="min-h-11 shrink justify-center"
    >
      <SyncPill />
    </Touchable>
  );
}
