import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BlockedTime } from '@/domain/dispatch/blocked-time';
import { callServer } from '@/src/api/call-server';
import type { Loadable } from '@/src/hooks/loadable';
import { ErrorAlert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/Confirm';
import { Section } from '../ui/Section';
import { useDispatchLabels } from './useDispatchLabels';

interface BlockedTimeListProps {
  source: Loadable<BlockedTime[]>;
  timeZone: string;
}

export function BlockedTimeList({ source, timeZone }: BlockedTimeListProps): ReactNode {
  const { t } = useTranslation();
  const { describeTimeRange } = useDispatchLabels();
  const { data: blocks = [], error, retry } = source;
  if (blocks.length === 0) return <ErrorAlert error={error} onRetry={retry} />;
  return (
    <Section title={t('dispatch.block.section')}>
      {blocks.map(({ id, resource, note, ...range }) => (
        <Card key={id} className="flex-row flex-wrap items-center justify-between border-dashed">
          <View className="shrink">
            <AppText isBold>{describeTimeRange(range, timeZone)}</AppText>
            <AppText variant="detail" tone="muted">
              {[t(`dispatch.block.resource.${resource}`), note].filter(Boolean).join(' · ')}
            </AppText>
          </View>
          <ConfirmButton
            label={t('dispatch.block.unblock')}
            accessibilityLabel={t('dispatch.block.unblockTimes', {
              times: describeTimeRange(range, timeZone),
            })}
            variant="secondary"
            size="small"
            title={describeTimeRange(range, timeZone)}
            message={t('dispatch.block.unblockMessage')}
            onConfirm={() => callServer('unblockTime', { blockId: id })}
          />
        </Card>
      ))}
    </Section>
  );
}
