import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Instant } from '@/domain/common/time';
import type { RequestWork } from '@/domain/requests/request';
import { formatRequestedTire } from '@/domain/requests/requested-tires';
import { getVehicleTitle, type VehicleDescription } from '@/domain/vehicles/vehicle';
import { type Tone } from '@/src/constants/theme';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Pill, PillRow } from '../ui/Pill';
import { StatusCard } from '../ui/StatusCard';

interface WorkCardProps extends PropsWithChildren {
  work: RequestWork & { vehicle: VehicleDescription };
  sentAt: Instant;
  statusLabel: string;
  tone: Tone;
  onPress: () => void;
  isSelected?: boolean;
}

/** A request or a lead in a list. Its children are further pills. */
export function WorkCard({
  work,
  sentAt,
  statusLabel,
  tone,
  onPress,
  isSelected,
  children,
}: WorkCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCode, formatInstant } = useFormat();
  return (
    <StatusCard tone={tone} onPress={onPress} isSelected={isSelected}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="detail" tone="muted">
          {formatInstant(sentAt, 'dayTime')}
        </AppText>
        <Pill label={statusLabel} tone={tone} />
      </View>
      <View>
        <AppText variant="large" isBold>
          {t(`shared.category.${work.category}`)}
        </AppText>
        <AppText>{formatCode(getVehicleTitle(work.vehicle))}</AppText>
        {work.summary ? (
          <AppText variant="detail" tone="muted" numberOfLines={2}>
            {work.summary}
          </AppText>
        ) : null}
      </View>
      <PillRow>
        {work.tires.map((tire, index) => (
          <Pill key={index} icon="disc" label={formatCode(formatRequestedTire(tire))} />
        ))}
        {children}
      </PillRow>
    </StatusCard>
  );
}
