import type { ReactNode } from 'react';
import type { Instant } from '@/domain/common/time';
import { findNextJob, summarizeDay, type DayPlan } from '@/domain/jobs/day-plan';
import type { Job } from '@/domain/jobs/job';
import { useProfile } from '@/src/auth/useSession';
import { UnsentChangesRow } from '../offline/UnsentChangesRow';
import { ChecklistReminder } from '../shops/ChecklistReminder';
import { GreetingCard } from './GreetingCard';
import { SummaryTiles } from './SummaryTiles';
import { UnassignedJobsRow } from './UnassignedJobsRow';

interface DayOverviewProps {
  jobs: Job[];
  plan: DayPlan;
  now: Instant;
  onOpenJob: (jobId: string) => void;
}

export function DayOverview({ jobs, plan, now, onOpenJob }: DayOverviewProps): ReactNode {
  const isAdmin = useProfile().role === 'admin';
  const summary = summarizeDay(plan);
  const nextJob = findNextJob(jobs, now);
  return (
    <>
      <GreetingCard summary={summary} now={now} timeZone={jobs[0]?.timeZone} />
      {isAdmin && <ChecklistReminder />}
      <SummaryTiles summary={summary} nextJob={nextJob} now={now} onOpenJob={onOpenJob} />
      <UnsentChangesRow />
      {isAdmin && <UnassignedJobsRow />}
    </>
  );
}
