import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobTask } from '@/domain/jobs/job-work';
import { Timeline } from '../ui/Timeline';
import { useJobLabels } from './useJobLabels';

/** A read-only checklist. */
export function TaskResults({ tasks }: { tasks: JobTask[] }): ReactNode {
  const { t } = useTranslation();
  const { getTaskLabel } = useJobLabels();
  const steps = tasks.map((task) => ({
    label: getTaskLabel(task),
    detail: t(task.done ? 'fitter.values.done' : 'fitter.values.notDone'),
    isReached: task.done,
  }));
  return <Timeline steps={steps} />;
}
