import { Camera, CameraView } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { inviteCodeSchema } from '@/domain/members/invite';
import { useAction } from '@/src/hooks/useAction';
import { OpenSettingsButton } from '../OpenSettingsButton';
import { ActionButton } from '../ui/ActionButton';
import { Alert } from '../ui/Alert';
import { Sheet } from '../ui/Sheet';

type ScannerState = 'closed' | 'scanning' | 'wrongCode' | 'unavailable';

export function InviteScanner({ onScan }: { onScan: (code: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<ScannerState>('closed');
  const open = useAction(async () => {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setState(granted ? 'scanning' : 'unavailable');
  });

  function readBarcode({ data }: { data: string }): void {
    const code = inviteCodeSchema.safeParse(data);
    setState(code.success ? 'closed' : 'wrongCode');
    if (code.success) onScan(code.data);
  }

  return (
    <>
      <ActionButton label={t('office.join.scan')} icon="camera" variant="secondary" action={open} />
      {state === 'unavailable' && (
        <Alert icon="camera-off" message={t('office.join.cameraUnavailable')}>
          <OpenSettingsButton />
        </Alert>
      )}
      {(state === 'scanning' || state === 'wrongCode') && (
        <Sheet title={t('office.join.scan')} onClose={() => setState('closed')}>
          <View className="h-80 overflow-hidden rounded-lg">
            <CameraView
              style={{ flex: 1 }}
              barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
              onBarcodeScanned={readBarcode}
              onMountError={() => setState('unavailable')}
            />
          </View>
          {state === 'wrongCode' && <Alert tone="warning" message={t('office.join.wrongQrCode')} />}
        </Sheet>
      )}
    </>
  );
}
