import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Alert } from '../ui/Alert';

/**
 * In most browsers expo-camera downloads its decoder from a third party's CDN. The QR code holds
 * a link to this screen, so the device's own camera app does the scanning instead.
 */
export function InviteScanner(): ReactNode {
  const { t } = useTranslation();
  return <Alert tone="neutral" icon="camera" message={t('office.join.useCameraApp')} />;
}
