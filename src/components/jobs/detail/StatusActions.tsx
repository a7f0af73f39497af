import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Job } from '@/domain/jobs/job';
import { listJobActions, STATUS_BY_ACTION, type JobAction } from '@/domain/jobs/job-actions';
import { createStatusChanges } from '@/domain/jobs/transitions';
import { useQueueJobChanges } from '@/src/offline/useOutbox';
import { ErrorAlert } from '../../ui/Alert';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Icon, type IconName } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';
import { CompleteSheet } from './CompleteSheet';
import { useOneTapAction } from './useOneTapAction';

const ACTION_ICONS: Record<JobAction, IconName> = {
  leave: 'truck',
  start: 'play',
  pause: 'pause',
  resume: 'play',
  complete: 'check',
};

interface StatusButtonProps {
  label: string;
  icon: IconName;
  isDisabled: boolean;
  onPress: () => unknown;
}

/** Stacks its label under its icon, which leaves the main action room on a small phone. */
function SquareButton({ label, icon, isDisabled, onPress }: StatusButtonProps): ReactNode {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      className="min-h-16 min-w-16 grow items-center justify-center gap-1 rounded-md border border-outline px-1.5"
    >
      <Icon name={icon} size={22} />
      <AppText variant="caption" isBold>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The next steps of an open job, sized for a gloved thumb. `children` start the row of buttons. */
export function StatusActions({ job, children }: PropsWithChildren<{ job: Job }>): ReactNode {
  const { t } = useTranslation();
  const queueChanges = useQueueJobChanges();
  const [isCompleting, setIsCompleting] = useState(false);
  const changeStatus = useOneTapAction((action: JobAction) =>
    queueChanges(job, createStatusChanges(job, STATUS_BY_ACTION[action])),
  );
  const [mainAction, otherAction] = listJobActions(job).map((action): StatusButtonProps => ({
    label: t(`fitter.actions.${action}`),
    icon: ACTION_ICONS[action],
    isDisabled: changeStatus.isPending,
    onPress: () => (action === 'complete' ? setIsCompleting(true) : changeStatus.run(action)),
  }));

  return (
    <>
      <ErrorAlert error={changeStatus.error} />
      <View className="flex-row flex-wrap gap-2.5">
        {children}
        {otherAction && <SquareButton {...otherAction} />}
        {mainAction && (
          <Button
            {...mainAction}
            icon={otherAction ? undefined : mainAction.icon}
            size="large"
            className={otherAction ? 'grow-[8]' : 'flex-1'}
          />
        )}
      </View>
      {isCompleting && <CompleteSheet job={job} onClose={() => setIsCompleting(false)} />}
    </>
  );
}
