import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '@/src/offline/useSyncStatus';
import { ListRow } from '../ui/ListRow';

/** Links to the outbox while it holds something that was refused or cannot go out now. */
export function UnsentChangesRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOffline, waitingCount, refusedCount } = useSyncStatus();
  const openOutbox = (): void => navigation.navigate('UnsentChanges');

  if (refusedCount > 0) {
    return (
      <ListRow
        icon="alert-circle"
        iconTone="danger"
        title={t('fitter.sync.refusedCount', { count: refusedCount })}
        detail={t('fitter.sync.review')}
        onPress={openOutbox}
      />
    );
  }
  if (!isOffline || waitingCount === 0) return null;
  return (
    <ListRow
      icon="upload-cloud"
      iconTone="warning"
      title={t('fitter.sync.waitingCount', { count: waitingCount })}
      onPress={openOutbox}
    />
  );
}
