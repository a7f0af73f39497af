import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryConflictNotes } from '@/domain/jobs/queries';
import { useShopId } from '@/src/auth/useSession';
import { ConflictNoteCard } from '@/src/components/dispatch/ConflictNoteCard';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { useLiveQuery } from '@/src/hooks/useLive';
import { useShop } from '@/src/hooks/useShop';

export function ConflictNotesScreen(): ReactNode {
  const { t } = useTranslation();
  const notes = useLiveQuery(queryConflictNotes(useShopId()));
  const timeZone = useShop().data?.location.timeZone;
  return (
    <ListScreen
      eyebrow={t('common.tabs.Dispatch')}
      title={t('dispatch.conflicts.title')}
      detail={t('dispatch.conflicts.detail')}
      source={notes}
      getKey={(note) => note.id}
      renderItem={(note) => <ConflictNoteCard key={note.id} note={note} timeZone={timeZone} />}
      emptyState={
        <EmptyState
          icon="check-circle"
          title={t('dispatch.conflicts.emptyTitle')}
          detail={t('dispatch.conflicts.emptyDetail')}
        />
      }
    />
  );
}
