import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@/domain/jobs/job';
import { isJobActive } from '@/domain/jobs/job-work';
import { useProfile } from '@/src/auth/useSession';
import { Button } from '../ui/Button';
import { AssignFitterSheet } from './AssignFitterSheet';

/** Shows nothing to a fitter, or on a closed job. */
export function AssignFitterButton({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { role } = useProfile();
  const [isOpen, setIsOpen] = useState(false);
  if (role !== 'admin' || !isJobActive(job)) return null;
  return (
    <>
      <Button
        label={t(`dispatch.assign.${job.fitterId ? 'reassign' : 'assign'}`)}
        icon="user-plus"
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AssignFitterSheet job={job} onClose={() => setIsOpen(false)} />}
    </>
  );
}
