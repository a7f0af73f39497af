import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findOverlappingJob } from '@/domain/dispatch/day-board';
import type { Job } from '@/domain/jobs/job';
import type { Member } from '@/domain/members/member';
import type { TimeRange } from '@/domain/scheduling/calendar';
import { useFormat } from '@/src/i18n/useFormat';
import { Pill } from '../ui/Pill';
import { Section } from '../ui/Section';
import { DayTimeline } from './DayTimeline';
import { DispatchJobRow } from './DispatchJobRow';

interface FitterLaneProps {
  member: Member;
  jobs: Job[];
  timelineRange: TimeRange | null;
  timeZone: string;
  onAssign: (job: Job) => void;
}

/** One fitter's day. */
export function FitterLane({
  member,
  jobs,
  timelineRange,
  timeZone,
  onAssign,
}: FitterLaneProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const workedJobs = jobs.filter((job) => job.status !== 'cancelled');
  const count = workedJobs.length;
  const duration = formatDuration(workedJobs.reduce((sum, job) => sum + job.durationMin, 0));
  const summary =
    count > 0 ? t('dispatch.day.jobCount', { count, duration }) : t('dispatch.day.free');
  return (
    <View role="group" aria-label={member.name}>
      <Section title={member.name} action={<Pill label={summary} />}>
        {timelineRange && count > 0 && (
          <DayTimeline jobs={workedJobs} range={timelineRange} timeZone={timeZone} />
        )}
        {jobs.map((job) => (
          <DispatchJobRow
            key={job.id}
            job={job}
            hasOverlap={findOverlappingJob(job, jobs) !== null}
            onAssign={onAssign}
          />
        ))}
      </Section>
    </View>
  );
}
