import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/src/hooks/useAction';
import { requestBackgroundTracking } from '@/src/tracking/shift';
import { OpenSettingsButton } from '../OpenSettingsButton';
import { ActionButton } from '../ui/ActionButton';
import { Alert } from '../ui/Alert';
import { Button } from '../ui/Button';

/** Explains background location before the system asks for it, as both app stores require. */
export function BackgroundLocationOffer({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isDenied, setIsDenied] = useState(false);
  const request = useAction(async () => setIsDenied(!(await requestBackgroundTracking())));
  return (
    <Alert icon="map-pin" message={t('dispatch.shift.backgroundOffer')}>
      {isDenied ? (
        <OpenSettingsButton />
      ) : (
        <ActionButton label={t('common.continue')} size="small" action={request} />
      )}
      <Button label={t('dispatch.shift.notNow')} variant="text" size="small" onPress={onDismiss} />
    </Alert>
  );
}
