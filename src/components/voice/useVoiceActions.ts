import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { STATUS_BY_ACTION } from '@/domain/jobs/job-actions';
import type { JobChange } from '@/domain/jobs/job-edit';
import { createStatusChanges } from '@/domain/jobs/transitions';
import type { VoiceAction } from '@/domain/voice/voice-dialog';
import { useQueueJobChanges, useQueueMessage } from '@/src/offline/useOutbox';
import { useNetwork } from '@/src/services/network';
import { startPhoneCall } from '@/src/services/phone-call';
import { useJobLabels } from '../jobs/useJobLabels';
import { useNextJobSummary } from './useNextJobSummary';

/**
 * Returns a function that performs an action on `job` and resolves to the sentence that reports it.
 * Changes go through the outbox like tapped ones, so none needs a connection.
 */
export function useVoiceActions(job: Job): (action: VoiceAction) => Promise<string> {
  const { t } = useTranslation();
  const { isOnline } = useNetwork();
  const { getTaskLabel } = useJobLabels();
  const queueChanges = useQueueJobChanges();
  const queueMessage = useQueueMessage();
  const describeNextJob = useNextJobSummary(job);

  async function logWork(note: string, taskIndexes: number[]): Promise<string> {
    const tasks = job.tasks.filter((_, index) => taskIndexes.includes(index));
    const taskChanges = tasks.map(({ id }): JobChange => ({
      kind: 'task',
      taskId: id,
      done: true,
    }));
    await queueChanges(job, [{ kind: 'note', text: note }, ...taskChanges]);
    const taskLines = tasks.map((task) => t('voice.done.task', { task: getTaskLabel(task) }));
    return [t('voice.done.note', { note }), ...taskLines].join('\n');
  }

  return async (action) => {
    switch (action.kind) {
      case 'next':
        return describeNextJob();
      case 'note':
        return logWork(action.note, action.taskIndexes);
      case 'call':
        await startPhoneCall(job.customer.phone);
        return t('voice.done.call', { name: job.customer.name });
      case 'message':
        await queueMessage(job.threadId, action.text);
        return t(isOnline ? 'voice.done.message' : 'voice.done.messageWaiting');
      default:
        await queueChanges(job, createStatusChanges(job, STATUS_BY_ACTION[action.kind]));
        return t(`voice.done.${action.kind}`);
    }
  };
}
