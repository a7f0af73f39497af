import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Instant } from '@/domain/common/time';
import type { Job } from '@/domain/jobs/job';
import type { Member } from '@/domain/members/member';
import { estimateArrival, isFixStale, type FitterPosition } from '@/domain/positions/position';
import { useFormat } from '@/src/i18n/useFormat';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { useDispatchLabels } from './useDispatchLabels';

export interface FitterStatus {
  member: Member;
  position: FitterPosition | null;
  currentJob: Job | null;
}

export function FitterStatusRow({
  member,
  position,
  currentJob,
  now,
}: FitterStatus & { now: Instant }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormat();
  const { describeFixAge } = useDispatchLabels();

  function describeJob(job: Job): string {
    const parts = [t(`common.jobStatus.${job.status}`), job.customer.name];
    const arrival = position && job.status === 'en_route' && estimateArrival(position, job, now);
    if (arrival)
      parts.push(t('dispatch.approach.away', { duration: formatDuration(arrival.minutes) }));
    return parts.join(' · ');
  }

  return (
    <Card
      className="py-3"
      onPress={currentJob ? () => navigation.navigate('Job', { jobId: currentJob.id }) : undefined}
    >
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <AppText isBold className="shrink">
            {member.name}
          </AppText>
          {position ? (
            <Pill
              icon="radio"
              tone={isFixStale(position, now) ? 'warning' : 'success'}
              label={describeFixAge(position, now)}
            />
          ) : (
            <Pill label={t('dispatch.position.none')} />
          )}
        </View>
        <AppText variant="detail" tone="muted">
          {currentJob ? describeJob(currentJob) : t('dispatch.map.noCurrentJob')}
        </AppText>
      </View>
    </Card>
  );
}
