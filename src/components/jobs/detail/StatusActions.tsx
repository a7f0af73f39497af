import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Job } from '@/domain/jobs/job';
import { listJobActions, STATUS_BY_ACTION, type JobAction } from '@/domain/jobs/job-actions';
import { createStatusChanges } from '@/domain/jobs/transitions';
import { useQueueJobChanges } from '@/src/offline/useOutbox';
import { ErrorAlert } from '../../ui/Alert';
import { Button } from '../../ui/Button';
import type { IconName } from '../../ui/Icon';
import { CompleteSheet } from './CompleteSheet';
import { useOneTapAction } from './useOneTapAction';

const ACTION_ICONS: Record<JobAction, IconName> = {
  leave: 'truck',
  start: 'play',
  pause: 'pause',
  resume: 'play',
  complete: 'check',
};

/** The next steps of an open job, sized for a gloved thumb. */
export function StatusActions({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const queueChanges = useQueueJobChanges();
  const [isCompleting, setIsCompleting] = useState(false);
  const changeStatus = useOneTapAction((action: JobAction) =>
    queueChanges(job, createStatusChanges(job, STATUS_BY_ACTION[action])),
  );
  const actions = listJobActions(job);

  return (
    <>
      <ErrorAlert error={changeStatus.error} />
      <View className="flex-row flex-wrap gap-2.5">
        {actions.map((action) => (
          <Button
            key={action}
            label={t(`fitter.actions.${action}`)}
            icon={ACTION_ICONS[action]}
            variant={action === actions.at(-1) ? 'primary' : 'secondary'}
            size="large"
            className="grow"
            isDisabled={changeStatus.isPending}
            onPress={() =>
              action === 'complete' ? setIsCompleting(true) : changeStatus.run(action)
            }
          />
        ))}
      </View>
      {isCompleting && <CompleteSheet job={job} onClose={() => setIsCompleting(false)} />}
    </>
  );
}
