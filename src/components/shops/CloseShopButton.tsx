import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryMembers } from '@/domain/members/queries';
import { callServer } from '@/src/api/call-server';
import { useShopId } from '@/src/auth/useSession';
import { useLiveQuery } from '@/src/hooks/useLive';
import { ConfirmButton } from '../ui/Confirm';

/** Renders only for a shop's last member, who cannot leave it any other way. */
export function CloseShopButton(): ReactNode {
  const { t } = useTranslation();
  const members = useLiveQuery(queryMembers(useShopId(), 2));
  if (members.data?.length !== 1) return null;
  return (
    <ConfirmButton
      label={t('office.close.label')}
      icon="x-circle"
      className="mt-4"
      title={t('office.close.title')}
      message={t('office.close.message')}
      onConfirm={() => callServer('closeShop', {})}
    />
  );
}
