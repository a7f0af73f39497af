import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getFormProgress, listJobForms, type JobFormId } from '@/domain/jobs/forms';
import type { Job } from '@/domain/jobs/job';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { JobReadings } from '../JobReadings';

const FORM_ICONS: Record<JobFormId, IconName> = {
  sidewall: 'disc',
  wheelLock: 'key',
  dotNumbers: 'hash',
  readings: 'activity',
  signOff: 'edit-3',
};

export function FormsSection({ job, canWork }: { job: Job; canWork: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!canWork || job.status === 'cancelled') return <JobReadings job={job} />;
  return (
    <Section title={t('fitter.job.forms')}>
      {listJobForms(job).map((formId) => {
        const progress = getFormProgress(job, formId);
        const isComplete = progress === 'complete';
        return (
          <ListRow
            key={formId}
            icon={isComplete ? 'check' : FORM_ICONS[formId]}
            iconTone={isComplete ? 'success' : 'accent'}
            title={t(`fitter.forms.${formId}.title`)}
            detail={
              progress === 'empty'
                ? t(`fitter.forms.${formId}.detail`)
                : t(`fitter.forms.progress.${progress}`)
            }
            onPress={() => navigation.navigate('JobForm', { jobId: job.id, formId })}
          />
        );
      })}
    </Section>
  );
}
