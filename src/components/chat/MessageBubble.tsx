import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DomainError } from '@/domain/common/domain-error';
import { useAction } from '@/src/hooks/useAction';
import { describeError } from '@/src/i18n/error-messages';
import { useFormat } from '@/src/i18n/useFormat';
import type { Refusal } from '@/src/offline/outbox-entry';
import { useOutbox } from '@/src/offline/useOutbox';
import { useNetwork } from '@/src/services/network';
import { Alert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chips';
import { Icon } from '../ui/Icon';
import { Bubble } from './Bubble';
import type { MessageRow } from './message-rows';

function MessageStatus({ row }: { row: MessageRow }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const { isOnline } = useNetwork();
  const isWaiting = row.delivery === 'waiting';
  const delivery = isWaiting && isOnline ? 'sending' : row.delivery;
  return (
    <View className="flex-row items-center gap-1.5 px-1">
      <AppText variant="caption" tone="muted" className="shrink">
        {[row.memberName, formatInstant(row.at, 'time')].filter(Boolean).join(' · ')}
      </AppText>
      {delivery && (
        <>
          <Icon name={isWaiting ? 'clock' : 'check'} size={12} tone="muted" />
          <AppText variant="caption" tone="muted" isBold className="shrink">
            {t(`chat.delivery.${delivery}`)}
          </AppText>
        </>
      )}
    </View>
  );
}

function MessageRefusal({ id, refusal }: { id: string; refusal: Refusal }): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const retry = useAction(() => outbox.retryEntry(id));
  const discard = useAction(() => outbox.discardEntry(id));
  const error = retry.error ?? discard.error ?? new DomainError(refusal.code, refusal.params);
  return (
    <View className="w-[85%]">
      <Alert tone="danger" message={describeError(error)}>
        <View className="flex-row flex-wrap gap-2">
          <Chip label={t('common.retry')} icon="refresh-cw" onPress={retry.run} />
          <Chip label={t('chat.discard')} icon="trash-2" onPress={discard.run} />
        </View>
      </Alert>
    </View>
  );
}

export function MessageBubble({ row }: { row: MessageRow }): ReactNode {
  const ownVariant = row.delivery === 'waiting' ? 'unsent' : 'own';
  return (
    <View className={`gap-1 ${row.isOwnSide ? 'items-end' : 'items-start'}`}>
      <Bubble text={row.body} variant={row.isOwnSide ? ownVariant : 'other'} />
      {row.refusal ? (
        <MessageRefusal key={row.id} id={row.id} refusal={row.refusal} />
      ) : (
        <MessageStatus row={row} />
      )}
    </View>
  );
}
