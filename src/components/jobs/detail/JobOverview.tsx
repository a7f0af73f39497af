import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import type { Job } from '@/domain/jobs/job';
import { hasWorkStarted, isJobActive, type Cancellation } from '@/domain/jobs/job-work';
import { getTimeWorkedMs } from '@/domain/jobs/time-worked';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useNow } from '@/src/hooks/useNow';
import { useFormat } from '@/src/i18n/useFormat';
import { Alert } from '../../ui/Alert';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Pill, PillRow } from '../../ui/Pill';
import { SizeMismatchAlert } from '../forms/SizeMismatchAlert';
import { JobStatusPill, PaymentPill } from '../JobPills';

const TIMER_INTERVAL_MS = 15 * SECOND_MS;

function TimeWorkedPill({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const minutes = Math.round(getTimeWorkedMs(job, useNow(TIMER_INTERVAL_MS)) / MINUTE_MS);
  const label = t('fitter.job.timeWorked', { duration: formatDuration(minutes) });
  return <Pill icon="watch" label={label} />;
}

function CancellationAlert({ by, couldNotComplete, reason }: Cancellation): ReactNode {
  const { t } = useTranslation();
  const cause = couldNotComplete ? 'couldNotComplete' : by;
  return (
    <Alert tone="danger" message={t(`fitter.job.cancelled.${cause}`)}>
      {reason ? <AppText>{t('fitter.job.reason', { reason })}</AppText> : null}
    </Alert>
  );
}

/** A job's state, and whatever the fitter must know before starting. */
export function JobOverview({ job, canWork }: { job: Job; canWork: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatInstant } = useFormat();
  useAnnouncement(t(`common.jobStatus.${job.status}`));
  const slot = formatInstant(job.slotStart, 'dayTime', job.timeZone);
  const needsConsent = job.wheelLockKey === 'no_key' && !job.formAnswers.wheelLockConsent;
  const assignmentMessage = job.fitterId
    ? t('fitter.job.otherFitter', { name: job.fitterName })
    : t('fitter.job.noFitter');
  return (
    <>
      <PillRow>
        <View aria-live="polite">
          <JobStatusPill status={job.status} />
        </View>
        <Pill icon="clock" label={`${slot} · ${formatDuration(job.durationMin)}`} />
        <PaymentPill job={job} />
        {hasWorkStarted(job) && <TimeWorkedPill job={job} />}
      </PillRow>
      {job.cancellation && <CancellationAlert {...job.cancellation} />}
      {isJobActive(job) && (
        <>
          {!canWork && <Alert message={assignmentMessage} />}
          {needsConsent && (
            <Alert tone="warning" icon="key" message={t('fitter.job.needsConsent')}>
              {canWork && (
                <Button
                  label={t('fitter.forms.wheelLock.title')}
                  variant="secondary"
                  size="small"
                  onPress={() =>
                    navigation.navigate('JobForm', { jobId: job.id, formId: 'wheelLock' })
                  }
                />
              )}
            </Alert>
          )}
          <SizeMismatchAlert job={job} answers={job.formAnswers} />
        </>
      )}
      {job.description ? (
        <Card>
          <AppText selectable>{job.description}</AppText>
        </Card>
      ) : null}
    </>
  );
}
