import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { callServer } from '@/src/api/call-server';
import { useProfile } from '@/src/auth/useSession';
import { ConfirmButton } from '../ui/Confirm';

/** Renders nothing for a user who has no shop. */
export function LeaveShopButton(): ReactNode {
  const { t } = useTranslation();
  if (!useProfile().shopId) return null;
  return (
    <ConfirmButton
      label={t('office.members.leave.label')}
      icon="user-minus"
      variant="secondary"
      title={t('office.members.leave.title')}
      message={t('office.members.leave.message')}
      onConfirm={() => callServer('leaveShop', {})}
    />
  );
}
