import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalDate } from '@/domain/common/local-date';
import { getDayRange } from '@/domain/dispatch/day-board';
import { queryBlockedTimes } from '@/domain/dispatch/queries';
import type { Shop } from '@/domain/shops/shop';
import { callServer } from '@/src/api/call-server';
import { useLiveQuery } from '@/src/hooks/useLive';
import { ErrorAlert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/Confirm';
import { Section } from '../ui/Section';
import { useDispatchLabels } from './useDispatchLabels';

export function BlockedTimeList({ shop, date }: { shop: Shop; date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { describeTimeRange } = useDispatchLabels();
  const { timeZone } = shop.location;
  const { start, end } = getDayRange(date, timeZone);
  const { data: blocks = [], error, retry } = useLiveQuery(queryBlockedTimes(shop.id, start, end));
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
