import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_VEHICLES } from '@/domain/common/limits';
import { Alert } from '@/src/components/ui/Alert';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { AddCarButton } from '@/src/components/vehicles/AddCarButton';
import { useVehicles } from '@/src/components/vehicles/useVehicles';
import { VehicleCard } from '@/src/components/vehicles/VehicleCard';

export function GarageScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicles = useVehicles();
  const isFull = vehicles.data?.length === MAX_VEHICLES;

  return (
    <ListScreen
      eyebrow={t('garage.eyebrow')}
      title={t('common.tabs.Garage')}
      detail={t('garage.detail')}
      source={vehicles}
      getKey={(vehicle) => vehicle.id}
      renderItem={(vehicle, index) => (
        <VehicleCard
          vehicle={vehicle}
          isDefault={index === 0}
          onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="truck"
          title={t('garage.empty.title')}
          detail={t('garage.empty.detail')}
        />
      }
      footer={
        isFull ? <Alert message={t('garage.full', { limit: MAX_VEHICLES })} /> : <AddCarButton />
      }
    />
  );
}
