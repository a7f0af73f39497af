import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/src/auth/useSession';
import { Alert } from '../ui/Alert';
import { usePaymentOptions } from './usePaymentOptions';

/** Tells a shop's members that cards are off, and its admins why. */
export function NoGatewayAlert(): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useProfile().role === 'admin';
  if (usePaymentOptions().data?.hasGateway !== false) return null;
  return (
    <Alert message={t(isAdmin ? 'payments.noGatewayForAdmin' : 'payments.errors.noGateway')} />
  );
}
