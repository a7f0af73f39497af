import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '@/domain/common/local-date';
import { createDayBoard, getTimelineRange } from '@/domain/dispatch/day-board';
import type { Job } from '@/domain/jobs/job';
import { getOpeningRange } from '@/domain/scheduling/opening-hours';
import type { Shop } from '@/domain/shops/shop';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { AssignFitterSheet } from './AssignFitterSheet';
import { DispatchJobRow } from './DispatchJobRow';
import { FitterLane } from './FitterLane';
import type { DayRoster } from './useDayRoster';

interface DispatchBoardProps extends DayRoster {
  shop: Shop;
  date: LocalDate;
}

/** The day's jobs: those that need a fitter first, then each fitter's. */
export function DispatchBoard({ shop, date, jobs, members }: DispatchBoardProps): ReactNode {
  const { t } = useTranslation();
  // Held here, because a row unmounts when its job moves to another fitter.
  const [assigningJobId, setAssigningJobId] = useState<string | null>(null);
  const assigningJob = jobs.find((job) => job.id === assigningJobId);
  const { timeZone } = shop.location;
  const { unassignedJobs, lanes, otherJobs } = createDayBoard(jobs, members);
  const timelineRange = getTimelineRange(getOpeningRange(shop, date, timeZone), jobs);
  const openAssignSheet = (job: Job): void => setAssigningJobId(job.id);
  const renderJob = (job: Job): ReactNode => (
    <DispatchJobRow key={job.id} job={job} onAssign={openAssignSheet} />
  );

  if (jobs.length === 0) {
    return (
      <EmptyState
        icon="calendar"
        title={t('dispatch.day.free')}
        detail={t('dispatch.day.emptyDetail')}
      />
    );
  }
  return (
    <>
      {unassignedJobs.length > 0 && (
        <Section title={t('dispatch.day.unassigned')}>{unassignedJobs.map(renderJob)}</Section>
      )}
      {lanes.map((lane) => (
        <FitterLane
          key={lane.member.id}
          {...lane}
          timelineRange={timelineRange}
          timeZone={timeZone}
          onAssign={openAssignSheet}
        />
      ))}
      {otherJobs.length > 0 && (
        <Section title={t('dispatch.day.otherJobs')}>{otherJobs.map(renderJob)}</Section>
      )}
      {assigningJob && (
        <AssignFitterSheet job={assigningJob} onClose={() => setAssigningJobId(null)} />
      )}
    </>
  );
}
