import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingParty } from '@/domain/bookings/booking-changes';
import { bookingCalls } from '@/domain/bookings/calls';
import type { Job } from '@/domain/jobs/job';
import { isJobActive } from '@/domain/jobs/job-work';
import { callServer } from '@/src/api/call-server';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormFields';
import { FormSheet } from '../ui/FormSheet';

interface CancelBookingProps {
  job: Job;
  /** `shop` is for the shop's admins. */
  audience: BookingParty;
}

function CancelSheet({
  job,
  audience,
  onClose,
}: CancelBookingProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const callName = audience === 'shop' ? 'cancelShopBooking' : 'cancelBooking';
  const form = useZodForm(bookingCalls[callName].input, { jobId: job.id, reason: '' });
  const cancel = useFormAction(form, (input) => callServer(callName, input).then(onClose));
  return (
    <FormSheet title={t('booking.cancel.title')} isDirty={form.formState.isDirty} onClose={onClose}>
      <AppText tone="muted">{t(`booking.cancel.messages.${audience}`)}</AppText>
      <FormTextField
        control={form.control}
        name="reason"
        label={t(`booking.cancel.reasons.${audience}`)}
        multiline
      />
      <ActionButton label={t('booking.cancel.label')} variant="danger" action={cancel} />
      <Button label={t('booking.cancel.keep')} variant="secondary" onPress={onClose} />
    </FormSheet>
  );
}

/** Renders nothing once the job is over. */
export function CancelBookingButton(props: CancelBookingProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!isJobActive(props.job)) return null;
  return (
    <>
      <Button
        label={t('booking.cancel.label')}
        icon="x-circle"
        variant="danger"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CancelSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
