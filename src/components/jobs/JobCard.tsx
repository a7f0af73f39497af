import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Job } from '@/domain/jobs/job';
import { getVehicleTitle } from '@/domain/vehicles/vehicle';
import { JOB_STATUS_TONES } from '@/src/constants/status-tones';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Pill, PillRow } from '../ui/Pill';
import { StatusCard } from '../ui/StatusCard';
import { JobStatusPill, PaymentPill } from './JobPills';

interface JobCardProps extends PropsWithChildren {
  job: Job;
  /** A customer sees the shop's name, and the shop sees the customer's. */
  audience: 'customer' | 'shop';
  onPress: () => void;
  isSelected?: boolean;
}

/** A job in any list. Its children are further pills. */
export function JobCard({
  job,
  audience,
  onPress,
  isSelected = false,
  children,
}: JobCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCode, formatReference, formatInstant, formatMoney, formatWorkTitle } = useFormat();
  return (
    <StatusCard tone={JOB_STATUS_TONES[job.status]} onPress={onPress} isSelected={isSelected}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="detail" tone="accent" isBold>
          {formatReference(job.reference)}
        </AppText>
        <JobStatusPill status={job.status} />
      </View>
      <View>
        <AppText variant="large" isBold>
          {audience === 'shop' ? job.customer.name : job.shopName}
        </AppText>
        <AppText>{`${formatWorkTitle(job)} · ${formatCode(getVehicleTitle(job.vehicle))}`}</AppText>
        <AppText variant="detail" tone="muted">
          {audience === 'shop' && job.installPlace === 'shop'
            ? t('common.atPlace.shop')
            : job.address}
        </AppText>
      </View>
      <PillRow>
        <Pill icon="clock" label={formatInstant(job.slotStart, 'dayTime', job.timeZone)} />
        {job.tires.map(({ priceId, quantity, tireSize }) => (
          <Pill
            key={`${priceId} ${tireSize}`}
            icon="disc"
            label={formatCode(`${quantity} × ${tireSize}`)}
          />
        ))}
        <Pill icon="tag" label={formatMoney(job.agreedPriceCents)} />
        <PaymentPill job={job} />
        {children}
      </PillRow>
    </StatusCard>
  );
}
