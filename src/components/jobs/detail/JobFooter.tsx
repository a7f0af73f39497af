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

function ClosedJobAction({ job, onOpenJob }: JobFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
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

export function JobFooter({ job, onOpenJob }: JobFooterProps): ReactNode {
  // The voice button stays in one place in the tree, so that completing a job by voice keeps its sheet open.
  return (
    <StatusActions job={job}>
      <VoiceAssistantButton job={job} />
      {!isJobActive(job) && (
        <View className="flex-1 justify-center">
          <ClosedJobAction job={job} onOpenJob={onOpenJob} />
        </View>
      )}
    </StatusActions>
  );
}
