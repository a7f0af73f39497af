import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getVehiclesPath, getVehicleTitle, type Vehicle } from '@/domain/vehicles/vehicle';
import { getVehicleFormValues, vehicleFormSchema } from '@/domain/vehicles/vehicle-form';
import { addVehicle, updateVehicle } from '@/src/api/vehicles';
import { useProfile } from '@/src/auth/useSession';
import { ServiceHistory } from '@/src/components/receipts/ServiceHistory';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Alert, ErrorAlert } from '@/src/components/ui/Alert';
import { Button } from '@/src/components/ui/Button';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { PlateFields } from '@/src/components/vehicles/PlateFields';
import { usePlateLookup } from '@/src/components/vehicles/usePlateLookup';
import { VehicleActions } from '@/src/components/vehicles/VehicleActions';
import { VehicleFields } from '@/src/components/vehicles/VehicleFields';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useLiveDocument } from '@/src/hooks/useLive';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { createId } from '@/src/services/create-id';

function VehicleEditor({ vehicle }: { vehicle?: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const goBack = useGoBack();
  const [newVehicleId] = useState(createId);
  const [isLookupSkipped, setIsLookupSkipped] = useState(vehicle !== undefined);
  const form = useZodForm(vehicleFormSchema, getVehicleFormValues(vehicle ?? {}));
  const { lookUp, lookupResult } = usePlateLookup(form);
  const save = useFormAction(form, async (details) => {
    await (vehicle ? updateVehicle(vehicle, details) : addVehicle(profile, newVehicleId, details));
    goBack();
  });
  const areFieldsShown = isLookupSkipped || lookupResult !== null || Boolean(lookUp.error);

  return (
    <Screen
      eyebrow={t('common.tabs.Garage')}
      title={vehicle ? getVehicleTitle(vehicle) : t('garage.add')}
      detail={vehicle ? undefined : t('garage.addDetail')}
      hasUnsavedChanges={form.formState.isDirty && !save.isPending}
      footer={
        areFieldsShown && <ActionButton label={t('garage.save')} icon="check" action={save} />
      }
    >
      <PlateFields control={form.control} onSubmit={lookUp.run} />
      <Button
        label={t('garage.lookUp')}
        icon="search"
        variant={areFieldsShown ? 'secondary' : 'primary'}
        isPending={lookUp.isPending}
        onPress={lookUp.run}
      />
      <ErrorAlert error={lookUp.error} />
      {lookupResult === 'found' && <Alert tone="success" message={t('garage.plateFound')} />}
      {lookupResult === 'notFound' && <Alert tone="warning" message={t('garage.plateNotFound')} />}
      {areFieldsShown ? (
        <VehicleFields control={form.control} />
      ) : (
        <Button
          label={t('garage.enterSize')}
          variant="text"
          onPress={() => setIsLookupSkipped(true)}
        />
      )}
      {vehicle && <VehicleActions vehicle={vehicle} onDeleted={goBack} />}
      {vehicle && <ServiceHistory vehicleId={vehicle.id} />}
    </Screen>
  );
}

export function VehicleScreen({
  route,
}: StaticScreenProps<{ vehicleId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const vehicleId = route.params?.vehicleId ?? null;
  const vehicle = useLiveDocument(getVehiclesPath(useProfile().id), vehicleId);
  if (!vehicleId) return <VehicleEditor />;
  return (
    <LoadedScreen source={vehicle} title={t('common.tabs.Garage')}>
      {(data) => <VehicleEditor vehicle={data} />}
    </LoadedScreen>
  );
}
