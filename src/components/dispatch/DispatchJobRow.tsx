import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Job } from '@/domain/jobs/job';
import { isJobActive } from '@/domain/jobs/job-work';
import { getSlotRange } from '@/domain/scheduling/calendar';
import { JOB_STATUS_TONES } from '@/src/constants/status-tones';
import { TONE_COLORS } from '@/src/constants/theme';
import { useFormat } from '@/src/i18n/useFormat';
import { JobStatusPill } from '../jobs/JobPills';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Pill, PillRow } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';
import { useDispatchLabels } from './useDispatchLabels';

interface DispatchJobRowProps {
  job: Job;
  hasOverlap?: boolean;
  onAssign: (job: Job) => void;
}

/** Denser than a JobCard, so that a whole day fits, and with the assign button beside it. */
export function DispatchJobRow({
  job,
  hasOverlap = false,
  onAssign,
}: DispatchJobRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatReference, formatWorkTitle } = useFormat();
  const { describeTimeRange } = useDispatchLabels();
  return (
    <View className="flex-row overflow-hidden rounded-lg border border-border bg-surface">
      <View
        className="w-[5px]"
        style={{ backgroundColor: TONE_COLORS[JOB_STATUS_TONES[job.status]] }}
      />
      <Touchable
        onPress={() => navigation.navigate('Job', { jobId: job.id })}
        className="flex-1 gap-2 p-3"
      >
        <View>
          <AppText isBold>{describeTimeRange(getSlotRange(job), job.timeZone)}</AppText>
          <AppText>{`${job.customer.name} · ${formatWorkTitle(job)}`}</AppText>
          <AppText variant="detail" tone="muted">
            {job.installPlace === 'shop' ? t('common.atPlace.shop') : job.address}
          </AppText>
        </View>
        <PillRow>
          <JobStatusPill status={job.status} />
          <Pill label={formatReference(job.reference)} />
          {job.parentJobId !== null && <Pill icon="plus" label={t('dispatch.day.extraWork')} />}
          {hasOverlap && (
            <Pill icon="alert-triangle" tone="warning" label={t('dispatch.day.overlap')} />
          )}
        </PillRow>
      </Touchable>
      {isJobActive(job) && (
        <View className="py-3" style={{ paddingEnd: 12 }}>
          <IconButton
            icon={job.fitterId ? 'repeat' : 'user-plus'}
            tone={job.fitterId ? 'neutral' : 'onAccent'}
            label={t('dispatch.assign.forJob', { reference: job.reference })}
            onPress={() => onAssign(job)}
          />
        </View>
      )}
    </View>
  );
}
