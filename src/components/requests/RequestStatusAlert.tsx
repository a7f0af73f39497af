import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Request, RequestStatus } from '@/domain/requests/request';
import { REQUEST_LIFETIME_HOURS } from '@/domain/requests/request-state';
import { useFormat } from '@/src/i18n/useFormat';
import { Alert } from '../ui/Alert';

/** Explains a request that has no quote to act on. */
export function RequestStatusAlert({
  request,
  status,
}: {
  request: Request;
  status: RequestStatus;
}): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  if (status === 'cancelled') return <Alert tone="neutral" message={t('requests.cancelled')} />;
  if (status === 'expired') {
    return (
      <Alert tone="warning" message={t('requests.expired', { hours: REQUEST_LIFETIME_HOURS })} />
    );
  }
  if (status !== 'open') return null;
  if (request.passedShopIds.length === request.shopIds.length) {
    return <Alert tone="warning" message={t('requests.allPassed')} />;
  }
  return (
    <Alert
      icon="clock"
      message={t('requests.waiting', { time: formatInstant(request.expiresAt, 'dayTime') })}
    />
  );
}
