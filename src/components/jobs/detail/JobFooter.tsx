import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Job } from '@/domain/jobs/job';
import { isJobActive } from '@/domain/jobs/job-work';
import { getCentsToCollect } from '@/domain/payments/amount-to-collect';
import { Button } from '../../ui/Button';
import { VoiceAssistantButton } from '../../voice/VoiceAssistantButton';
import { NextJobButton } from './NextJobButton';
import { StatusActions } from './StatusActions';

interface JobFooterProps {
  job: Job;
  onOpenJob: (jobId: string) => void;
}

function NextAction({ job, onOpenJob }: JobFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isJobActive(job)) return <StatusActions job={job} />;
  if (getCentsToCollect(job) === 0) return <NextJobButton onOpenJob={onOpenJob} />;
  return (
    <Button
      label={t('fitter.actions.takePayment')}
      icon="credit-card"
      size="large"
      onPress={() => navigation.navigate('TakePayment', { jobId: job.id })}
    />
  );
}

export function JobFooter(props: JobFooterProps): ReactNode {
  return (
    <View className="flex-row items-end gap-2.5">
      <VoiceAssistantButton job={props.job} />
      <View className="min-h-16 flex-1 justify-center gap-2.5">
        <NextAction {...props} />
      </View>
    </View>
  );
}
