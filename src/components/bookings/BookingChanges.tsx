import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findCancelRefusal, getChangeDeadline } from '@/domain/bookings/booking-changes';
import { MINUTE_MS } from '@/domain/common/time';
import type { Job } from '@/domain/jobs/job';
import { useNow } from '@/src/hooks/useNow';
import { useFormat } from '@/src/i18n/useFormat';
import { Alert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import { CancelBookingButton } from './CancelBookingButton';
import { RescheduleButton } from './RescheduleButton';

/** A customer's ways to move or cancel a booking, or why they no longer can. */
export function BookingChanges({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const now = useNow(MINUTE_MS);
  if (job.status !== 'booked') return null;
  if (findCancelRefusal(job, 'customer', now)) {
    return <Alert icon="lock" message={t('booking.errors.tooLate')} />;
  }
  const time = formatInstant(getChangeDeadline(job.slotStart), 'dayTime', job.timeZone);
  return (
    <>
      <AppText variant="detail" tone="muted">
        {t('booking.changeDeadline', { time })}
      </AppText>
      <RescheduleButton job={job} />
      <CancelBookingButton job={job} audience="customer" />
    </>
  );
}
