import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getVehicleTitle, type VehicleDetails } from '@/domain/vehicles/vehicle';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, IconCircle } from '../ui/Icon';
import { Pill, PillRow } from '../ui/Pill';

interface VehicleCardProps {
  vehicle: VehicleDetails;
  isDefault?: boolean;
  onPress?: () => void;
}

export function VehicleCard({ vehicle, isDefault = false, onPress }: VehicleCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatCode } = useFormat();
  const { plate, plateRegion, rearTireSize } = vehicle;
  const size = formatCode(vehicle.tireSize);
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <IconCircle name="truck" />
        <AppText variant="heading" className="flex-1">
          {getVehicleTitle(vehicle)}
        </AppText>
        {onPress && <Icon name="chevron-right" tone="muted" />}
      </View>
      <PillRow>
        {isDefault && <Pill icon="check" tone="success" label={t('garage.default')} />}
        {plate ? <Pill icon="hash" label={formatCode(`${plate} · ${plateRegion}`)} /> : null}
        <Pill icon="disc" label={rearTireSize ? t('garage.frontSize', { size }) : size} />
        {rearTireSize ? (
          <Pill icon="disc" label={t('garage.rearSize', { size: formatCode(rearTireSize) })} />
        ) : null}
      </PillRow>
    </Card>
  );
}
