import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { callServer } from '@/src/api/call-server';
import { useAction } from '@/src/hooks/useAction';
import { openDirections } from '@/src/services/directions';
import { saveFile } from '@/src/services/save-file';
import { ActionButton } from '../ui/ActionButton';

/** What a customer needs ahead of a visit: a calendar entry, and the way to the shop. */
export function VisitButtons({ job, title }: { job: Job; title: string }): ReactNode {
  const { t } = useTranslation();
  const navigate = useAction(() => openDirections(job));
  const addToCalendar = useAction(async () => {
    const { text } = await callServer('getCalendarFile', { jobId: job.id, title });
    await saveFile({ name: `lugline-${job.reference}.ics`, mimeType: 'text/calendar', text });
  });
  if (job.status !== 'booked' || job.parentJobId) return null;
  return (
    <>
      {job.installPlace === 'shop' && (
        <ActionButton
          label={t('booking.directions')}
          icon="navigation"
          variant="secondary"
          action={navigate}
        />
      )}
      <ActionButton
        label={t('booking.addToCalendar')}
        icon="calendar"
        variant="secondary"
        action={addToCalendar}
      />
    </>
  );
}
