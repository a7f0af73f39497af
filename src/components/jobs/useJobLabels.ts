import { useTranslation } from 'react-i18next';
import {
  isSignatureAnswer,
  isWheelAnswer,
  splitAnswerKey,
  type Wheel,
} from '@/domain/jobs/answers';
import type { ConflictNote } from '@/domain/jobs/conflict-note';
import type { Job } from '@/domain/jobs/job';
import type { JobChange } from '@/domain/jobs/job-edit';
import type { JobStatus, JobTask } from '@/domain/jobs/job-work';
import type { StandardTaskId } from '@/domain/jobs/tasks';
import { useFormat } from '@/src/i18n/useFormat';

interface JobLabels {
  getReferenceLabel: (job: Job) => string;
  getTaskLabel: (task: Pick<JobTask, 'id' | 'label'>) => string;
  getAnswerLabel: (key: string) => string;
  formatAnswer: (key: string, value: string) => string;
  /** Says what a change holds. `taskLabel` is the `label` of the task that it ticks, if any. */
  describeChange: (change: JobChange, taskLabel: string) => string;
  /** Says why the office got the note. */
  describeConflict: (note: ConflictNote) => string;
}

export function useJobLabels(): JobLabels {
  const { t } = useTranslation();
  const { formatCode, formatReference } = useFormat();

  function getReferenceLabel({ reference }: Job): string {
    return t('fitter.job.reference', { reference: formatReference(reference) });
  }

  function getTaskLabel({ id, label }: Pick<JobTask, 'id' | 'label'>): string {
    return label || t(`fitter.tasks.${id as StandardTaskId}`);
  }

  function getAnswerLabel(key: string): string {
    const { field, qualifier } = splitAnswerKey(key);
    const label = t(`fitter.answers.${field}`, { number: qualifier });
    if (!isWheelAnswer(key)) return label;
    const wheel = t(`fitter.wheels.${qualifier as Wheel}`);
    return t('fitter.answers.forWheel', { wheel, field: label });
  }

  function formatAnswer(key: string, value: string): string {
    if (value === '') return t('fitter.values.blank');
    if (isSignatureAnswer(key)) return t('fitter.values.signed');
    if (key !== 'wheelLockConsent') return key === 'signerName' ? value : formatCode(value);
    return t(value === 'agreed' ? 'fitter.values.agreed' : 'fitter.values.declined');
  }

  function formatFieldValue(change: JobChange, value: string | boolean | null): string {
    if (change.kind === 'task') return t(value ? 'fitter.values.done' : 'fitter.values.notDone');
    if (change.kind === 'answer') return formatAnswer(change.key, String(value));
    return value === null ? '' : t(`common.jobStatus.${value as JobStatus}`);
  }

  function describeChange(change: JobChange, taskLabel: string): string {
    switch (change.kind) {
      case 'status':
        return t('fitter.changes.status', { value: formatFieldValue(change, change.status) });
      case 'couldNotComplete':
        return t('fitter.changes.couldNotComplete', { value: change.reason });
      case 'task':
        return t('fitter.changes.field', {
          label: getTaskLabel({ id: change.taskId, label: taskLabel }),
          value: formatFieldValue(change, change.done),
        });
      case 'answer':
        return t('fitter.changes.field', {
          label: getAnswerLabel(change.key),
          value: formatFieldValue(change, change.value),
        });
      case 'note':
        return t('fitter.changes.note', { value: change.text });
      case 'photo':
        return t(`fitter.changes.photo.${change.stage}`);
      case 'cash':
        return t('fitter.changes.cash');
    }
  }

  function describeConflict({ reason, change, previousValue }: ConflictNote): string {
    return t(`fitter.conflicts.${reason}`, { value: formatFieldValue(change, previousValue) });
  }

  return {
    getReferenceLabel,
    getTaskLabel,
    getAnswerLabel,
    formatAnswer,
    describeChange,
    describeConflict,
  };
}
