import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { isJobActive } from '@/domain/jobs/job-work';
import { useQueueJobChanges } from '@/src/offline/useOutbox';
import { ErrorAlert } from '../../ui/Alert';
import { Card } from '../../ui/Card';
import { Pill } from '../../ui/Pill';
import { Section } from '../../ui/Section';
import { CheckboxRow } from '../../ui/ToggleRows';
import { TaskResults } from '../TaskResults';
import { useJobLabels } from '../useJobLabels';

export function ChecklistSection({ job, canWork }: { job: Job; canWork: boolean }): ReactNode {
  const { t } = useTranslation();
  const { getTaskLabel } = useJobLabels();
  const queueChanges = useQueueJobChanges();
  const [error, setError] = useState<unknown>(null);
  const total = job.tasks.length;
  const doneCount = job.tasks.filter((task) => task.done).length;

  // Not useAction, which would ignore a quick tap on the next task.
  function setTaskDone(taskId: string, done: boolean): void {
    setError(null);
    queueChanges(job, [{ kind: 'task', taskId, done }]).catch(setError);
  }

  return (
    <Section
      title={t('fitter.job.checklist')}
      action={
        <Pill
          tone={doneCount === total ? 'success' : 'neutral'}
          label={t('fitter.job.progress', { done: doneCount, total })}
        />
      }
    >
      {canWork && isJobActive(job) ? (
        <Card>
          {job.tasks.map((task) => (
            <CheckboxRow
              key={task.id}
              label={getTaskLabel(task)}
              value={task.done}
              onChange={(done) => setTaskDone(task.id, done)}
            />
          ))}
        </Card>
      ) : (
        <TaskResults tasks={job.tasks} />
      )}
      <ErrorAlert error={error} />
    </Section>
  );
}
