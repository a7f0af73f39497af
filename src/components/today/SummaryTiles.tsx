import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLocalDate } from '@/domain/common/local-date';
import type { Instant } from '@/domain/common/time';
import type { DaySummary } from '@/domain/jobs/day-plan';
import type { Job } from '@/domain/jobs/job';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';

interface TileProps {
  icon: IconName;
  label: string;
  value: string;
  detail: string;
  onPress?: () => void;
  className: string;
}

function Tile({ icon, label, value, detail, onPress, className }: TileProps): ReactNode {
  return (
    <Card onPress={onPress} tone={onPress && 'accent'} className={className}>
      <View className="gap-1">
        <View className="flex-row items-center gap-1.5">
          <Icon name={icon} size={14} tone="accent" />
          <AppText variant="detail" tone="muted" isBold className="shrink">
            {label}
          </AppText>
        </View>
        <AppText variant="heading">{value}</AppText>
        <AppText variant="detail" tone="muted" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
    </Card>
  );
}

interface SummaryTilesProps {
  summary: DaySummary;
  nextJob: Job | null;
  now: Instant;
  onOpenJob: (jobId: string) => void;
}

export function SummaryTiles({ summary, nextJob, now, onOpenJob }: SummaryTilesProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatMoney } = useFormat();

  function formatSlot({ slotStart, timeZone }: Job): string {
    const isToday = getLocalDate(slotStart, timeZone) === getLocalDate(now, timeZone);
    return formatInstant(slotStart, isToday ? 'time' : 'monthDay', timeZone);
  }

  return (
    <View className="flex-row gap-3">
      <Tile
        icon="navigation"
        className="flex-1"
        label={
          nextJob && nextJob.status !== 'booked'
            ? t(`common.jobStatus.${nextJob.status}`)
            : t('fitter.today.nextJob')
        }
        value={nextJob ? formatSlot(nextJob) : '–'}
        detail={nextJob?.customer.name ?? t('fitter.today.noNextJob')}
        onPress={nextJob ? () => onOpenJob(nextJob.id) : undefined}
      />
      <Tile
        icon="dollar-sign"
        // Sized by its content, so that an amount never wraps.
        className="min-w-[48%] max-w-[60%]"
        label={t('fitter.today.toCollect')}
        value={formatMoney(summary.unpaidCents)}
        detail={t('fitter.today.jobCount', { count: summary.unpaidCount })}
      />
    </View>
  );
}
