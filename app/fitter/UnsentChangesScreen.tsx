import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OutboxEntryCard } from '@/src/components/offline/OutboxEntryCard';
import { SendNowButton } from '@/src/components/offline/SendNowButton';
import { SyncBanner } from '@/src/components/offline/SyncBanner';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { isWaiting } from '@/src/offline/outbox-entry';
import { useOutbox, useOutboxEntries } from '@/src/offline/useOutbox';

export function UnsentChangesScreen(): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const entries = useOutboxEntries();
  const refusedFirst = [...entries.filter((entry) => entry.refusal), ...entries.filter(isWaiting)];
  return (
    <ListScreen
      title={t('fitter.sync.title')}
      detail={entries.length > 0 ? t('fitter.sync.detail') : undefined}
      banner={<SyncBanner />}
      header={entries.some(isWaiting) && <SendNowButton />}
      source={{ data: refusedFirst, error: null, retry: () => outbox.flushQueues() }}
      getKey={(entry) => entry.id}
      renderItem={(entry) => <OutboxEntryCard key={entry.id} entry={entry} />}
      emptyState={
        <EmptyState
          icon="check"
          title={t('fitter.sync.allSent')}
          detail={t('fitter.sync.allSentDetail')}
        />
      }
    />
  );
}
