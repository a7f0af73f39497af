import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CheckoutParams } from '@/domain/bookings/checkout-form';
import { hasErrorCode, type ErrorCode } from '@/domain/common/domain-error';
import { useGoBack } from '@/src/hooks/useGoBack';
import { describeError } from '@/src/i18n/error-messages';
import { OtherOffersButton } from '../../tires/OtherOffersButton';
import { Alert, ErrorAlert } from '../../ui/Alert';
import { Button } from '../../ui/Button';

/** No change to the form resolves these errors. */
const FINAL_ERROR_CODES: ErrorCode[] = [
  'booking.errors.soldOut',
  'booking.errors.shopUnlisted',
  'requests.errors.closed',
  'requests.errors.quoteWithdrawn',
  'common.errors.notFound',
];

interface CheckoutRefusalProps {
  error: unknown;
  params: CheckoutParams;
  onRetry?: () => unknown;
}

/** Shows why the booking failed, and links to other offers if this one is unavailable. */
export function CheckoutRefusal({ error, params, onRetry }: CheckoutRefusalProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  if (hasErrorCode(error, 'booking.errors.slotTaken')) {
    return <Alert tone="danger" message={t('booking.checkout.slotReplaced')} />;
  }
  if (!FINAL_ERROR_CODES.some((code) => hasErrorCode(error, code))) {
    return <ErrorAlert error={error} onRetry={onRetry} />;
  }
  return (
    <Alert tone="danger" message={describeError(error)}>
      {params.priceId ? (
        <OtherOffersButton offer={params} />
      ) : (
        <Button label={t('common.goBack')} variant="secondary" onPress={goBack} />
      )}
    </Alert>
  );
}
