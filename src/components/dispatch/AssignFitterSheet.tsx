import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLocalDate } from '@/domain/common/local-date';
import { createDayBoard, findOverlappingJob } from '@/domain/dispatch/day-board';
import type { Job } from '@/domain/jobs/job';
import type { Member } from '@/domain/members/member';
import { getSlotRange } from '@/domain/scheduling/calendar';
import { callServer } from '@/src/api/call-server';
import { useAction } from '@/src/hooks/useAction';
import { useFormat } from '@/src/i18n/useFormat';
import { Alert, ErrorAlert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import { showToast } from '../ui/Toast';
import { useDayRoster } from './useDayRoster';
import { useDispatchLabels } from './useDispatchLabels';

interface FitterChoiceProps {
  member: Member;
  overlappingJob: Job | null;
  onChoose: () => unknown;
}

/** A free fitter takes one tap. A busy one takes a second, after a warning. */
function FitterChoice({
  member: { name },
  overlappingJob,
  onChoose,
}: FitterChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { describeTimeRange } = useDispatchLabels();
  const [isWarningOpen, setIsWarningOpen] = useState(false);
  if (!overlappingJob) {
    const detail = t('dispatch.assign.free');
    return (
      <ListRow icon="user" iconTone="success" title={name} detail={detail} onPress={onChoose} />
    );
  }
  return (
    <View className="gap-2">
      <ListRow
        icon="alert-triangle"
        iconTone="warning"
        title={name}
        detail={t('dispatch.assign.busy', {
          times: describeTimeRange(getSlotRange(overlappingJob), overlappingJob.timeZone),
          reference: overlappingJob.reference,
        })}
        onPress={() => setIsWarningOpen(true)}
      />
      {isWarningOpen && (
        <Alert tone="warning" message={t('dispatch.assign.overlapWarning', { name })}>
          <Button label={t('dispatch.assign.anyway')} size="small" onPress={onChoose} />
        </Alert>
      )}
    </View>
  );
}

export function AssignFitterSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatInstant } = useFormat();
  const roster = useDayRoster(getLocalDate(job.slotStart, job.timeZone), job.timeZone);
  const assign = useAction(async (member: Member | null) => {
    await callServer('assignJob', { jobId: job.id, fitterId: member?.id ?? null });
    if (member) showToast(t('dispatch.assign.assigned', { name: member.name }));
    onClose();
  });
  const startTime = formatInstant(job.slotStart, 'dayTime', job.timeZone);
  const currentKey = job.status === 'booked' ? 'current' : 'underWay';

  return (
    <Sheet title={t(`dispatch.assign.${job.fitterId ? 'reassign' : 'assign'}`)} onClose={onClose}>
      <AppText tone="muted">
        {[job.customer.name, startTime, formatDuration(job.durationMin)].join(' · ')}
      </AppText>
      {job.fitterId !== null && (
        <Alert
          tone={job.status === 'booked' ? 'neutral' : 'warning'}
          message={t(`dispatch.assign.${currentKey}`, { name: job.fitterName })}
        />
      )}
      <ErrorAlert error={assign.error} />
      {assign.isPending ? (
        <Skeleton rowCount={2} />
      ) : (
        <Loaded source={roster} skeletonRows={2}>
          {({ jobs, members }) =>
            createDayBoard(jobs, members)
              .lanes.filter(({ member }) => member.id !== job.fitterId)
              .map((lane) => (
                <FitterChoice
                  key={lane.member.id}
                  member={lane.member}
                  overlappingJob={findOverlappingJob(job, lane.jobs)}
                  onChoose={() => assign.run(lane.member)}
                />
              ))
          }
        </Loaded>
      )}
      {job.fitterId !== null && (
        <Button
          label={t('dispatch.assign.unassign')}
          icon="user-x"
          variant="secondary"
          onPress={() => assign.run(null)}
        />
      )}
    </Sheet>
  );
}
