import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile, useShopId } from '@/src/auth/useSession';
import { endShift, startShift, useShift } from '@/src/tracking/shift';
import { supportsBackgroundTracking } from '@/src/tracking/tracker';
import { OpenSettingsButton } from '../OpenSettingsButton';
import { Alert } from '../ui/Alert';
import { SwitchRow } from '../ui/ToggleRows';
import { BackgroundLocationOffer } from './BackgroundLocationOffer';

export function ShiftSwitch(): ReactNode {
  const { t } = useTranslation();
  const { id: uid } = useProfile();
  const shopId = useShopId();
  const { shift, trackingStatus } = useShift();
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  const isOnShift = shift?.fitterId === uid;
  const status = isOnShift ? trackingStatus : 'off';
  const hasProblem = status === 'denied' || status === 'unavailable';

  function toggleShift(shouldStart: boolean): Promise<void> {
    setIsOfferOpen(shouldStart && supportsBackgroundTracking());
    return shouldStart ? startShift(uid, shopId) : endShift();
  }

  return (
    <View className="gap-3">
      <SwitchRow
        label={t('dispatch.shift.label')}
        detail={hasProblem ? undefined : t(`dispatch.shift.status.${status}`)}
        value={isOnShift}
        onChange={toggleShift}
      />
      {hasProblem && (
        <Alert tone="warning" message={t(`dispatch.shift.status.${status}`)}>
          {status === 'denied' && <OpenSettingsButton />}
        </Alert>
      )}
      {isOfferOpen && status === 'foreground' && (
        <BackgroundLocationOffer onDismiss={() => setIsOfferOpen(false)} />
      )}
    </View>
  );
}
