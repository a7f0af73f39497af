import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isMovable } from '@/domain/bookings/booking-changes';
import type { Job } from '@/domain/jobs/job';
import { Button } from '../ui/Button';

/** For the customer or the shop's admins. Renders nothing for a job that nobody can move. */
export function RescheduleButton({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isMovable(job)) return null;
  return (
    <Button
      label={t('booking.reschedule.label')}
      icon="clock"
      variant="secondary"
      onPress={() => navigation.navigate('Reschedule', { jobId: job.id })}
    />
  );
}
