import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listTimelineEntries } from '@/domain/bookings/timeline';
import type { Job } from '@/domain/jobs/job';
import { JOB_STATUS_TONES } from '@/src/constants/status-tones';
import { useFormat } from '@/src/i18n/useFormat';
import { Alert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import { Timeline } from '../ui/Timeline';

export function BookingTimeline({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const { cancellation } = job;
  const cause = cancellation?.couldNotComplete ? 'couldNotComplete' : cancellation?.by;
  const steps = listTimelineEntries(job).map(({ status, at }) => ({
    label: t(`common.jobStatus.${status}`),
    detail: at === null ? undefined : formatInstant(at, 'dayTime', job.timeZone),
    isReached: at !== null,
    tone: JOB_STATUS_TONES[status],
  }));
  return (
    <>
      <Timeline steps={steps} />
      {cause && (
        <Alert tone="warning" message={t(`booking.cancelledBy.${cause}`)}>
          {cancellation?.reason ? <AppText tone="muted">{cancellation.reason}</AppText> : null}
        </Alert>
      )}
    </>
  );
}
