import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Vehicle } from '@/domain/vehicles/vehicle';
import { updateProfile } from '@/src/api/account';
import { deleteVehicle } from '@/src/api/vehicles';
import { useProfile } from '@/src/auth/useSession';
import { useAction } from '@/src/hooks/useAction';
import { ActionButton } from '../ui/ActionButton';
import { Alert } from '../ui/Alert';
import { ConfirmButton } from '../ui/Confirm';
import { showToast } from '../ui/Toast';

export function VehicleActions({
  vehicle,
  onDeleted,
}: {
  vehicle: Vehicle;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const makeDefault = useAction(async () => {
    await updateProfile(profile.id, { defaultVehicleId: vehicle.id });
    showToast(t('common.saved'));
  });

  return (
    <>
      {profile.defaultVehicleId !== vehicle.id && (
        <ActionButton
          label={t('garage.makeDefault')}
          icon="check-circle"
          variant="secondary"
          action={makeDefault}
        />
      )}
      {vehicle.activeJobIds.length > 0 ? (
        <Alert icon="lock" message={t('garage.delete.blocked')} />
      ) : (
        <ConfirmButton
          label={t('garage.delete.label')}
          icon="trash-2"
          title={t('garage.delete.title')}
          message={t('garage.delete.message')}
          onConfirm={() => deleteVehicle(profile, vehicle.id).then(onDeleted)}
        />
      )}
    </>
  );
}
