import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DomainError } from '@/domain/common/domain-error';
import { useAction } from '@/src/hooks/useAction';
import { describeError } from '@/src/i18n/error-messages';
import { useFormat } from '@/src/i18n/useFormat';
import type { OutboxEntry, Refusal } from '@/src/offline/outbox-entry';
import { useOutbox } from '@/src/offline/useOutbox';
import { useJobLabels } from '../jobs/useJobLabels';
import { PhotoGrid } from '../photos/PhotoGrid';
import { ErrorAlert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/Confirm';
import { Pill, PillRow } from '../ui/Pill';
import { WaitingPill } from './WaitingPill';

function RefusalDetail({ entry, refusal }: { entry: OutboxEntry; refusal: Refusal }): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const retry = useAction(() => outbox.retryEntry(entry.id));
  return (
    <>
      <AppText tone="danger">
        {describeError(new DomainError(refusal.code, refusal.params))}
      </AppText>
      <ErrorAlert error={retry.error} />
      <View className="flex-row flex-wrap gap-2">
        {entry.kind !== 'edit' && (
          <Button
            label={t('common.retry')}
            icon="refresh-cw"
            variant="secondary"
            size="small"
            onPress={retry.run}
          />
        )}
        <ConfirmButton
          label={t('common.discard.confirm')}
          icon="trash-2"
          variant="secondary"
          size="small"
          title={t('fitter.sync.discardTitle')}
          message={t('fitter.sync.discardMessage')}
          onConfirm={() => outbox.discardEntry(entry.id)}
        />
      </View>
    </>
  );
}

export function OutboxEntryCard({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatReference, formatInstant } = useFormat();
  const { describeChange } = useJobLabels();

  function describeEntry(): string {
    if (entry.kind === 'edit') return describeChange(entry.change, entry.taskLabel);
    if (entry.kind === 'photo') return t(`fitter.changes.photo.${entry.stage}`);
    return t('fitter.changes.message', { value: entry.body });
  }

  return (
    <Card>
      <PillRow>
        {entry.refusal ? (
          <Pill icon="alert-circle" tone="danger" label={t('fitter.sync.refused')} />
        ) : (
          <WaitingPill />
        )}
        {entry.kind !== 'message' && <Pill label={formatReference(entry.jobReference)} />}
        <Pill icon="clock" label={formatInstant(entry.at, 'dayTime')} />
      </PillRow>
      <AppText isBold selectable>
        {describeEntry()}
      </AppText>
      {entry.kind === 'photo' && <PhotoGrid paths={[]} localPhotos={[entry.photo]} />}
      {entry.refusal && <RefusalDetail entry={entry} refusal={entry.refusal} />}
    </Card>
  );
}
