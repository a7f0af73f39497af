import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { hasWorkStarted, listPhotoPaths, PHOTO_STAGES } from '@/domain/jobs/job-work';
import { PhotoGrid } from '../photos/PhotoGrid';
import { Section } from '../ui/Section';
import { JobReadings } from './JobReadings';
import { NoteList } from './NoteList';
import { TaskResults } from './TaskResults';

/** What the fitter recorded, as the customer sees it. Empty until there is something to show. */
export function JobReport({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {hasWorkStarted(job) && (
        <Section title={t('fitter.report.title')}>
          <TaskResults tasks={job.tasks} />
        </Section>
      )}
      {job.notes.length > 0 && (
        <Section title={t('fitter.job.notes')}>
          <NoteList job={job} />
        </Section>
      )}
      {PHOTO_STAGES.filter((stage) => listPhotoPaths(job, stage).length > 0).map((stage) => (
        <Section key={stage} title={t(`fitter.photos.${stage}`)}>
          <PhotoGrid paths={listPhotoPaths(job, stage)} />
        </Section>
      ))}
      <JobReadings job={job} />
    </>
  );
}
