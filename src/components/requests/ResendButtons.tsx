import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Request } from '@/domain/requests/request';
import { callServer } from '@/src/api/call-server';
import { useAction } from '@/src/hooks/useAction';
import { ActionButton } from '../ui/ActionButton';

/** Sends an expired request again, or opens one that went to a single shop to all of them. */
export function ResendButtons({
  request,
  isExpired,
}: {
  request: Request;
  isExpired: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const requestId = request.id;
  const resend = useAction(() => callServer('resendRequest', { requestId, isForAllShops: false }));
  const sendToAll = useAction(() =>
    callServer('resendRequest', { requestId, isForAllShops: true }),
  );
  return (
    <>
      {isExpired && <ActionButton label={t('requests.resend')} icon="send" action={resend} />}
      {request.targetShopId !== null && (
        <ActionButton
          label={t('requests.sendToAll')}
          icon="users"
          variant="secondary"
          action={sendToAll}
        />
      )}
    </>
  );
}
